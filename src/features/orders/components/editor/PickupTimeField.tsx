import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListPickupDaysQuery, type PickupSlot } from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { DateTimeInput } from '../../../../components/form/DateTimeInput';
import { useFormField } from '../../../../components/form/useFormField';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatSeoulDate } from '../../../../domain/dateFormat';
import {
  getMonth,
  getMonthRange,
  getSeoulDate,
  type SeoulDate,
} from '../../../../domain/seoulTime';
import { useLanguage } from '../../../../i18n';
import { palette, radii, sizes, spacing } from '../../../../theme';
import type { OrderValues } from '../../orderValues';

interface SlotButtonProps {
  slot: PickupSlot;
  isSelected: boolean;
  onPress(): void;
}

function SlotButton({ slot, isSelected, onPress }: SlotButtonProps) {
  const { t } = useTranslation('orders');
  const isFull = slot.limits.includes('slotCap');
  const caption = isFull
    ? t('pickup.full')
    : slot.orderCount > 0 && t('customer.orderCount', { count: slot.orderCount });
  const captionColor = isFull ? 'danger' : 'secondaryText';

  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={[slot.time, caption].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.slot, isSelected && styles.selectedSlot]}
      >
        <Text variant="smallStrong" color={isSelected ? 'inverseText' : 'text'}>
          {slot.time}
        </Text>
        {caption && (
          <Text
            variant="caption"
            numberOfLines={1}
            color={isSelected ? 'inverseText' : captionColor}
          >
            {caption}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

/** Offers the date's slots with their load, and a picker for any other time. */
export function PickupTimeField({ date }: { date: SeoulDate }) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const { value: time, error, onChange } = useFormField<string | null>('pickupTime');
  const { storedOrder } = useFormikContext<OrderValues>().values;
  const hasDateChanged = !storedOrder || getSeoulDate(storedOrder.pickupAt) !== date;
  const { currentData } = useListPickupDaysQuery(getMonthRange(getMonth(date)));
  const day = currentData?.items.find(candidate => candidate.date === date);
  const slots = day?.slots ?? [];
  const isSlotSelected = slots.some(slot => slot.time === time);

  return (
    <Column gap="md">
      <Column justify="center" style={styles.heading}>
        <Text variant="row">{formatSeoulDate(date, 'long', language)}</Text>
        {day && (
          <Text variant="footnote" color="secondaryText">
            {day.dailyCap
              ? t('pickup.loadOfCap', { orderCount: day.orderCount, dailyCap: day.dailyCap })
              : t('customer.orderCount', { count: day.orderCount })}
          </Text>
        )}
      </Column>
      {day && day.status !== 'open' && hasDateChanged && (
        <Banner isInset tone="warning" message={t(`pickup.warning.${day.status}`)} />
      )}
      {slots.length > 0 && (
        <View role="radiogroup" aria-label={t('pickup.time')} style={styles.grid}>
          {slots.map(slot => (
            <SlotButton
              key={slot.time}
              slot={slot}
              isSelected={slot.time === time}
              onPress={() => onChange(slot.time)}
            />
          ))}
        </View>
      )}
      <DateTimeInput
        mode="time"
        label={t(slots.length > 0 ? 'pickup.otherTime' : 'pickup.time')}
        value={isSlotSelected ? null : time}
        error={error}
        onChange={onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  slot: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: palette.muted,
  },
  selectedSlot: { backgroundColor: palette.accentFill },
});
