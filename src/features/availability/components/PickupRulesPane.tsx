import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useListPickupDaysQuery } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { DateTimeField } from '../../../components/form/fields';
import { OptionalStepperField } from '../../../components/form/OptionalStepperField';
import { useFormField } from '../../../components/form/useFormField';
import { Pill } from '../../../components/Pill';
import { DailyCapField, LeadDaysField, MAX_CAP } from '../../../components/shop/limitFields';
import { weeklyHoursSchema } from '../../../components/shop/shopSchemas';
import { WeeklyHoursField } from '../../../components/shop/WeeklyHoursField';
import { Row } from '../../../components/Stack';
import { SwitchRow } from '../../../components/Switch';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { addDays } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useShop, useToday } from '../../../store';
import { ShopForm } from '../../settings/components/ShopForm';

const BOOKING_WINDOW_DAYS = 60;
const SLOT_LENGTHS = [10, 15, 20, 30, 60, 120] as const;
const DEFAULT_CUTOFF_TIME = '18:00';

const schema = z.object({
  hours: weeklyHoursSchema,
  slotMinutes: z.literal(SLOT_LENGTHS),
  leadDays: z.int(),
  cutoffTime: z.string().nullable(),
  dailyCap: z.int().nullable(),
  slotCap: z.int().nullable(),
});

export function PickupRulesPane() {
  const { t } = useTranslation(['availability', 'shopSetup']);
  const { hours, slotMinutes, leadDays, cutoffTime, dailyCap, slotCap, revision } = useShop();

  return (
    <ShopForm
      title={t('rules.title')}
      initialValues={{ hours, slotMinutes, leadDays, cutoffTime, dailyCap, slotCap }}
      schema={schema}
    >
      <Card title={t('shopSetup:hours.title')} description={t('shopSetup:hours.description')}>
        <WeeklyHoursField name="hours" />
        <Divider />
        <SlotLengthField />
      </Card>
      <Card title={t('rules.noticeTitle')}>
        <LeadDaysField />
        <Divider />
        <CutoffField />
      </Card>
      <Card title={t('rules.capacityTitle')}>
        <DailyCapField />
        <Divider />
        <OptionalStepperField
          name="slotCap"
          switchLabel={t('rules.hasSlotCap')}
          description={t('rules.slotCapHint')}
          stepperLabel={t('rules.slotCap')}
          defaultValue={2}
          min={1}
          max={MAX_CAP}
        />
      </Card>
      <EarliestPickup key={revision} />
    </ShopForm>
  );
}

function SlotLengthField() {
  const { t } = useTranslation('availability');
  const { value, onChange } = useFormField<number>('slotMinutes');

  return (
    <FieldFrame label={t('rules.slotLength')}>
      <Row wrap role="radiogroup" aria-label={t('rules.slotLength')}>
        {SLOT_LENGTHS.map(minutes => (
          <Pill
            key={minutes}
            role="radio"
            label={t('rules.minutes', { minutes })}
            isSelected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

function CutoffField() {
  const { t } = useTranslation('availability');
  const { value, onChange } = useFormField<string | null>('cutoffTime');

  return (
    <>
      <SwitchRow
        label={t('rules.hasCutoff')}
        description={t('rules.cutoffHint')}
        value={value !== null}
        onChange={isOn => onChange(isOn ? DEFAULT_CUTOFF_TIME : null)}
      />
      {value !== null && (
        <DateTimeField isLabelHidden name="cutoffTime" mode="time" label={t('rules.cutoffTime')} />
      )}
    </>
  );
}

/** The effect of the saved rules, as the server computes it. */
function EarliestPickup() {
  const { t } = useTranslation('availability');
  const language = useLanguage();
  const today = useToday();
  const { data: days, isFetching } = useListPickupDaysQuery({
    from: today,
    to: addDays(today, BOOKING_WINDOW_DAYS),
  });
  if (!days || isFetching) {
    return null;
  }

  const slot = days.items.flatMap(day => day.slots).find(({ isAvailable }) => isAvailable);
  const dateTime = slot && formatSeoulDateTime(slot.pickupAt, language);
  return dateTime ? (
    <Banner isInset tone="info" message={t('rules.earliest', { dateTime })} />
  ) : (
    <Banner isInset tone="warning" message={t('rules.noFreeDate')} />
  );
}
