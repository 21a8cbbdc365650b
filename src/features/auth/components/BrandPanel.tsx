import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services';
import { gradientColors, palette, radii, spacing } from '../../../theme';

const HIGHLIGHTS = [
  { key: 'inbox', icon: 'chatbubbles' },
  { key: 'pickups', icon: 'calendar' },
  { key: 'reminders', icon: 'notifications' },
] as const;

export function BrandPanel() {
  const { t } = useTranslation('auth');
  const { Gradient } = useServices();

  return (
    <Gradient colors={gradientColors} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="display" color="inverseText" style={styles.tagline}>
          {t('tagline')}
        </Text>
        {HIGHLIGHTS.map(({ key, icon }) => (
          <Row key={key} gap="lg" style={styles.tile}>
            <Icon name={icon} size={28} color="inverseText" />
            <Column fill>
              <Text variant="row" color="inverseText">
                {t(`highlights.${key}.title`)}
              </Text>
              <Text variant="small" color="inverseText">
                {t(`highlights.${key}.message`)}
              </Text>
            </Column>
          </Row>
        ))}
      </ScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: {
    flexGrow: 1,
    width: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxxl,
  },
  tagline: { marginBottom: spacing.xl },
  tile: { padding: spacing.xl, borderRadius: radii.lg, backgroundColor: palette.gradientTile },
});
