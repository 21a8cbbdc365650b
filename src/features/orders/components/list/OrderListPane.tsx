import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { GradientHeader } from '../../../../components/GradientHeader';
import type { IconName } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { SearchField } from '../../../../components/SearchField';
import { useLayout } from '../../../../hooks/useLayout';
import { useSelection } from '../../../../navigation/useSelection';
import { OfflineBanner } from '../../../sync/components/OfflineBanner';
import { useOrderSearch } from '../../hooks/useOrderSearch';
import { hasFilters, type OrderFilters } from '../../orderFilters';
import { FilterBar } from './FilterBar';
import { OrderResults } from './OrderResults';

/** Shows its label where the header has room for it. */
function HeaderLink(props: { icon: IconName; label: string; onPress(): void }) {
  return useLayout().hasSidebar ? (
    <Button isCompact variant="gradientTile" {...props} />
  ) : (
    <IconButton variant="gradientTile" {...props} />
  );
}

const HeaderActions = memo(function HeaderActionsContent() {
  const { t } = useTranslation(['orders', 'payments', 'sales']);
  const navigation = useNavigation();
  return (
    <>
      <HeaderLink
        icon="wallet-outline"
        label={t('payments:title')}
        onPress={() => navigation.navigate('Payments')}
      />
      <HeaderLink
        icon="bar-chart-outline"
        label={t('sales:title')}
        onPress={() => navigation.navigate('Sales')}
      />
      <Button
        isCompact
        variant="onGradient"
        icon="add"
        label={t('newOrder')}
        onPress={() => navigation.navigate('OrderEditor')}
      />
    </>
  );
});

export function OrderListPane() {
  const { t } = useTranslation(['orders', 'common']);
  const navigation = useNavigation();
  const { selectedId, select } = useSelection();
  const [filters, setFilters] = useState<OrderFilters>({});
  const search = useOrderSearch(filters);
  const changeFilters = useCallback(
    (changes: OrderFilters) => setFilters(current => ({ ...current, ...changes })),
    [],
  );
  const { q = '', ...pillFilters } = filters;
  const openEditor = () => navigation.navigate('OrderEditor');

  const emptyState = hasFilters(filters) ? (
    <EmptyState
      icon="search-outline"
      title={t('list.noResultsTitle')}
      message={t('list.noResultsMessage')}
      action={{ label: t('list.clearFilters'), variant: 'tinted', onPress: () => setFilters({}) }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('list.emptyAction'), icon: 'add', onPress: openEditor }}
    />
  );

  return (
    <>
      <GradientHeader title={t('common:sections.Orders')} actions={<HeaderActions />}>
        <SearchField
          placeholder={t('list.search')}
          value={q}
          onChangeText={text => changeFilters({ q: text })}
        />
      </GradientHeader>
      <FilterBar {...pillFilters} onChange={changeFilters} />
      <OfflineBanner />
      <OrderResults
        search={search}
        selectedId={selectedId}
        onSelect={select}
        emptyState={emptyState}
      />
    </>
  );
}
