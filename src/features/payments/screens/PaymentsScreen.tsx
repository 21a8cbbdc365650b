import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientHeader } from '../../../components/GradientHeader';
import { PillGroup } from '../../../components/Pill';
import { SplitView } from '../../../navigation/SplitView';
import { selectOrders, useAppSelector } from '../../../store';
import { palette, spacing } from '../../../theme';
import { OrderDetailPane, OrderDetailPlaceholder } from '../../orders/components/OrderDetailPane';
import { filterOrders } from '../../orders/orderFilters';
import { OfflineBanner } from '../../sync/components/OfflineBanner';
import { DepositMatcher } from '../components/DepositMatcher';
import { PAYMENT_LISTS, PaymentList, type PaymentListName } from '../components/PaymentList';
import { useDepositReview } from '../hooks/useDepositReview';

type PaymentsView = 'match' | PaymentListName;

const LIST_NAMES = Object.keys(PAYMENT_LISTS) as PaymentListName[];

function PaymentsPane() {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const orders = useAppSelector(selectOrders);
  const [view, setView] = useState<PaymentsView>('match');
  // Held here, so that pasted alerts survive a look at the lists.
  const reviewState = useDepositReview();

  const listOptions = useMemo(
    () =>
      LIST_NAMES.map(name => {
        const orderCount = filterOrders(orders, PAYMENT_LISTS[name].filters).length;
        return { value: name, label: `${t(`views.${name}`)} ${orderCount || ''}`.trim() };
      }),
    [orders, t],
  );

  return (
    <>
      <GradientHeader title={t('title')} onBack={() => navigation.goBack()} />
      <View style={styles.views}>
        <PillGroup<PaymentsView>
          label={t('title')}
          options={[{ value: 'match', label: t('views.match') }, ...listOptions]}
          value={view}
          onChange={setView}
          contentStyle={styles.pills}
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
  views: { backgroundColor: palette.card },
  pills: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
