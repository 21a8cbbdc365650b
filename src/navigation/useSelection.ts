import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback } from 'react';

import type { SelectionParams } from './routes';
import { confirmLeave } from './unsavedChanges';

type SelectionParamList = Record<string, SelectionParams | undefined>;

/** The record selected in the current route. `select(undefined)` closes the detail pane. */
export function useSelection() {
  const navigation = useNavigation<NavigationProp<SelectionParamList>>();
  const selectedId = useRoute<RouteProp<SelectionParamList>>().params?.selectedId;

  /** Changes the selection without asking about unsaved changes, as after a delete. */
  const replaceSelection = useCallback(
    (id: string | undefined) => navigation.setParams({ selectedId: id }),
    [navigation],
  );

  const select = useCallback(
    async (id: string | undefined) => {
      if (id !== selectedId && (await confirmLeave())) {
        replaceSelection(id);
      }
    },
    [selectedId, replaceSelection],
  );

  return { selectedId, select, replaceSelection };
}
