import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Pill } from '../../../../components/Pill';
import { Row } from '../../../../components/Stack';
import { formatDateRange } from '../../../../domain/dateFormat';
import { ORDER_STATUSES } from '../../../../domain/orderStatus';
import { useLanguage } from '../../../../i18n';
import { palette, spacing } from '../../../../theme';
import type { OrderFilters } from '../../orderFilters';
import { DateRangeSheet } from './DateRangeSheet';

interface FilterBarProps extends Pick<OrderFilters, 'from' | 'to' | 'status' | 'unpaid'> {
  onChange(changes: OrderFilters): void;
}

export const FilterBar = memo(function FilterBarContent({
  from,
  to,
  status,
  unpaid,
  onChange,
}: FilterBarProps) {
  const { t } = useTranslation(['orders', 'orderDetail']);
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pills}
      >
        <Pill
          icon="calendar-outline"
          label={from && to ? formatDateRange({ from, to }, language) : t('list.allDates')}
          isSelected={Boolean(from)}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetVisible(true);
          }}
        />
        <Pill
          role="checkbox"
          label={t('list.unpaid')}
          isSelected={unpaid}
          onPress={() => onChange({ unpaid: unpaid ? undefined : true })}
        />
        <View style={styles.separator} />
        <Row role="radiogroup" aria-label={t('list.status')}>
          {[undefined, ...ORDER_STATUSES].map(option => (
            <Pill
              key={option ?? 'all'}
              role="radio"
              label={option ? t(`orderDetail:status.${option}`) : t('list.all')}
              isSelected={option === status}
              onPress={() => onChange({ status: option })}
            />
          ))}
        </Row>
      </ScrollView>
      <DateRangeSheet
        isVisible={isSheetVisible}
        range={{ from, to }}
        onApply={range => {
          onChange(range);
          setIsSheetVisible(false);
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: palette.divider, backgroundColor: palette.card },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  separator: { width: 1, marginVertical: spacing.xs, backgroundColor: palette.border },
});
