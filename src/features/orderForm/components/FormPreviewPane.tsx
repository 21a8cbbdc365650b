import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services';
import { useShop } from '../../../store';
import { gradientColors, palette, radii, spacing } from '../../../theme';
import { getBlockKey, isItemBlock } from '../blocks';
import type { FormDraft } from '../hooks/useFormDraft';
import { PreviewBlock } from './PreviewBlock';

/** The draft as customers will see it, with the order page's steps on one sheet. */
export function FormPreviewPane({ draft: { form, blocks, hasChanges } }: { draft: FormDraft }) {
  const { t } = useTranslation('orderForm');
  const { Gradient } = useServices();
  const shop = useShop();

  const statusChip = form && (
    <Column>
      <Chip
        tone={hasChanges ? 'accent' : 'success'}
        label={t(hasChanges ? 'preview.draft' : 'preview.published')}
      />
    </Column>
  );

  return (
    <Column fill role="region" aria-label={t('preview.title')}>
      <PaneHeader title={t('preview.title')} actions={statusChip} />
      <ScrollPane>
        <Column style={styles.page}>
          <Gradient colors={gradientColors} style={styles.header}>
            <Text variant="section" color="inverseText">
              {shop.name}
            </Text>
          </Gradient>
          {form?.isPaused && (
            <Banner
              tone="warning"
              icon="pause-circle"
              message={form.pauseNotice || t('preview.paused')}
            />
          )}
          <Column gap="lg" style={styles.body}>
            {shop.introduction ? (
              <Text variant="small" color="secondaryText">
                {shop.introduction}
              </Text>
            ) : null}
            {blocks
              .filter(block => !isItemBlock(block))
              .map(block => (
                <PreviewBlock key={getBlockKey(block)} block={block} blocks={blocks} />
              ))}
          </Column>
        </Column>
      </ScrollPane>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  header: { padding: spacing.lg, paddingTop: spacing.xxl },
  body: { padding: spacing.lg },
});
