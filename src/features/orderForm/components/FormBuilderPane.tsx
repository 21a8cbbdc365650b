import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { GradientHeader } from '../../../components/GradientHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { Skeleton } from '../../../components/Skeleton';
import { Column } from '../../../components/Stack';
import { useLayout } from '../../../hooks/useLayout';
import { useSelection } from '../../../navigation/useSelection';
import { selectIsOnline, useAppSelector } from '../../../store';
import type { FormDraft } from '../hooks/useFormDraft';
import { useQuestionEditor } from '../hooks/useQuestionEditor';
import { BlockEditor } from './BlockEditor';
import { FormLinkCard } from './FormLinkCard';
import { PublishBar } from './PublishBar';
import { QuestionDialog } from './QuestionDialog';
import { SetupPrompts } from './SetupPrompts';

export function FormBuilderPane({ draft }: { draft: FormDraft }) {
  const { t } = useTranslation('orderForm');
  const { isSplit } = useLayout();
  const { select } = useSelection();
  const isOnline = useAppSelector(selectIsOnline);
  const editor = useQuestionEditor(draft);

  const headerButton = isSplit ? (
    <Button
      isCompact
      variant="onGradient"
      icon="add"
      label={t('editor.newTitle')}
      disabled={!editor.canAddQuestion}
      onPress={() => editor.addQuestion(false)}
    />
  ) : (
    <Button
      isCompact
      variant="onGradient"
      icon="eye-outline"
      label={t('preview.title')}
      onPress={() => select('preview')}
    />
  );
  const placeholder = draft.error ? (
    <ErrorState error={draft.error} onRetry={draft.refetch} />
  ) : (
    <Skeleton isInset />
  );

  return (
    <Column fill>
      <GradientHeader title={t('title')} actions={draft.form && headerButton} />
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
      <ScrollPane>
        <FormLinkCard form={draft.form} />
        {draft.form && <SetupPrompts />}
        {draft.form ? <BlockEditor draft={draft} editor={editor} /> : placeholder}
      </ScrollPane>
      {draft.hasChanges && <PublishBar draft={draft} />}
      {editor.dialogProps && <QuestionDialog {...editor.dialogProps} />}
    </Column>
  );
}
