import { useTranslation } from 'react-i18next';

import {
  useListRecentDepositsQuery,
  useUndoDepositMutation,
  type Deposit,
} from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/Stack';
import { showErrorToast } from '../../../components/Toast';
import { formatWon } from '../../../domain/money';
import { useFormatEventTime } from '../../../hooks/useFormatEventTime';
import { useRefetchOnChange } from '../../../hooks/useRefetchOnChange';
import { useLanguage } from '../../../i18n';
import { useSelection } from '../../../navigation/useSelection';
import { selectIsOnline, selectSyncRevision, useAppSelector } from '../../../store';
import { DepositHeading } from './DepositHeading';
import { OrderChoice } from './OrderChoice';

function RecordedDeposit({ deposit }: { deposit: Deposit }) {
  const { t } = useTranslation('payments');
  const language = useLanguage();
  const confirm = useConfirm();
  const formatEventTime = useFormatEventTime();
  const { select } = useSelection();
  const [undoDeposit, { isLoading }] = useUndoDepositMutation();

  const handleUndo = async () => {
    const isConfirmed = await confirm({
      title: t('recent.undoTitle'),
      message: t('recent.undoMessage', {
        amount: formatWon(deposit.amount, language),
        number: deposit.order.number,
      }),
      confirmLabel: t('recent.undoConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await undoDeposit({ depositId: deposit.id }).unwrap().catch(showErrorToast);
    }
  };

  return (
    <Column gap="sm">
      <Divider />
      <DepositHeading deposit={deposit} caption={formatEventTime(deposit.createdAt)} />
      <OrderChoice
        order={deposit.order}
        onPress={() => select(deposit.order.id)}
        trailing={
          <Button
            variant="link"
            label={t('recent.undo')}
            isLoading={isLoading}
            onPress={handleUndo}
          />
        }
      />
    </Column>
  );
}

export function RecentDeposits() {
  const { t } = useTranslation(['payments', 'common']);
  const isOnline = useAppSelector(selectIsOnline);
  const query = useListRecentDepositsQuery();
  useRefetchOnChange(query, useAppSelector(selectSyncRevision));

  if (query.isError && isOnline) {
    const retry = { label: t('common:retry'), onPress: query.refetch };
    return <Banner isInset message={t('recent.failed')} action={retry} />;
  }
  return query.data?.items.length ? (
    <Card title={t('recent.title')}>
      {query.data.items.map(deposit => (
        <RecordedDeposit key={deposit.id} deposit={deposit} />
      ))}
    </Card>
  ) : null;
}
