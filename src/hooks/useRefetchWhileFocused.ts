import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';

import { selectSyncRevision, useAppSelector } from '../store';
import { useRefetchOnChange } from './useRefetchOnChange';

/** Refetches `query` after any change to the shop. A hidden section catches up when it is shown. */
export function useRefetchWhileFocused(query: Parameters<typeof useRefetchOnChange>[0]): void {
  const revision = useAppSelector(selectSyncRevision);
  const isFocused = useIsFocused();
  const shownRevision = useRef(revision);
  if (isFocused) {
    shownRevision.current = revision;
  }
  useRefetchOnChange(query, shownRevision.current);
}
