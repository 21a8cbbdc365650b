import { useState } from 'react';

import { RequestError, submitOrder } from '../api';
import type { PublicPage } from '../types';
import { deleteDraft, type Draft } from './draft';
import { buildOrderRequest } from './orderRequest';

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

  const submitDraft = async () => {
    const { slug } = page.shop;
    setIsSubmitting(true);
    setRefusal(null);
    try {
      const order = await submitOrder(slug, buildOrderRequest(page, draft), draft.idempotencyKey);
      deleteDraft(slug);
      location.replace(`/o/${order.linkToken}`);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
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
