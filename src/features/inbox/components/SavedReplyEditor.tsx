import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  useCreateSavedReplyMutation,
  useDeleteSavedReplyMutation,
  useUpdateSavedReplyMutation,
  type SavedReply,
  type SavedReplyInput,
} from '../../../api/generated';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { FormDialog } from '../../../components/form/FormDialog';
import { PlaceholderField } from '../../../components/form/PlaceholderField';
import { TextField } from '../../../components/form/TextField';
import { createTextSchema } from '../../../components/form/validation';
import { IconButton } from '../../../components/IconButton';
import { showErrorToast } from '../../../components/Toast';
import { PLACEHOLDERS } from '../savedReplyText';

const MAX_TITLE_LENGTH = 30;
const MAX_BODY_LENGTH = 1000;

const savedReplySchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH),
  body: createTextSchema(MAX_BODY_LENGTH),
});

interface SavedReplyEditorProps {
  isVisible: boolean;
  /** Undefined creates a reply. */
  reply: SavedReply | undefined;
  onClose(): void;
}

export function SavedReplyEditor({ isVisible, reply, onClose }: SavedReplyEditorProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const confirm = useConfirm();
  const [createSavedReply] = useCreateSavedReplyMutation();
  const [updateSavedReply] = useUpdateSavedReplyMutation();
  const [deleteSavedReply] = useDeleteSavedReplyMutation();

  const saveReply = (savedReplyInput: SavedReplyInput) =>
    reply
      ? updateSavedReply({ savedReplyId: reply.id, savedReplyInput }).unwrap()
      : createSavedReply({ savedReplyInput }).unwrap();

  const deleteReply = async (savedReplyId: string) => {
    const isConfirmed = await confirm({
      title: t('savedReplies.deleteTitle'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSavedReply({ savedReplyId }).unwrap().then(onClose, showErrorToast);
    }
  };

  return (
    <FormDialog
      isVisible={isVisible}
      title={t(reply ? 'savedReplies.edit' : 'savedReplies.add')}
      initialValues={{ title: reply?.title ?? '', body: reply?.body ?? '' }}
      schema={savedReplySchema}
      onSubmit={saveReply}
      onClose={onClose}
      leadingAction={
        reply && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common:delete')}
            onPress={() => deleteReply(reply.id)}
          />
        )
      }
    >
      <TextField name="title" label={t('savedReplies.name')} characterLimit={MAX_TITLE_LENGTH} />
      <PlaceholderField
        name="body"
        label={t('savedReplies.body')}
        characterLimit={MAX_BODY_LENGTH}
        insertLabel={t('savedReplies.placeholderHint')}
        placeholders={PLACEHOLDERS.map(name => ({ name, label: t(`placeholders.${name}`) }))}
      />
    </FormDialog>
  );
}
