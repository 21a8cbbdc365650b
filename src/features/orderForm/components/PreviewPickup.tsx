import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldMessage } from '../../../components/form/FieldFrame';
import { PillGroup } from '../../../components/Pill';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n';
import { spacing } from '../../../theme';
import { useOpenDays } from '../../availability/hooks/useOpenDays';

const SHOWN_DAY_COUNT = 7;

/** The first dates and times that the order page offers. */
export function PreviewPickup() {
  const { t } = useTranslation(['orderForm', 'availability', 'common']);
  const language = useLanguage();
  const days = useOpenDays()?.slice(0, SHOWN_DAY_COUNT);
  const [date, setDate] = useState<string>();
  const [time, setTime] = useState<string>();
  const selectedDay = days?.find(day => day.date === date) ?? days?.at(0);

  return (
    <Column gap="sm">
      <Text variant="row">{t('preview.pickupTitle')}</Text>
      {days && selectedDay ? (
        <Column style={styles.edgeToEdge}>
          <PillGroup
            label={t('common:selectDate')}
            options={days.map(day => ({
              value: day.date,
              label: formatSeoulDate(day.date, 'short', language),
            }))}
            value={selectedDay.date}
            onChange={setDate}
            contentStyle={styles.pills}
          />
          <PillGroup
            label={t('common:selectTime')}
            options={selectedDay.slots.map(slot => ({ value: slot.time, label: slot.time }))}
            value={time}
            onChange={setTime}
            contentStyle={styles.pills}
          />
        </Column>
      ) : (
        <FieldMessage
          hint={days ? t('availability:rules.noFreeDate') : t('preview.pickupPlaceholder')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg },
  pills: { paddingHorizontal: spacing.lg },
});
