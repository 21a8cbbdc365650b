import { useEffect, useState } from 'react';

import { fetchOrder } from '../api';
import type { PublicOrder } from '../types';

const POLL_INTERVAL_MS = 30_000;

/** Refetches the order while the page is visible, and when the customer returns to it. */
export function useCurrentOrder(initialOrder: PublicOrder): PublicOrder {
  const [order, setOrder] = useState(initialOrder);

  useEffect(() => {
    const refreshOrder = () => {
      if (document.visibilityState === 'visible') {
        // After a failure the last known status stays until the next poll.
        fetchOrder(initialOrder.linkToken).then(setOrder, () => {});
      }
    };
    const timer = setInterval(refreshOrder, POLL_INTERVAL_MS);
    document.addEventListener('visibilitychange', refreshOrder);
    return () => {
      clearInterval(timer);
      document.removeEventListener('visibilitychange', refreshOrder);
    };
  }, [initialOrder.linkToken]);

  return order;
}
