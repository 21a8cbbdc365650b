import { useEffect, useRef } from 'react';

/** Tells an async handler whether the owner has left the component in the meantime. */
export function useIsMountedRef() {
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return isMounted;
}
