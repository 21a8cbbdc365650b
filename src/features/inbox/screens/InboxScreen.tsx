import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { SplitView } from '../../../navigation/SplitView';
import { selectConversations, useAppSelector } from '../../../store';
import { ConversationList } from '../components/ConversationList';
import { ConversationPane } from '../components/ConversationPane';

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const hasConversations = useAppSelector(state => selectConversations(state).length > 0);

  return (
    <SplitView
      list={<ConversationList />}
      renderDetail={id => <ConversationPane conversationId={id} />}
      placeholder={
        hasConversations && (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            tone="neutral"
            title={t('list.nothingSelected')}
          />
        )
      }
    />
  );
}
