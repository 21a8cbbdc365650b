import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDateRange, formatSeoulDate } from '../../../domain/dateFormat';
import type { DateRange } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';

interface DateTitleProps {
  range: DateRange;
  isWide: boolean;
  viewPicker: ReactElement;
}

/** The first row of both Dashboard views, so that the picker keeps its position between them. */
export function DateTitle({ range, isWide, viewPicker }: DateTitleProps) {
  const language = useLanguage();
  return (
    <Row>
      <Text role="heading" variant="section" style={styles.title}>
        {range.from === range.to
          ? formatSeoulDate(range.from, isWide ? 'long' : 'short', language)
          : formatDateRange(range, language)}
      </Text>
      {viewPicker}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
