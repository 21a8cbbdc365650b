import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { DateTimeField } from '../../../components/form/fields';
import { OptionalStepperField } from '../../../components/form/OptionalStepperField';
import { useFormField } from '../../../components/form/useFormField';
import { Pill } from '../../../components/Pill';
import { SettingsRow } from '../../../components/SettingsRow';
import { DailyCapField, LeadDaysField, MAX_CAP } from '../../../components/shop/limitFields';
import { weeklyHoursSchema } from '../../../components/shop/shopSchemas';
import { WeeklyHoursField } from '../../../components/shop/WeeklyHoursField';
import { Column, Row } from '../../../components/Stack';
import { SwitchRow } from '../../../components/Switch';
import { Text } from '../../../components/Text';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n';
import { useShop } from '../../../store';
import { ShopForm } from '../../settings/components/ShopForm';
import { useOpenDays } from '../hooks/useOpenDays';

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
  const { hours, slotMinutes, leadDays, cutoffTime, dailyCap, slotCap } = useShop();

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
      <EarliestPickup />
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
            style={styles.slotLength}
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
        <Row gap="md">
          <Column fill>
            <Text>{t('rules.cutoffTime')}</Text>
          </Column>
          <DateTimeField
            isLabelHidden
            name="cutoffTime"
            mode="time"
            label={t('rules.cutoffTime')}
            style={styles.cutoffTime}
          />
        </Row>
      )}
    </>
  );
}

/** The effect of the saved rules, as the server computes it. Hidden during an edit. */
function EarliestPickup() {
  const { t } = useTranslation('availability');
  const language = useLanguage();
  const { dirty } = useFormikContext();
  const openDays = useOpenDays();
  if (!openDays || dirty) {
    return null;
  }

  const slot = openDays.at(0)?.slots[0];
  const dateTime = slot && formatSeoulDateTime(slot.pickupAt, language);
  return dateTime ? (
    <SettingsRow icon="flash-outline" title={dateTime} subtitle={t('rules.earliest')} />
  ) : (
    <Banner isInset tone="warning" message={t('rules.noFreeDate')} />
  );
}

const styles = StyleSheet.create({
  // Three in a row in a narrow pane, all six in a wide one.
  slotLength: { flexGrow: 1, flexBasis: 88 },
  cutoffTime: { width: 134 },
});
