import { useTranslation } from 'react-i18next';

import type { NotificationTemplate } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { useToggleTemplate } from '../hooks/useToggleTemplate';

/** Says why customers do not get the text that the editor shows. */
export function TemplateNotices({ template }: { template: NotificationTemplate }) {
  const { t } = useTranslation('messages');
  const toggleTemplate = useToggleTemplate();
  const { id, enabled, reviewStatus, reviewComment } = template;

  return (
    <>
      {!enabled && (
        <Banner
          isInset
          icon="notifications-off-outline"
          message={t('editor.disabled')}
          action={{ label: t('editor.enable'), onPress: () => toggleTemplate(id, true) }}
        />
      )}
      {reviewStatus === 'inReview' && (
        <Banner
          isInset
          tone="warning"
          icon="hourglass"
          title={t('editor.inReviewTitle')}
          message={t('editor.inReview')}
        />
      )}
      {reviewStatus === 'rejected' && (
        <Banner
          isInset
          tone="danger"
          title={t('editor.rejectedTitle')}
          message={[reviewComment, t('editor.rejected')].filter(Boolean).join('\n')}
        />
      )}
    </>
  );
}
