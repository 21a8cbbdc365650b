import { useTranslation } from 'react-i18next';

import { useDiscardReplyMutation, useRetryReplyMutation } from '../../../api/generated';
import { useActionMenu } from '../../../components/dialog/useActionMenu';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { showErrorToast } from '../../../components/Toast';
import { useCopyText } from '../../../hooks/useCopyText';
import { entryDismissed, queueCommand, useAppDispatch } from '../../../store';
import type { ThreadMessage } from '../thread';

/** Returns the actions on a reply that failed on the server or was refused by it. */
export function useFailedReplyActions({
  id: messageId,
  entry,
  text,
  failureReason,
}: ThreadMessage) {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showActionMenu = useActionMenu();
  const copyText = useCopyText();
  const [retryReply, { isLoading: isRetrying }] = useRetryReplyMutation();
  const [discardReply] = useDiscardReplyMutation();

  const confirmResend = () =>
    confirm({
      title: t('resend.title'),
      message: t('resend.message'),
      confirmLabel: t('resend.confirm'),
    });

  const resendMessage = async () => {
    if (entry) {
      dispatch(queueCommand(entry.command));
      dispatch(entryDismissed(entry.id));
    } else if (failureReason !== 'deliveryUnknown' || (await confirmResend())) {
      await retryReply({ messageId }).unwrap().catch(showErrorToast);
    }
  };

  const discardMessage = () =>
    entry
      ? dispatch(entryDismissed(entry.id))
      : discardReply({ messageId }).unwrap().catch(showErrorToast);

  const showMenu = () =>
    showActionMenu({
      title: t('message.failed'),
      actions: [
        text !== '' && {
          label: t('message.copy'),
          icon: 'copy-outline',
          onPress: () => copyText(text),
        },
        {
          label: t('message.discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: discardMessage,
        },
      ],
    });

  return { resendMessage, isRetrying, showMenu };
}
