import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { getYear } from '../../../domain/seoulTime';
import { useLayout } from '../../../hooks/useLayout';
import { useLanguage } from '../../../i18n';
import { spacing } from '../../../theme';
import { shiftPeriod, type Period } from '../period';

const UNITS = ['month', 'year'] as const;

export function PeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange(period: Period): void;
}) {
  const { t } = useTranslation('sales');
  const language = useLanguage();
  const { isPhone } = useLayout();
  const { unit, month } = period;

  return (
    <Row wrap justify="space-between">
      <Row style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={t(`period.${unit}.previous`)}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <Text role="heading" variant="section">
          {unit === 'year'
            ? t('period.yearTitle', { year: getYear(month) })
            : formatSeoulDate(month, isPhone ? 'shortYearMonth' : 'yearMonth', language)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t(`period.${unit}.next`)}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </Row>
      <SegmentedControl
        label={t('period.label')}
        options={UNITS.map(value => ({ value, label: t(`period.${value}.label`) }))}
        value={unit}
        onChange={value => onChange({ unit: value, month })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the first chevron, not its touch target, with the cards below.
  stepper: { gap: 0, marginLeft: -spacing.md },
});
