import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { SettingsRow } from '../../../components/SettingsRow';
import { FinanceLinks } from '../../../navigation/FinanceLinks';
import { useAppSelector } from '../../../store';
import type { Tone } from '../../../theme';
import { selectPaymentListCounts, type PaymentListName } from '../../payments/paymentLists';
import { TodayProgress } from './TodayProgress';

const LIST_APPEARANCES: Record<PaymentListName, { icon: IconName; tone: Tone }> = {
  unpaid: { icon: 'hourglass-outline', tone: 'warning' },
  refundDue: { icon: 'arrow-undo-outline', tone: 'warning' },
  cashReceiptDue: { icon: 'document-text-outline', tone: 'info' },
};

/** Fills the Dashboard's detail pane while no order is selected. */
export const OverviewPane = memo(function OverviewPaneContent() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const lists = useAppSelector(selectPaymentListCounts).filter(list => list.orderCount > 0);

  return (
    <>
      <PaneHeader title={t('overview.title')} subtitle={t('overview.hint')} />
      <ScrollPane>
        <TodayProgress />
        {lists.map(({ name, orderCount }) => (
          <SettingsRow
            key={name}
            {...LIST_APPEARANCES[name]}
            title={t(`overview.lists.${name}`)}
            status={
              <Chip label={t('shortCount', { orderCount })} tone={LIST_APPEARANCES[name].tone} />
            }
            onPress={() => navigation.navigate('Payments', { list: name })}
          />
        ))}
        <FinanceLinks />
      </ScrollPane>
    </>
  );
});
