import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PickerDialog } from '../../components/dialog/PickerDialog';
import { getSeoulDate, getSeoulTime, toSeoulTimestamp } from '../../domain/seoulTime';
import { useLanguage } from '../../i18n';
import { palette } from '../../theme';
import type { DateTimePickerProps } from '../types';

const toDate = (date: string, time: string) => new Date(toSeoulTimestamp(date, time));

function buildNativeOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    value: mode === 'date' ? toDate(value, '12:00') : toDate(getSeoulDate(Date.now()), value),
    minimumDate: minimumDate ? toDate(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? toDate(maximumDate, '23:59') : undefined,
    timeZoneName: 'Asia/Seoul',
    minuteInterval: 5,
  } as const;
}

function formatPickedValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return mode === 'date' ? getSeoulDate(date) : getSeoulTime(date);
}

/** Android's picker is a system dialog, opened through the library's imperative API. */
function AndroidPicker(props: DateTimePickerProps) {
  const { isVisible, mode } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildNativeOptions(props),
      is24Hour: true,
      onValueChange: (_, date) => props.onConfirm(formatPickedValue(mode, date)),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    if (isVisible) {
      openDialog();
      return () => {
        DateTimePickerAndroid.dismiss(mode);
      };
    }
  }, [isVisible, mode]);

  return null;
}

/** iOS's picker is an inline control, so it needs a dialog around it. */
function IosPicker(props: DateTimePickerProps) {
  const { isVisible, title, mode, value, onConfirm, onCancel } = props;
  const language = useLanguage();
  const [draftValue, setDraftValue] = useState(value);

  useEffect(() => {
    if (isVisible) {
      setDraftValue(value);
    }
  }, [isVisible, value]);

  return (
    <PickerDialog
      isVisible={isVisible}
      title={title}
      onConfirm={() => onConfirm(draftValue)}
      onCancel={onCancel}
    >
      <NativePicker
        {...buildNativeOptions({ ...props, value: draftValue })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={language}
        themeVariant="light"
        accentColor={palette.accentFill}
        onValueChange={(_, date) => setDraftValue(formatPickedValue(mode, date))}
        style={styles.picker}
      />
    </PickerDialog>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
