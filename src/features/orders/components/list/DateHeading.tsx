import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { formatSeoulDate } from '../../../../domain/dateFormat';
import { countDaysBetween, getYear, type SeoulDate } from '../../../../domain/seoulTime';
import { useLanguage } from '../../../../i18n';
import { spacing } from '../../../../theme';

const RELATIVE_DAY_KEYS = ['common:yesterday', 'common:today', 'list.tomorrow'] as const;

interface DateHeadingProps {
  date: SeoulDate;
  today: SeoulDate;
  /** The list turns from upcoming to past pickups here. */
  isFirstPastDate: boolean;
}

export const DateHeading = memo(function DateHeadingContent({
  date,
  today,
  isFirstPastDate,
}: DateHeadingProps) {
  const { t } = useTranslation(['orders', 'common']);
  const language = useLanguage();
  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
  const isThisYear = getYear(date) === getYear(today);

  return (
    <Column gap="sm" style={styles.heading}>
      {isFirstPastDate && (
        <Text role="heading" variant="section" style={styles.pastTitle}>
          {t('list.past')}
        </Text>
      )}
      <Row>
        <Text role="heading" variant="bodyStrong">
          {formatSeoulDate(date, isThisYear ? 'long' : 'full', language)}
        </Text>
        {relativeDayKey && (
          <Text variant="smallStrong" color="accentText">
            {t(relativeDayKey)}
          </Text>
        )}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  pastTitle: { paddingTop: spacing.lg },
});
