import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Conversation } from '../../../api/generated';
import { Pill } from '../../../components/Pill';
import { useLayout } from '../../../hooks/useLayout';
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
  const { hasSidebar } = useLayout();
  const shop = useShop();
  const openOrderEditor = useOpenOrderEditor(conversation);
  const [activeSheet, setActiveSheet] = useState<'photos' | 'savedReplies'>();
  const closeSheet = () => setActiveSheet(undefined);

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

  // Three labels do not fit a narrow pane, so this one shrinks to its icon and comes first.
  const savedRepliesPill = (
    <Pill
      isTinted
      icon="flash-outline"
      label={t('savedReplies.title')}
      content={hasSidebar ? undefined : false}
      disabled={!canReply}
      onPress={() => setActiveSheet('savedReplies')}
    />
  );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.actions}
      >
        {!hasSidebar && savedRepliesPill}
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
          onPress={() => (photos.length > 0 ? setActiveSheet('photos') : openOrderEditor())}
        />
        {hasSidebar && savedRepliesPill}
      </ScrollView>
      <ChatPhotoPicker
        isVisible={activeSheet === 'photos'}
        photos={photos}
        onContinue={selectedPhotos => openOrderEditor({ photos: selectedPhotos })}
        onClose={closeSheet}
      />
      <SavedRepliesSheet
        isVisible={activeSheet === 'savedReplies'}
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
