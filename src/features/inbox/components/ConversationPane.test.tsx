import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { selectUnreadMessageCount } from '../../../store';
import { buildCustomer, buildOrder, buildShop } from '../../../testing/builders';
import { buildErrorResponse, NO_RESPONSE } from '../../../testing/fakeServer';
import { buildConversation, buildMessage, buildMessages } from '../../../testing/inboxBuilders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { ConversationPane } from './ConversationPane';

function renderThread(values = {}, options = {}) {
  return renderWithProviders(<ConversationPane conversationId="chat" />, {
    conversations: [buildConversation(values)],
    ...options,
  });
}

const scrollToOldest = () => fireEvent(screen.getByLabelText('Conversation'), 'endReached');

test('shows a cached thread offline', () => {
  renderThread({}, { isOnline: false });

  expect(screen.getByText('Is Saturday free?')).toBeOnTheScreen();
});

test('fetches a conversation that is not cached', async () => {
  const responses = { 'GET /conversations/chat': buildConversation() };
  renderThread({}, { conversations: [], responses });

  expect(await screen.findByText('Is Saturday free?')).toBeOnTheScreen();
});

test('clears the unread count immediately and sends the last seen sequence', async () => {
  const { store, server } = renderThread({ unread: 2, recentMessages: buildMessages(1, 2) });

  expect(selectUnreadMessageCount(store.getState())).toBe(0);
  await waitFor(() =>
    expect(server.listRequests('POST /conversations/chat/read')).toMatchObject([
      { body: { sequence: 2 } },
    ]),
  );
});

test('loads the page before the first cached message', async () => {
  const page = { items: buildMessages(1, 2), nextCursor: null };
  const { server } = renderThread(
    { recentMessages: buildMessages(3, 4) },
    { responses: { 'GET /conversations/chat/messages': page } },
  );

  scrollToOldest();

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  expect(server.listRequests('GET /conversations/chat/messages')[0].params).toEqual({ cursor: 3 });
});

test('offers a retry when older messages fail to load', async () => {
  const responses = { 'GET /conversations/chat/messages': NO_RESPONSE };
  renderThread({ recentMessages: buildMessages(3, 4) }, { responses });

  scrollToOldest();

  expect(await screen.findByText("Couldn't load earlier messages.")).toBeOnTheScreen();
});

describe('opened from a search result', () => {
  function renderSearch(query, response) {
    const search = { conversationId: 'chat', query };
    return renderWithProviders(<ConversationPane conversationId="chat" search={search} />, {
      conversations: [buildConversation({ recentMessages: buildMessages(7, 8) })],
      responses: { 'GET /conversations/chat/messages': response },
    });
  }

  test('loads older pages up to the matching message and no further', async () => {
    const { server } = renderSearch('message 3', ({ params }) => ({
      items: buildMessages(params.cursor - 2, params.cursor - 1),
      nextCursor: params.cursor - 2,
    }));

    await screen.findByText('Message 4');

    const requests = server.listRequests('GET /conversations/chat/messages');
    expect(requests.map(request => request.params.cursor)).toEqual([7, 5]);
  });

  test('offers a retry when the page with the match fails to load', async () => {
    renderSearch('message 3', NO_RESPONSE);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

test('keeps a message that newer ones push out of the cache', () => {
  const { receiveEvent } = renderThread({ recentMessages: buildMessages(1, 2) });

  const conversation = buildConversation({ revision: 2, recentMessages: buildMessages(2, 3) });
  act(() => receiveEvent('conversation:updated', conversation));

  expect(screen.getAllByText(/^Message \d$/)).toHaveLength(3);
});

test('makes a link of an address but not of the particle after it', () => {
  renderThread({ recentMessages: [buildMessage({ text: 'https://pin.test/a1처럼 해 주세요' })] });

  expect(screen.getByRole('link')).toHaveTextContent('https://pin.test/a1');
});

test('shows the order form link without its chat token', () => {
  const text = `Here is our order form:\n${buildShop().formUrl}?chat=chat-token`;
  renderThread({ recentMessages: [buildMessage({ direction: 'out', text })] });

  expect(screen.getByRole('link', { name: /^Order form link/ })).toBeOnTheScreen();
  expect(screen.queryByText(/chat-token/)).toBeNull();
});

describe('a failed reply', () => {
  const buildFailedReply = failureReason =>
    buildMessage({ id: 'reply', direction: 'out', deliveryStatus: 'failed', failureReason });

  test('is pending again after a retry', async () => {
    const reply = buildMessage({ id: 'reply', direction: 'out', deliveryStatus: 'pending' });
    const retried = buildConversation({ revision: 2, recentMessages: [reply] });
    renderThread(
      { recentMessages: [buildFailedReply('providerUnavailable')] },
      { responses: { 'POST /messages/reply/retry': retried } },
    );

    await pressButton('Try again');

    expect(await screen.findByText('09:47 · Pending')).toBeOnTheScreen();
  });

  test('asks before a retry when it may have arrived', async () => {
    const { server } = renderThread({ recentMessages: [buildFailedReply('deliveryUnknown')] });

    await pressButton('Try again');

    expect(await screen.findByText('Send it again?')).toBeOnTheScreen();
    expect(server.listRequests('POST /messages/reply/retry')).toEqual([]);
  });

  test('keeps its text when the server refuses it', async () => {
    const refusal = buildErrorResponse(422, 'invalid_fields');
    renderThread({}, { responses: { 'POST /conversations/chat/messages': refusal } });

    await userEvent.paste(screen.getByLabelText('Reply on Instagram'), 'Yes, it is');
    await pressButton('Send');

    expect(await screen.findByText('Not sent. The message was refused.')).toBeOnTheScreen();
    expect(screen.getByText('Yes, it is')).toBeOnTheScreen();
  });
});

test("pins the customer's open orders only", () => {
  const orders = [
    buildOrder({ number: 128, customerId: 'mina', status: 'confirmed' }),
    buildOrder({ number: 90, customerId: 'mina', status: 'pickedUp' }),
    buildOrder({ number: 129 }),
  ];
  renderThread({ customerId: 'mina' }, { orders });

  expect(screen.getAllByText(/^#\d+$/).map(text => text.props.children.join(''))).toEqual(['#128']);
});

test('merges into the suggested customer after a confirmation', async () => {
  const customer = buildCustomer({ id: 'seoyeon' });
  const { server } = renderThread(
    { customerId: 'mina', mentionedPhone: customer.phone },
    {
      responses: {
        'GET /conversations/chat/merge-suggestion': { suggestion: { customer, reason: 'phone' } },
      },
    },
  );

  await pressButton('Merge');
  await pressButton('Yes, merge');

  await waitFor(() =>
    expect(server.listRequests('POST /customers/seoyeon/merge')).toMatchObject([
      { body: { sourceCustomerId: 'mina' } },
    ]),
  );
});
