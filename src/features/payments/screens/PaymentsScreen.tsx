import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientHeader } from '../../../components/GradientHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { RootScreenProps } from '../../../navigation/routes';
import { SplitView } from '../../../navigation/SplitView';
import { useAppSelector } from '../../../store';
import { palette, spacing } from '../../../theme';
import { OrderDetailPane, OrderDetailPlaceholder } from '../../orders/components/OrderDetailPane';
import { OfflineBanner } from '../../sync/components/OfflineBanner';
import { DepositMatcher } from '../components/DepositMatcher';
import { PaymentList } from '../components/PaymentList';
import { useDepositReview } from '../hooks/useDepositReview';
import { selectPaymentListCounts, type PaymentListName } from '../paymentLists';

type PaymentsView = 'match' | PaymentListName;

function PaymentsPane() {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { params } = useRoute<RootScreenProps<'Payments'>['route']>();
  const listCounts = useAppSelector(selectPaymentListCounts);
  const [view, setView] = useState<PaymentsView>(params?.list ?? 'match');
  // Held here, so that pasted alerts survive a look at the lists.
  const reviewState = useDepositReview();

  const listOptions = listCounts.map(({ name, orderCount }) => ({
    value: name,
    label: `${t(`views.${name}`)} ${orderCount || ''}`.trim(),
  }));

  return (
    <>
      <GradientHeader title={t('title')} onBack={() => navigation.goBack()} />
      <View style={styles.views}>
        <SegmentedControl<PaymentsView>
          label={t('title')}
          options={[{ value: 'match', label: t('views.match') }, ...listOptions]}
          value={view}
          onChange={setView}
          style={styles.picker}
        />
      </View>
      <OfflineBanner />
      {view === 'match' ? (
        <DepositMatcher state={reviewState} />
      ) : (
        <PaymentList key={view} name={view} />
      )}
    </>
  );
}

export function PaymentsScreen() {
  return (
    <SplitView
      widePane="list"
      list={<PaymentsPane />}
      renderDetail={orderId => <OrderDetailPane orderId={orderId} />}
      placeholder={<OrderDetailPlaceholder />}
    />
  );
}

const styles = StyleSheet.create({
  views: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  picker: { maxWidth: 480 },
});
