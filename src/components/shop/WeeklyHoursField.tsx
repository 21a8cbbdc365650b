import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpeningHours, WeeklyHours } from '../../api/generated';
import { translateErrorCode } from '../../i18n';
import { DateTimeInput } from '../form/DateTimeInput';
import { FieldMessage } from '../form/FieldFrame';
import { useFormField } from '../form/useFormField';
import { Column, Row } from '../Stack';
import { SwitchRow } from '../Switch';
import { Text } from '../Text';
import { WeekdayToggle } from './WeekdayToggle';

type Weekday = keyof WeeklyHours;

const WEEKDAYS: Weekday[] = ['1', '2', '3', '4', '5', '6', '0'];

export const DEFAULT_HOURS: OpeningHours = { open: '11:00', close: '19:00' };

interface HoursRowProps {
  /** The weekday's name; omitted when the row stands for every open day. */
  dayName?: string;
  shortDayName?: string;
  hours: OpeningHours;
  onChange(hours: OpeningHours): void;
}

function HoursRow({ dayName, shortDayName, hours, onChange }: HoursRowProps) {
  const { t } = useTranslation('shopSetup');
  const renderTimeInput = (key: keyof OpeningHours) => (
    <DateTimeInput
      mode="time"
      label={[dayName, t(`hours.${key}`)].filter(Boolean).join(' ')}
      isLabelHidden={dayName !== undefined}
      value={hours[key]}
      onChange={time => onChange({ ...hours, [key]: time })}
      style={styles.time}
    />
  );

  return (
    <Column gap="xs">
      <Row>
        {shortDayName ? (
          <Text variant="smallStrong" style={styles.dayName}>
            {shortDayName}
          </Text>
        ) : null}
        {renderTimeInput('open')}
        {renderTimeInput('close')}
      </Row>
      {hours.close <= hours.open && (
        <FieldMessage error={translateErrorCode('close_before_open')} />
      )}
    </Column>
  );
}

/** Pickup hours by weekday: pick the open days, then one pair of times for all or one for each. */
export function WeeklyHoursField({ name }: { name: string }) {
  const { t } = useTranslation('shopSetup');
  const { value: week, onChange } = useFormField<WeeklyHours>(name);
  const [prefersPerDay, setPrefersPerDay] = useState(false);

  const openDays = WEEKDAYS.flatMap(weekday => {
    const hours = week[weekday];
    return hours ? [{ weekday, hours }] : [];
  });
  const firstHours = openDays[0]?.hours ?? DEFAULT_HOURS;
  const isPerDay =
    prefersPerDay ||
    openDays.some(
      ({ hours }) => hours.open !== firstHours.open || hours.close !== firstHours.close,
    );

  const setDayHours = (weekday: Weekday, hours: OpeningHours | null) =>
    onChange({ ...week, [weekday]: hours });
  const setAllHours = (hours: OpeningHours) =>
    onChange({ ...week, ...Object.fromEntries(openDays.map(({ weekday }) => [weekday, hours])) });

  const handlePerDayChange = (value: boolean) => {
    setPrefersPerDay(value);
    if (!value) {
      setAllHours(firstHours);
    }
  };

  return (
    <Column gap="md">
      <Row gap="xs">
        {WEEKDAYS.map(weekday => (
          <WeekdayToggle
            key={weekday}
            name={t(`hours.weekdays.${weekday}`)}
            shortName={t(`hours.shortWeekdays.${weekday}`)}
            isOpen={week[weekday] !== null}
            onPress={() => setDayHours(weekday, week[weekday] ? null : firstHours)}
          />
        ))}
      </Row>
      {openDays.length === 0 && <FieldMessage hint={t('hours.allClosed')} />}
      {openDays.length > 0 && !isPerDay && <HoursRow hours={firstHours} onChange={setAllHours} />}
      {isPerDay &&
        openDays.map(({ weekday, hours }) => (
          <HoursRow
            key={weekday}
            dayName={t(`hours.weekdays.${weekday}`)}
            shortDayName={t(`hours.shortWeekdays.${weekday}`)}
            hours={hours}
            onChange={newHours => {
              setPrefersPerDay(true);
              setDayHours(weekday, newHours);
            }}
          />
        ))}
      {openDays.length > 1 && (
        <SwitchRow label={t('hours.perDay')} value={isPerDay} onChange={handlePerDayChange} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dayName: { minWidth: 36 },
  time: { flex: 1 },
});
