import { screen, userEvent } from '@testing-library/react-native';

import { buildConversation } from '../../../testing/inboxBuilders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { InboxScreen } from './InboxScreen';

test('offers the unread conversation that has waited longest', async () => {
  const conversations = [
    buildConversation({ id: 'new', unread: 1, lastMessageAt: '2027-01-11T09:00:00+09:00' }),
    buildConversation({
      id: 'old',
      unread: 1,
      lastMessageAt: '2027-01-11T08:00:00+09:00',
      customerName: 'Yoon Sua',
    }),
    buildConversation({ id: 'read', lastMessageAt: '2027-01-11T07:00:00+09:00' }),
  ];
  renderWithProviders(<InboxScreen />, { conversations });

  await userEvent.press(screen.getByRole('button', { name: 'Open oldest unread' }));

  expect(await screen.findByRole('heading', { name: 'Yoon Sua' })).toBeOnTheScreen();
});

test('does not call a channel disconnected before the first sync has finished', () => {
  renderWithProviders(<InboxScreen />, { hasMore: true });

  expect(screen.queryByText('Not connected')).toBeNull();
});
