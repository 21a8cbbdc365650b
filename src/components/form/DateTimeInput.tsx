import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatSeoulDate, type DateStyle } from '../../domain/dateFormat';
import { getSeoulDate } from '../../domain/seoulTime';
import { useLanguage } from '../../i18n';
import { useServices } from '../../services';
import type { FieldFrameProps } from './FieldFrame';
import { SelectInput } from './SelectInput';

const DEFAULT_TIME = '12:00';

export interface DateTimeInputProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string | null;
  onChange(value: string): void;
  onClear?(): void;
  placeholder?: string;
  dateStyle?: DateStyle;
  minimumDate?: string;
  maximumDate?: string;
}

/** A field that opens the system's date or time picker. `DateTimeField` binds it to a `Form`. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  dateStyle = 'full',
  minimumDate,
  maximumDate,
  ...props
}: DateTimeInputProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DateTimePicker } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isDate = mode === 'date';
  const defaultValue = isDate
    ? minimumDate ?? maximumDate ?? getSeoulDate(Date.now())
    : DEFAULT_TIME;

  return (
    <>
      <SelectInput
        valueText={value && isDate ? formatSeoulDate(value, dateStyle, language) : value}
        placeholder={t(isDate ? 'selectDate' : 'selectTime')}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
        {...props}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        title={props.label}
        mode={mode}
        value={value || defaultValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={pickedValue => {
          setIsPickerVisible(false);
          onChange(pickedValue);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
