import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/ErrorState';
import { PaneHeader } from '../../../components/PaneHeader';
import { Skeleton } from '../../../components/Skeleton';
import { useTemplates } from '../hooks/useTemplates';
import { TemplateEditor } from './TemplateEditor';

export function TemplatePane({ trigger }: { trigger: string }) {
  const { t } = useTranslation('messages');
  const { data: templates, error, refetch } = useTemplates();
  const template = templates?.items.find(item => item.trigger === trigger);

  if (templates && template) {
    return <TemplateEditor template={template} sampleValues={templates.sampleValues} />;
  }
  return (
    <>
      <PaneHeader title={t('title')} isHiddenInSplit />

      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </>
  );
}
