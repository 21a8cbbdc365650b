import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DessertIllustration } from '../../../components/DessertIllustration';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { palette, radii, spacing } from '../../../theme';

/** In a lower window the illustration is beside the tagline, which keeps the form in view. */
const STACKED_MIN_HEIGHT = 760;

/** The width of this panel and of the form's card on a tablet. */
export const PANEL_WIDTH = 460;

const HIGHLIGHTS = [
  { key: 'inbox', icon: 'chatbubbles' },
  { key: 'pickups', icon: 'calendar' },
  { key: 'reminders', icon: 'notifications' },
] as const;

function Highlights() {
  const { t } = useTranslation('auth');

  return (
    <Column gap="lg" style={styles.highlights}>
      {HIGHLIGHTS.map(({ key, icon }) => (
        <Row key={key} gap="lg">
          <Icon name={icon} size={26} color="inverseText" />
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
    </Column>
  );
}

/** What the app is for, on the gradient beside or above a signed-out form. */
export function BrandPanel() {
  const { t } = useTranslation('auth');
  const { isPhone, hasSidebar } = useLayout();
  const { height } = useWindowDimensions();

  if (hasSidebar) {
    return (
      <Column style={styles.tabletPanel}>
        <Text variant="display" color="inverseText" align="center">
          {t('tagline')}
        </Text>
        <DessertIllustration style={styles.tabletIllustration} />
        <Highlights />
      </Column>
    );
  }

  if (height < STACKED_MIN_HEIGHT) {
    return (
      <Row align="stretch" style={isPhone ? styles.compactPanel : styles.tabletPanel}>
        <Text variant="section" color="inverseText" style={styles.compactTagline}>
          {t('tagline')}
        </Text>
        <DessertIllustration style={styles.compactIllustration} />
      </Row>
    );
  }

  return (
    <Column gap="md" justify="flex-end" style={isPhone && styles.topPanel}>
      <Text variant={isPhone ? 'page' : 'display'} color="inverseText" align="center">
        {t('tagline')}
      </Text>
      <DessertIllustration style={isPhone ? styles.phoneIllustration : styles.tabletIllustration} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tabletPanel: { width: PANEL_WIDTH },
  compactPanel: { paddingHorizontal: spacing.lg },
  // Takes the spare height before the form's sheet does.
  topPanel: { flexGrow: 1000, paddingHorizontal: spacing.lg },
  compactTagline: { flexShrink: 1, alignSelf: 'flex-end', paddingBottom: spacing.xl },
  compactIllustration: { flexGrow: 1, minHeight: 80 },
  phoneIllustration: { flexGrow: 1, minHeight: 80, maxHeight: 240 },
  tabletIllustration: { height: 250, marginTop: spacing.lg },
  highlights: {
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: palette.gradientTile,
  },
});
