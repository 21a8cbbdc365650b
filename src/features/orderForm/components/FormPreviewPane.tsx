import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FormBlock, OrderForm } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { Skeleton } from '../../../components/Skeleton';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useShop } from '../../../store';
import { palette, radii, shadows, spacing } from '../../../theme';
import { getBlockKey, isItemBlock } from '../blocks';
import type { FormDraft } from '../hooks/useFormDraft';
import { PreviewBlock } from './PreviewBlock';
import { PreviewHeader } from './PreviewHeader';

/** The draft as customers will see it, with the order page's steps on one sheet. */
export function FormPreviewPane({ draft }: { draft: FormDraft }) {
  const { t } = useTranslation('orderForm');
  const { form, blocks, hasChanges, error } = draft;

  const statusChip = form && (
    <Column style={styles.status}>
      <Chip
        tone={hasChanges ? 'accent' : 'success'}
        label={t(hasChanges ? 'preview.draft' : 'preview.published')}
      />
    </Column>
  );
  const placeholder = error ? (
    <EmptyState icon="eye-off-outline" tone="neutral" title={t('preview.unavailable')} />
  ) : (
    <Skeleton isInset />
  );

  return (
    <Column fill role="region" aria-label={t('preview.title')}>
      <PaneHeader title={t('preview.title')} actions={statusChip} />
      <ScrollPane>{form ? <PreviewPage form={form} blocks={blocks} /> : placeholder}</ScrollPane>
    </Column>
  );
}

function PreviewPage({ form, blocks }: { form: OrderForm; blocks: FormBlock[] }) {
  const { t } = useTranslation('orderForm');
  const { introduction, notice } = useShop();

  return (
    <Column style={styles.page}>
      <PreviewHeader />
      {form.isPaused && (
        <Banner
          tone="warning"
          icon="pause-circle"
          message={form.pauseNotice || t('preview.paused')}
        />
      )}
      <Column gap="xl" style={styles.body}>
        {introduction ? <Text variant="small">{introduction}</Text> : null}
        {notice ? (
          <Banner isInset tone="warning" icon="information-circle" message={notice} />
        ) : null}
        {blocks
          .filter(block => !isItemBlock(block))
          .map(block => (
            <PreviewBlock key={getBlockKey(block)} block={block} blocks={blocks} />
          ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.card,
    ...shadows.card,
  },
  status: { marginRight: spacing.sm },
  body: { padding: spacing.lg },
});
