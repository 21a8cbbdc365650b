import { useEffect, useEffectEvent, useRef } from 'react';

/** Refetches an open query when `revision` changes, because its data is not in the synced cache. */
export function useRefetchOnChange(
  query: { isUninitialized: boolean; refetch(): unknown },
  revision: number,
): void {
  const fetchedRevision = useRef(revision);
  const refetch = useEffectEvent(() => !query.isUninitialized && query.refetch());

  useEffect(() => {
    if (fetchedRevision.current !== revision) {
      fetchedRevision.current = revision;
      refetch();
    }
  }, [revision]);
}
