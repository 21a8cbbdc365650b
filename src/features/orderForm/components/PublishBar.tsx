import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { showErrorToast, showToast } from '../../../components/Toast';
import type { FormDraft } from '../hooks/useFormDraft';

export function PublishBar({ draft }: { draft: FormDraft }) {
  const { t } = useTranslation('orderForm');
  const confirm = useConfirm();

  const handlePublish = () =>
    draft.publishDraft().then(() => showToast({ message: t('publish.toast') }), showErrorToast);

  const handleDiscard = async () => {
    const isConfirmed = await confirm({
      title: t('publish.discardTitle'),
      message: t('publish.discardMessage'),
      confirmLabel: t('publish.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      draft.discardDraft().catch(showErrorToast);
    }
  };

  return (
    <>
      <Banner
        tone="accent"
        icon="create-outline"
        message={t(draft.isSaving ? 'publish.saving' : 'publish.draft')}
      />
      <ActionBar>
        <Button
          variant="secondary"
          label={t('publish.discard')}
          disabled={draft.isSaving || draft.isPublishing}
          onPress={handleDiscard}
        />
        <Button
          fill
          label={t('publish.action')}
          disabled={draft.isSaving}
          isLoading={draft.isPublishing}
          onPress={handlePublish}
        />
      </ActionBar>
    </>
  );
}
