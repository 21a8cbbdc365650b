import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { RequestError, submitOrder } from '../api';
import type { PublicPage } from '../types';
import { deleteDraft, loadIdempotencyKey, saveIdempotencyKey, type Draft } from './draft';
import { buildOrderRequest } from './orderRequest';
import { openSubmittedOrder } from './orderRecovery';

export interface Refusal {
  error: RequestError;
  /** The page and the draft that were submitted. */
  page: PublicPage;
  draft: Draft;
}

/** Places the order and opens its link. `refusal` lasts until the draft is edited or resent. */
export function useSubmission(page: PublicPage, draft: Draft, refreshPage: () => Promise<unknown>) {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  // One key outlasts edits and reloads, so a draft places at most one order. A refusal releases it.
  const keyRef = useRef<string>(null);

  const submitDraft = async () => {
    const { slug } = page.shop;
    const idempotencyKey = (keyRef.current ??= loadIdempotencyKey(slug) ?? createUuid());
    saveIdempotencyKey(slug, idempotencyKey);
    setIsSubmitting(true);
    setRefusal(null);
    try {
      const order = await submitOrder(slug, buildOrderRequest(page, draft), idempotencyKey);
      deleteDraft(slug);
      location.replace(`/o/${order.linkToken}`);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      const isKeyUsed = error.code === 'idempotency_key_reused';
      if (isKeyUsed && (await openSubmittedOrder(slug, idempotencyKey))) {
        return;
      }
      // An order whose response was lost may have filled the date itself. With the page unchanged,
      // the retry is identical and the server replays that response.
      if (error.code !== 'network_error') {
        await refreshPage();
      }
      setRefusal({ error, page, draft });
      setIsSubmitting(false);
    }
  };

  return { submitDraft, isSubmitting, refusal: refusal?.draft === draft ? refusal : null };
}
