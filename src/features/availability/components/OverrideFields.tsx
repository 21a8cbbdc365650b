import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider } from '../../../components/Divider';
import { DateTimeInput } from '../../../components/form/DateTimeInput';
import { DateTimeField, FieldError, SwitchField } from '../../../components/form/fields';
import { OptionalStepperField } from '../../../components/form/OptionalStepperField';
import { TextField } from '../../../components/form/TextField';
import { PillGroup } from '../../../components/Pill';
import { DEFAULT_DAILY_CAP, MAX_CAP } from '../../../components/shop/limitFields';
import { Row } from '../../../components/Stack';
import type { DateRange } from '../../../domain/seoulTime';
import { useShop } from '../../../store';
import { MAX_NOTE_LENGTH, type OverrideValues } from '../overrideForm';

export function OverrideFields({ allowedRange }: { allowedRange: DateRange }) {
  const { t } = useTranslation('availability');
  const { values, setValues, setFieldValue } = useFormikContext<OverrideValues>();

  const changeFirstDate = (from: string) =>
    setValues({ ...values, from, to: from > values.to ? from : values.to });

  return (
    <>
      <Row wrap align="flex-start">
        <DateTimeInput
          mode="date"
          dateStyle="short"
          label={t('editor.from')}
          value={values.from}
          minimumDate={allowedRange.from}
          maximumDate={allowedRange.to}
          onChange={changeFirstDate}
          style={styles.date}
        />
        <DateTimeField
          name="to"
          mode="date"
          dateStyle="short"
          label={t('editor.to')}
          minimumDate={values.from}
          maximumDate={allowedRange.to}
          style={styles.date}
        />
      </Row>
      <PillGroup
        label={t('editor.mode')}
        value={values.isClosed}
        onChange={isClosed => setFieldValue('isClosed', isClosed)}
        options={[
          { value: true, label: t('calendar.closed'), icon: 'moon-outline' },
          { value: false, label: t('calendar.open'), icon: 'time-outline' },
        ]}
      />
      {!values.isClosed && <OpenDayFields hasHours={values.hasHours} />}
      <TextField
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </>
  );
}

function OpenDayFields({ hasHours }: { hasHours: boolean }) {
  const { t } = useTranslation(['availability', 'shopSetup']);
  const { dailyCap } = useShop();

  return (
    <>
      <SwitchField
        name="hasHours"
        label={t('editor.hasHours')}
        description={t('editor.hasHoursHint')}
      />
      {hasHours && (
        <Row align="flex-start">
          {(['open', 'close'] as const).map(key => (
            <DateTimeField
              key={key}
              name={`hours.${key}`}
              mode="time"
              label={t(`shopSetup:hours.${key}`)}
              style={styles.half}
            />
          ))}
        </Row>
      )}
      <Divider />
      <OptionalStepperField
        name="dailyCap"
        switchLabel={t('editor.hasCap')}
        stepperLabel={t('shopSetup:dailyCap')}
        defaultValue={dailyCap ?? DEFAULT_DAILY_CAP}
        min={1}
        max={MAX_CAP}
      />
      <FieldError name="hasHours" />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  date: { flexGrow: 1, flexBasis: 152 },
});
