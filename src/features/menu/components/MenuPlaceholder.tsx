import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { GuideSteps } from '../../../components/GuideSteps';
import { ScrollPane } from '../../../components/ScrollPane';
import { selectHasFirstSync, selectMenuItems, useAppSelector } from '../../../store';
import { spacing } from '../../../theme';

const GUIDE_STEPS = ['basics', 'options', 'share'] as const;

/** The detail pane while no item is selected. An empty menu has none to select, so it gets a guide. */
export function MenuPlaceholder() {
  const { t } = useTranslation('menu');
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
      <Card title={t('guide.title')} style={styles.card}>
        <GuideSteps steps={GUIDE_STEPS.map(step => t(`guide.${step}`))} />
      </Card>
    </ScrollPane>
  );
}

const styles = StyleSheet.create({
  guide: { maxWidth: 480, justifyContent: 'center' },
  card: { gap: spacing.lg, padding: spacing.xxl },
});
