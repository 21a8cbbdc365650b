import { useEffect, useState } from 'react';

import { useServices } from '../../../services';
import { useShop } from '../../../store';
import { getAccountPrefix } from '../../../store/persistence/storedFormat';

/** Remembers on this device that the checklist's link was copied. A storage failure forgets it. */
export function useHasCopiedFormLink(): [hasCopied: boolean, markCopied: () => void] {
  const { storage } = useServices();
  const key = `${getAccountPrefix(useShop().ownerId)}hasCopiedFormLink`;
  const [hasCopied, setHasCopied] = useState(false);

  useEffect(() => {
    storage.getItem(key).then(
      value => value !== null && setHasCopied(true),
      () => {},
    );
  }, [storage, key]);

  const markCopied = () => {
    setHasCopied(true);
    Promise.allSettled([storage.setItem(key, 'true')]);
  };
  return [hasCopied, markCopied];
}
