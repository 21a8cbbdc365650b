import { useTranslation } from 'react-i18next';

import type { Order } from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { isTerminalStatus } from '../../../../domain/orderStatus';
import { OverdueBanner } from '../../../payments/components/OverdueBanner';

export function OrderWarnings({ order }: { order: Order }) {
  const { t } = useTranslation('orderDetail');
  if (isTerminalStatus(order.status)) {
    return null;
  }

  const count = order.customerNoShowCount;
  return (
    <>
      <OverdueBanner order={order} />
      {count > 0 && <Banner isInset tone="warning" message={t('noShowWarning', { count })} />}
      {!order.phone && (
        <Banner isInset icon="notifications-off-outline" message={t('noPhoneWarning')} />
      )}
    </>
  );
}
