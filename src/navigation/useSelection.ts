import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';

import type { SelectionParams } from './routes';
import { confirmLeave } from './unsavedChanges';

type SelectionParamList = Record<string, SelectionParams | undefined>;

/** The record selected in the current route. */
export function useSelection() {
  const navigation = useNavigation<NavigationProp<SelectionParamList>>();
  const { selectedId, isLinked } = useRoute<RouteProp<SelectionParamList>>().params ?? {};

  /** Changes the selection without asking about unsaved changes, as after a delete. */
  const replaceSelection = useCallback(
    (id: string | undefined) => navigation.setParams({ selectedId: id, isLinked: false }),
    [navigation],
  );

  // `select` keeps its identity, so that a selection does not render every memoized row.
  const selectedIdRef = useRef(selectedId);
  useLayoutEffect(() => {
    selectedIdRef.current = selectedId;
  }, [selectedId]);

  const select = useCallback(
    async (id: string | undefined) => {
      if (id !== selectedIdRef.current && (await confirmLeave())) {
        replaceSelection(id);
      }
    },
    [replaceSelection],
  );

  const closeDetail = useCallback(async () => {
    if (await confirmLeave()) {
      replaceSelection(undefined);
      if (isLinked && navigation.canGoBack()) {
        navigation.goBack();
      }
    }
  }, [isLinked, navigation, replaceSelection]);

  return { selectedId, select, replaceSelection, closeDetail };
}
