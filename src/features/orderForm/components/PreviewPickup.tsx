import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, FieldMessage } from '../../../components/form/FieldFrame';
import { PillGroup } from '../../../components/Pill';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n';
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

  if (!days || !selectedDay) {
    const hint = days ? t('availability:rules.noFreeDate') : t('preview.pickupPlaceholder');
    return (
      <FieldFrame label={t('blocks.pickup')}>
        <FieldMessage hint={hint} />
      </FieldFrame>
    );
  }

  return (
    <FieldFrame label={t('blocks.pickup')}>
      <PillGroup
        label={t('common:selectDate')}
        options={days.map(day => ({
          value: day.date,
          label: formatSeoulDate(day.date, 'short', language),
        }))}
        value={selectedDay.date}
        onChange={setDate}
      />
      <PillGroup
        label={t('common:selectTime')}
        options={selectedDay.slots.map(slot => ({ value: slot.time, label: slot.time }))}
        value={time}
        onChange={setTime}
      />
    </FieldFrame>
  );
}
