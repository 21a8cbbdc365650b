import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGetCustomerQuery, type Customer } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { PaneHeader } from '../../../components/PaneHeader';
import { Skeleton } from '../../../components/Skeleton';
import { Column } from '../../../components/Stack';
import { useLayout } from '../../../hooks/useLayout';
import { openOrder } from '../../../navigation/openSection';
import { selectCustomerById, useAppSelector } from '../../../store';
import { OrderResults } from '../../orders/components/list/OrderResults';
import { useOrderSearch } from '../../orders/hooks/useOrderSearch';
import { CustomerFormDialog } from './CustomerFormDialog';
import { CustomerProfile } from './CustomerProfile';

function CustomerDetails({ customer, onEdit }: { customer: Customer; onEdit(): void }) {
  const { t } = useTranslation('orders');
  const { isSplit } = useLayout();
  const search = useOrderSearch(useMemo(() => ({ customerId: customer.id }), [customer.id]));
  const profile = <CustomerProfile customer={customer} onEdit={onEdit} />;

  return (
    <View style={styles.columns}>
      {isSplit && <ScrollView style={styles.profile}>{profile}</ScrollView>}
      <Column fill>
        <OrderResults
          search={search}
          onSelect={openOrder}
          header={isSplit ? undefined : profile}
          emptyState={
            <EmptyState icon="receipt-outline" tone="neutral" title={t('customer.noOrders')} />
          }
        />
      </Column>
    </View>
  );
}

export function CustomerPane({ customerId, onBack }: { customerId: string; onBack(): void }) {
  const { t } = useTranslation('orders');
  const { error, refetch } = useGetCustomerQuery({ customerId });
  const customer = useAppSelector(state => selectCustomerById(state, customerId));
  const [isEditing, setIsEditing] = useState(false);
  const openDialog = () => setIsEditing(true);

  return (
    <Column fill>
      <PaneHeader
        title={t('customer.title')}
        onBack={onBack}
        actions={
          customer && (
            <IconButton icon="create-outline" label={t('customer.edit')} onPress={openDialog} />
          )
        }
      />
      {!customer && (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />)}
      {customer && (
        <>
          <CustomerDetails customer={customer} onEdit={openDialog} />
          <CustomerFormDialog
            customer={customer}
            isVisible={isEditing}
            onClose={() => setIsEditing(false)}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: 1100, alignSelf: 'center' },
  profile: { flexGrow: 0, width: 380 },
});
