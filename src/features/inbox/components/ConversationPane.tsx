import { StyleSheet } from 'react-native';

import { useGetConversationQuery, type Conversation } from '../../../api/generated';
import { ErrorState } from '../../../components/ErrorState';
import { PaneHeader } from '../../../components/PaneHeader';
import { Skeleton } from '../../../components/Skeleton';
import { Column } from '../../../components/Stack';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useLayout } from '../../../hooks/useLayout';
import { selectConversationById, useAppSelector, useShop } from '../../../store';
import { palette } from '../../../theme';
import { ReconnectBanner } from '../../channels/components/ReconnectBanner';
import { DraftCard } from '../../orderDrafts/components/DraftCard';
import { OfflineBanner } from '../../sync/components/OfflineBanner';
import { useChatOrders } from '../hooks/useChatOrders';
import { useMarkAsRead } from '../hooks/useMarkAsRead';
import { useThreadMessages } from '../hooks/useThreadMessages';
import { getFormLink } from '../savedReplyText';
import type { MessageSearch } from '../thread';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MergeSuggestion } from './MergeSuggestion';
import { MessageList } from './MessageList';
import { OpenOrders } from './OpenOrders';

interface ConversationPaneProps {
  conversationId: string;
  search?: MessageSearch;
}

export function ConversationPane({ conversationId, search }: ConversationPaneProps) {
  const conversation = useAppSelector(state => selectConversationById(state, conversationId));
  const { error, refetch } = useGetConversationQuery(
    { conversationId },
    { skip: conversation !== undefined },
  );

  if (conversation) {
    return <ConversationThread conversation={conversation} search={search} />;
  }
  return (
    <>
      <PaneHeader title="" isHiddenInSplit />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </>
  );
}

interface ConversationThreadProps {
  conversation: Conversation;
  search?: MessageSearch;
}

function ConversationThread({ conversation, search }: ConversationThreadProps) {
  const { isSplit } = useLayout();
  const shop = useShop();
  // The keyboard leaves too little height for the pinned rows.
  const isKeyboardVisible = useIsKeyboardVisible();
  const thread = useThreadMessages(conversation, search?.query);
  const { linkedOrders, openOrders } = useChatOrders(conversation);
  useMarkAsRead(conversation);

  return (
    <Column fill style={styles.pane}>
      <ConversationHeader conversation={conversation} />
      {!isSplit && <OfflineBanner />}
      <ReconnectBanner channel={conversation.channel} />
      <Column style={isKeyboardVisible && styles.hidden}>
        <OpenOrders orders={openOrders} />
        <MergeSuggestion conversation={conversation} linkedOrders={linkedOrders} />
      </Column>
      <MessageList
        thread={thread}
        orders={linkedOrders}
        formLink={getFormLink(shop, conversation)}
        search={search}
        footer={
          <DraftCard
            conversation={conversation}
            messages={thread.messages}
            orders={[...linkedOrders, ...openOrders]}
          />
        }
      />
      <Composer conversation={conversation} messages={thread.messages} />
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: { backgroundColor: palette.page },
  hidden: { display: 'none' },
});
