import { useReducer } from 'react';

import { ShopHeader } from '../shop/ShopHeader';
import type { PublicPage } from '../types';
import { getUnavailableReason, UnavailablePage } from './UnavailablePage';
import { OrderSteps } from './OrderSteps';
import { useOrderRecovery } from './orderRecovery';
import { useDraft } from './useDraft';
import { usePublicPage } from './usePublicPage';

export function OrderFormPage({ initialPage }: { initialPage: PublicPage }) {
  const [draft, updateDraft] = useDraft(initialPage.shop.slug);
  const { page, refreshPage } = usePublicPage(initialPage, draft.lines);
  const [uploadCount, changeUploadCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  const isRecoveringOrder = useOrderRecovery(page.shop.slug);

  if (isRecoveringOrder) {
    return <ShopHeader name={page.shop.name} photoUrl={page.shop.thumbnailUrl} />;
  }
  const unavailableReason = getUnavailableReason(page, initialPage);
  if (unavailableReason) {
    return <UnavailablePage page={page} reason={unavailableReason} />;
  }
  return (
    <OrderSteps
      form={{ page, draft, updateDraft, uploadCount, changeUploadCount }}
      refreshPage={refreshPage}
    />
  );
}
