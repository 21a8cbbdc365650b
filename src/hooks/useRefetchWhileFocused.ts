import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';

import { selectSyncRevision, type RootState } from '../store';

/**
 * Refetches a query after any change to the shop. A hidden section catches up when it is shown.
 * Neither the focus nor the revision is state, so neither renders the caller.
 */
export function useRefetchWhileFocused({ refetch }: { refetch(): unknown }): void {
  const store = useStore<RootState>();
  const fetchedRevision = useRef(selectSyncRevision(store.getState()));

  useFocusEffect(
    useCallback(() => {
      const refetchIfOutdated = () => {
        const revision = selectSyncRevision(store.getState());
        // A session that has ended has revision 0.
        if (revision !== fetchedRevision.current && revision !== 0) {
          fetchedRevision.current = revision;
          refetch();
        }
      };
      refetchIfOutdated();
      return store.subscribe(refetchIfOutdated);
    }, [store, refetch]),
  );
}
