import { act, screen, userEvent } from '@testing-library/react-native';

import { buildCustomer } from '../../../testing/builders';
import { buildConversation, buildMessage } from '../../../testing/inboxBuilders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ConversationList } from './ConversationList';

const mina = buildConversation({ id: 'mina', unread: 1 });
const sua = buildConversation({
  id: 'sua',
  customerName: 'Yoon Sua',
  channel: 'naver',
  recentMessages: [buildMessage({ text: 'Is the matcha cake nut-free?' })],
});

const queryRow = name => screen.queryByRole('button', { name: new RegExp(`^${name}`) });
const enterSearchText = text =>
  userEvent.paste(screen.getByLabelText('Search name or message'), text);

test('asks a shop without channels to connect one', () => {
  renderWithProviders(<ConversationList />);

  expect(screen.getByText('Connect a channel in Settings to receive messages.')).toBeOnTheScreen();
});

test('fetches older conversations when none is recent', async () => {
  const page = { items: [{ conversation: sua, matchedText: null }], nextCursor: null };
  renderWithProviders(<ConversationList />, { responses: { 'GET /conversations': page } });

  expect(await screen.findByText('Yoon Sua')).toBeOnTheScreen();
});

test('inserts a conversation that arrives live', () => {
  const { receiveEvent } = renderWithProviders(<ConversationList />);

  act(() => receiveEvent('conversation:updated', mina));

  expect(queryRow('mina.bakes, Instagram, 1 unread, Is Saturday free')).toBeOnTheScreen();
});

test('shows the current name of a renamed customer', () => {
  const customer = buildCustomer({ id: mina.customerId, name: 'Lee Mina' });
  renderWithProviders(<ConversationList />, { conversations: [mina], customers: [customer] });

  expect(queryRow('Lee Mina')).toBeOnTheScreen();
});

test.each([
  ['Unread', 'mina.bakes', 'Yoon Sua'],
  ['Naver TalkTalk', 'Yoon Sua', 'mina.bakes'],
])('the %s filter keeps %s and hides %s', async (filter, shownName, hiddenName) => {
  renderWithProviders(<ConversationList />, { conversations: [mina, sua] });

  await userEvent.press(screen.getByRole('radio', { name: filter }));

  expect(queryRow(shownName)).toBeOnTheScreen();
  expect(queryRow(hiddenName)).toBeNull();
});

test('searches cached messages offline and says that the search is partial', async () => {
  renderWithProviders(<ConversationList />, { conversations: [mina, sua], isOnline: false });

  await enterSearchText('MATCHA');

  expect(queryRow('Yoon Sua')).toBeOnTheScreen();
  expect(queryRow('mina.bakes')).toBeNull();
  expect(screen.getByText(/Only recent messages/)).toBeOnTheScreen();
});

test('adds matches that only the server has', async () => {
  const match = { conversation: sua, matchedText: 'A two-tier cake last spring' };
  renderWithProviders(<ConversationList />, {
    responses: {
      'GET /conversations': ({ params }) => ({ items: params.q ? [match] : [], nextCursor: null }),
    },
  });

  await enterSearchText('two-tier');

  expect(await screen.findByText('A two-tier cake last spring')).toBeOnTheScreen();
});
