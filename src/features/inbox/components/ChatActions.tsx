import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Conversation } from '../../../api/generated';
import { Pill } from '../../../components/Pill';
import { queueCommand, useAppDispatch, useShop } from '../../../store';
import { spacing } from '../../../theme';
import { useOpenOrderEditor } from '../hooks/useOpenOrderEditor';
import { getFormLink } from '../savedReplyText';
import { listStoredPhotos, type ThreadMessage } from '../thread';
import { ChatPhotoPicker } from './ChatPhotoPicker';
import { SavedRepliesSheet } from './SavedRepliesSheet';

interface ChatActionsProps {
  conversation: Conversation;
  messages: ThreadMessage[];
  canReply: boolean;
  onInsertText(text: string): void;
}

export function ChatActions({ conversation, messages, canReply, onInsertText }: ChatActionsProps) {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const shop = useShop();
  const openOrderEditor = useOpenOrderEditor(conversation);
  const [openSheet, setOpenSheet] = useState<'photos' | 'savedReplies'>();
  const closeSheet = () => setOpenSheet(undefined);

  const photos = listStoredPhotos(messages);
  const formLinkText = t('customerText.formLink', {
    lng: shop.language,
    link: getFormLink(shop, conversation),
  });
  const isSendingFormLink = messages.some(
    message => message.deliveryStatus === 'pending' && message.text === formLinkText,
  );

  const sendFormLink = () =>
    dispatch(
      queueCommand({ type: 'createReply', conversationId: conversation.id, text: formLinkText }),
    );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.actions}
      >
        <Pill
          isTinted
          icon="link"
          label={t('actions.sendFormLink')}
          disabled={!canReply || isSendingFormLink}
          onPress={sendFormLink}
        />
        <Pill
          isTinted
          icon="receipt-outline"
          label={t('actions.createOrder')}
          onPress={() => (photos.length > 0 ? setOpenSheet('photos') : openOrderEditor())}
        />
        <Pill
          isTinted
          icon="flash-outline"
          label={t('savedReplies.title')}
          disabled={!canReply}
          onPress={() => setOpenSheet('savedReplies')}
        />
      </ScrollView>
      <ChatPhotoPicker
        isVisible={openSheet === 'photos'}
        photos={photos}
        onContinue={selectedPhotos => openOrderEditor({ photos: selectedPhotos })}
        onClose={closeSheet}
      />
      <SavedRepliesSheet
        isVisible={openSheet === 'savedReplies'}
        conversation={conversation}
        onInsert={onInsertText}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
