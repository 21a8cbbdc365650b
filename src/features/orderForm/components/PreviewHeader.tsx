import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services';
import { useShop } from '../../../store';
import { gradientColors, palette, radii, spacing } from '../../../theme';

export function PreviewHeader() {
  const { t } = useTranslation('availability');
  const { Gradient } = useServices();
  const { name, thumbnailUrl, leadDays } = useShop();

  return (
    <Gradient colors={gradientColors} style={styles.header}>
      <Row gap="md">
        {thumbnailUrl ? <RemoteImage path={thumbnailUrl} size={44} /> : null}
        <Text variant="section" color="inverseText" style={styles.name}>
          {name}
        </Text>
      </Row>
      <Row gap="xs" style={styles.leadTime}>
        <Icon name="calendar-clear-outline" size={14} color="inverseText" />
        <Text variant="captionStrong" color="inverseText">
          {leadDays === 0 ? t('rules.sameDaySummary') : t('rules.summary', { count: leadDays })}
        </Text>
      </Row>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg },
  name: { flex: 1 },
  leadTime: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: palette.gradientTile,
  },
});
