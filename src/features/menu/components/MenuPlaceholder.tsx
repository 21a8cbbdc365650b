import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { DessertIllustration } from '../../../components/DessertIllustration';
import { EmptyState } from '../../../components/EmptyState';
import { GuideSteps } from '../../../components/GuideSteps';
import { ScrollPane } from '../../../components/ScrollPane';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services';
import { selectHasFirstSync, selectMenuItems, useAppSelector } from '../../../store';
import { gradientColors, radii, spacing } from '../../../theme';

const GUIDE_STEPS = ['basics', 'options', 'share'] as const;

/** The detail pane while no item is selected. An empty menu has none to select, so it gets a guide. */
export function MenuPlaceholder() {
  const { t } = useTranslation('menu');
  const { Gradient } = useServices();
  const hasFirstSync = useAppSelector(selectHasFirstSync);
  const hasItems = useAppSelector(selectMenuItems).length > 0;

  if (hasItems || !hasFirstSync) {
    return (
      <EmptyState
        icon="create-outline"
        title={t('placeholder.title')}
        message={t('placeholder.message')}
      />
    );
  }
  return (
    <ScrollPane contentContainerStyle={styles.guide}>
      <Card style={styles.card}>
        <Gradient colors={gradientColors}>
          <DessertIllustration style={styles.illustration} />
        </Gradient>
        <Column gap="lg" style={styles.texts}>
          <Text role="heading" variant="section">
            {t('guide.title')}
          </Text>
          <GuideSteps steps={GUIDE_STEPS.map(step => t(`guide.${step}`))} />
        </Column>
      </Card>
    </ScrollPane>
  );
}

const styles = StyleSheet.create({
  guide: { maxWidth: 480, justifyContent: 'center' },
  card: { gap: 0, overflow: 'hidden', padding: 0, borderRadius: radii.pill },
  illustration: { height: 168, marginTop: spacing.xxl },
  texts: { padding: spacing.xxl },
});
