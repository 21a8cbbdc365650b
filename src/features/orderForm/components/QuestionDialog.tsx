import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Question } from '../../../api/generated';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { Divider } from '../../../components/Divider';
import { StepperField, SwitchField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { showErrorToast } from '../../../components/Toast';
import { MAX_ANSWER_LENGTH } from '../../../domain/questions';
import { sizes } from '../../../theme';
import {
  createQuestionSchema,
  hasChoices,
  hasMaxLength,
  LIMITS,
  type QuestionValues,
} from '../questionForm';
import { ChoicesField } from './ChoicesField';
import { MenuItemsField } from './MenuItemsField';
import { QuestionTypeField } from './QuestionTypeField';

interface QuestionDialogProps {
  isVisible: boolean;
  initialValues: QuestionValues;
  onSave(question: Question): Promise<void>;
  /** Undefined for a new question. */
  onDelete?(): Promise<void>;
  onClose(): void;
}

export function QuestionDialog({ onSave, onDelete, ...dialogProps }: QuestionDialogProps) {
  const { t } = useTranslation(['orderForm', 'common']);
  const confirm = useConfirm();
  const schema = createQuestionSchema({
    duplicateChoice: t('editor.duplicateChoice'),
    pickItem: t('editor.pickItem'),
  });

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', { label: dialogProps.initialValues.label }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dialogProps.onClose();
      onDelete?.().catch(showErrorToast);
    }
  };

  return (
    <FormDialog
      {...dialogProps}
      title={t(onDelete ? 'editor.editTitle' : 'editor.newTitle')}
      schema={schema}
      onSubmit={question => onSave(question)}
      leadingAction={
        onDelete && (
          <IconButton
            icon="trash-outline"
            variant="secondary"
            color="danger"
            label={t('editor.delete')}
            onPress={handleDelete}
            style={styles.deleteButton}
          />
        )
      }
    >
      {({ values }) => (
        <>
          <TextField
            name="label"
            label={t('editor.label')}
            placeholder={t('editor.labelPlaceholder')}
            characterLimit={LIMITS.label}
          />
          <QuestionTypeField />
          {hasChoices(values.type) && <ChoicesField />}
          <TextField
            name="helpText"
            label={t('editor.helpText')}
            characterLimit={LIMITS.helpText}
          />
          {hasMaxLength(values.type) && (
            <StepperField
              name="maxLength"
              label={t('editor.maxLength')}
              min={1}
              max={MAX_ANSWER_LENGTH}
            />
          )}
          <SwitchField name="required" label={t('editor.required')} />
          <Divider />
          <MenuItemsField />
        </>
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  deleteButton: { width: sizes.control, height: sizes.control },
});
