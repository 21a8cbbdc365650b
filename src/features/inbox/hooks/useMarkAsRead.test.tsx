import { waitFor } from '@testing-library/react-native';

import { selectOutboxEntries } from '../../../store';
import { buildErrorResponse } from '../../../testing/fakeServer';
import { buildConversation } from '../../../testing/inboxBuilders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ConversationPane } from '../components/ConversationPane';

test('a refused read marker is not queued again', async () => {
  const refusals = [buildErrorResponse(404, 'not_found')];

  const { store } = renderWithProviders(<ConversationPane conversationId="chat" />, {
    conversations: [buildConversation({ unread: 1 })],
    responses: { 'POST /conversations/chat/read': () => refusals.pop() ?? new Promise(() => {}) },
  });

  await waitFor(() => expect(selectOutboxEntries(store.getState())[0].state).toBe('refused'));
  expect(selectOutboxEntries(store.getState())).toHaveLength(1);
});
