import { SplitView } from '../../../navigation/SplitView';
import { ConversationList } from '../components/ConversationList';
import { ConversationPane } from '../components/ConversationPane';
import { InboxPlaceholder } from '../components/InboxPlaceholder';

export function InboxScreen() {
  return (
    <SplitView
      list={<ConversationList />}
      renderDetail={id => <ConversationPane conversationId={id} />}
      placeholder={<InboxPlaceholder />}
    />
  );
}
