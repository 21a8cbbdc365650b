import { useEffect, useState } from 'react';

import { fetchSubmittedOrder } from '../api';
import { RECOVERED_ORDER_HASH } from '../orderLink/recoveredOrder';
import { deleteDraft, loadIdempotencyKey } from './draft';

/** Opens the order that `idempotencyKey` placed. Resolves with false if none was found. */
export async function openSubmittedOrder(slug: string, idempotencyKey: string): Promise<boolean> {
  const order = await fetchSubmittedOrder(slug, idempotencyKey).catch(() => null);
  if (order) {
    deleteDraft(slug);
    location.replace(`/o/${order.linkToken}${RECOVERED_ORDER_HASH}`);
  }
  return order !== null;
}

/** Opens the order of a stored submission whose response was lost. True until none is found. */
export function useOrderRecovery(slug: string): boolean {
  const [pendingKey, setPendingKey] = useState(() => loadIdempotencyKey(slug));

  useEffect(() => {
    if (pendingKey) {
      openSubmittedOrder(slug, pendingKey).then(isOpened => isOpened || setPendingKey(null));
    }
  }, [slug, pendingKey]);

  return pendingKey !== null;
}
