import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { SplitView } from '../../../navigation/SplitView';
import {
  restoreReplyDrafts,
  selectConversations,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { ConversationList } from '../components/ConversationList';
import { ConversationPane } from '../components/ConversationPane';

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const hasConversations = useAppSelector(state => selectConversations(state).length > 0);

  useEffect(() => {
    dispatch(restoreReplyDrafts());
  }, [dispatch]);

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
