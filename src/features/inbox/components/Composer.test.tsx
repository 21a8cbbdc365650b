import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildShop } from '../../../testing/builders';
import { createTestServices } from '../../../testing/createTestServices';
import { NO_RESPONSE } from '../../../testing/fakeServer';
import { buildConversation } from '../../../testing/inboxBuilders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ConversationPane } from './ConversationPane';

const REPLY_ROUTE = 'POST /conversations/chat/messages';

function renderComposer(values = {}, options = {}) {
  return renderWithProviders(<ConversationPane conversationId="chat" />, {
    conversations: [buildConversation(values), buildConversation({ id: 'other' })],
    ...options,
  });
}

const getInput = () => screen.getByLabelText('Reply on Instagram');
const getButton = name => screen.getByRole('button', { name });

async function insertSavedReply(title) {
  await userEvent.press(getButton('Saved replies'));
  await userEvent.press(await screen.findByText(title));
}

test('shows an offline reply as pending', async () => {
  renderComposer({}, { isOnline: false });

  await userEvent.paste(getInput(), 'Yes, it is');
  await userEvent.press(getButton('Send'));

  expect(screen.getByText('10:00 · Pending')).toBeOnTheScreen();
});

test('sends an offline reply on reconnect', async () => {
  const { server, setOnline } = renderComposer({}, { isOnline: false });
  await userEvent.paste(getInput(), ' Yes, it is ');
  await userEvent.press(getButton('Send'));

  act(() => setOnline(true));

  await waitFor(() => expect(server.listRequests(REPLY_ROUTE)).toHaveLength(1));
  const [{ body, idempotencyKey }] = server.listRequests(REPLY_ROUTE);
  expect(body).toEqual({ id: idempotencyKey, text: 'Yes, it is' });
});

test("blocks text past the channel's limit", async () => {
  renderComposer();

  await userEvent.paste(getInput(), '가'.repeat(335));

  expect(screen.getByText(/Too long for Instagram. Remove 2 characters/)).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
});

test('warns when the reply window is about to close', () => {
  renderComposer({ replyWindowEndsAt: '2027-01-11T11:30:00+09:00' });

  expect(screen.getByText('The reply window closes in 1 h 30 min.')).toBeOnTheScreen();
});

test('disables replies, but not orders, once the window has closed', () => {
  renderComposer({ replyWindowEndsAt: '2027-01-11T09:00:00+09:00' });

  expect(screen.getByText('Reply window closed on this channel.')).toBeOnTheScreen();
  expect(getInput()).toHaveProp('readOnly', true);
  expect(getButton('Send order form link')).toBeDisabled();
  expect(getButton('Create order from chat')).toBeEnabled();
});

test('keeps a separate draft for each conversation', async () => {
  const { rerender } = renderComposer();
  await userEvent.paste(getInput(), 'Let me check');

  rerender(<ConversationPane key="other" conversationId="other" />);
  expect(getInput()).toHaveDisplayValue('');

  rerender(<ConversationPane conversationId="chat" />);
  expect(getInput()).toHaveDisplayValue('Let me check');
});

test("sends the conversation's form link in the shop's language", async () => {
  const { server } = renderComposer({}, { shop: buildShop({ language: 'ko' }) });

  await userEvent.press(getButton('Send order form link'));

  expect(server.listRequests(REPLY_ROUTE)[0].body.text).toBe(
    '아래 주문서를 작성해 주세요.\nhttps://danji.test/s/butter-moon?chat=chat-token',
  );
});

describe('saved replies', () => {
  test('list a new reply once it is saved', async () => {
    const createReply = ({ body }) => ({ id: 'new', revision: 2, ...body });
    renderComposer({}, { responses: { 'POST /saved-replies': createReply } });
    await userEvent.press(getButton('Saved replies'));
    await userEvent.press(await screen.findByRole('button', { name: 'New saved reply' }));

    await userEvent.paste(await screen.findByLabelText('Title'), 'Greeting');
    await userEvent.paste(screen.getByLabelText('Message'), 'Hi ');
    await userEvent.press(getButton('Customer name'));
    await userEvent.press(getButton('Save'));

    expect(await screen.findByText('Hi [Customer name]')).toBeOnTheScreen();
  });

  test('fill in the next free pickup dates', async () => {
    const items = [
      { date: '2027-01-12', status: 'tooSoon' },
      { date: '2027-01-13', status: 'open' },
      { date: '2027-01-14', status: 'full' },
      { date: '2027-01-15', status: 'open' },
    ].map(day => ({ ...day, slots: [] }));
    renderComposer({}, { responses: { 'GET /pickup-days': { items } } });

    await insertSavedReply('Next free pickup dates');

    await waitFor(() =>
      expect(getInput().props.value).toBe(
        'These are our next free pickup dates:\n· Wed, Jan 13\n· Fri, Jan 15',
      ),
    );
  });

  test('insert nothing when the free dates cannot be fetched', async () => {
    renderComposer({}, { responses: { 'GET /pickup-days': NO_RESPONSE } });

    await insertSavedReply('Next free pickup dates');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  });

  test("leave a placeholder inside the customer's name as text", async () => {
    const savedReplies = [{ id: 'hello', revision: 1, title: 'Hello', body: 'Hi {customerName}' }];
    renderComposer({ customerName: '{formLink}' }, { savedReplies });

    await insertSavedReply('Hello');

    await waitFor(() => expect(getInput()).toHaveDisplayValue('Hi {formLink}'));
  });
});

test('offers the device settings when camera access is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const imagePicker = { pickImage: async () => ({ status: 'denied' }) };
  renderComposer({}, { services: createTestServices({ imagePicker }) });

  await userEvent.press(getButton('Attach a photo'));
  await userEvent.press(await screen.findByRole('button', { name: 'Take a photo' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
