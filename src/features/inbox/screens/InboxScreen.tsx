import { useEffect, useState } from 'react';

import { SplitView } from '../../../navigation/SplitView';
import { useSelection } from '../../../navigation/useSelection';
import { ConversationList } from '../components/ConversationList';
import { ConversationPane } from '../components/ConversationPane';
import { InboxPlaceholder } from '../components/InboxPlaceholder';
import type { MessageSearch } from '../thread';

export function InboxScreen() {
  const { selectedId } = useSelection();
  const [search, setSearch] = useState<MessageSearch>();

  // A conversation that is reopened from an alert or an order starts at its latest message.
  useEffect(() => {
    setSearch(current => (current?.conversationId === selectedId ? current : undefined));
  }, [selectedId]);

  return (
    <SplitView
      list={<ConversationList onOpen={setSearch} />}
      renderDetail={id => (
        <ConversationPane
          conversationId={id}
          search={search?.conversationId === id ? search : undefined}
        />
      )}
      placeholder={<InboxPlaceholder />}
    />
  );
}
