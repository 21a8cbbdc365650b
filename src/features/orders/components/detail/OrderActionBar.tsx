import { useTranslation } from 'react-i18next';

import type { Order } from '../../../../api/generated';
import { ActionBar } from '../../../../components/ActionBar';
import { Button } from '../../../../components/Button';
import { listNextStatuses } from '../../../../domain/orderStatus';
import { useDoubleTapGuard } from '../../../../hooks/useDoubleTapGuard';
import { useNow } from '../../../../store';
import { useStatusChange } from '../../hooks/useStatusChange';

const FORWARD_STATUSES = ['confirmed', 'ready', 'pickedUp'] as const;

export function OrderActionBar({ order, onReject }: { order: Order; onReject(): void }) {
  const { t } = useTranslation('orderDetail');
  const changeStatus = useStatusChange(order);
  const isGuarded = useDoubleTapGuard(order.status);
  const nextStatuses = listNextStatuses(order, useNow());
  const forwardStatus = FORWARD_STATUSES.find(status => nextStatuses.includes(status));
  if (!forwardStatus) {
    return null;
  }

  return (
    <ActionBar>
      {nextStatuses.includes('rejected') && (
        <Button variant="secondary" label={t('actions.rejected')} onPress={onReject} />
      )}
      {nextStatuses.includes('noShow') && (
        <Button
          variant="secondary"
          label={t('actions.noShow')}
          onPress={() => changeStatus('noShow')}
        />
      )}
      <Button
        fill
        icon="checkmark"
        label={t(`actions.${forwardStatus}`)}
        disabled={isGuarded}
        onPress={() => changeStatus(forwardStatus)}
      />
    </ActionBar>
  );
}
