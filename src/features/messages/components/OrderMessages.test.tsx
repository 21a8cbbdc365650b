import { act, screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/openSection';
import { changeReplyDraft, selectReplyDraft } from '../../../store';
import { buildOrder, buildShop } from '../../../testing/builders';
import { NO_RESPONSE } from '../../../testing/fakeServer';
import { buildConversation } from '../../../testing/inboxBuilders';
import { buildNotificationLog } from '../../../testing/messageBuilders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { OrderMessages } from './OrderMessages';

const LIST_LOGS = 'GET /notification-logs';
const SENT_REMINDER = buildNotificationLog({ trigger: 'pickupReminder' });
const MOVED_ORDER = buildOrder({ status: 'confirmed', pickupAt: '2027-01-17T11:00:00+09:00' });

const buildPage = log => ({ items: [log], nextCursor: null });

function renderMessages(order, log, options = {}) {
  return renderWithProviders(<OrderMessages order={order} />, {
    shop: buildShop({ language: 'ko' }),
    responses: { [LIST_LOGS]: buildPage(log), 'GET /notification-templates': { items: [] } },
    ...options,
  });
}

test('shows a scheduled message as sent once the server reports it', async () => {
  const order = buildOrder({ pickupAt: SENT_REMINDER.pickupAt });
  const scheduled = { ...SENT_REMINDER, status: 'queued', isScheduled: true, sentAt: null };
  const { server, receiveEvent } = renderMessages(order, scheduled);
  await screen.findByText('Pickup reminder · Scheduled');

  server.respond(LIST_LOGS, buildPage(SENT_REMINDER));
  await act(async () => receiveEvent('notification:changed', { orderId: order.id }));

  expect(await screen.findByText('Pickup reminder · Sent')).toBeOnTheScreen();
  expect(screen.queryByText(/old pickup time/)).not.toBeOnTheScreen();
});

test("adds the new pickup time to the chat's draft in the shop's language", async () => {
  const conversation = buildConversation({ customerId: MOVED_ORDER.customerId });
  const { store } = renderMessages(MOVED_ORDER, SENT_REMINDER, { conversations: [conversation] });
  await act(async () => store.dispatch(changeReplyDraft(conversation.id, '안녕하세요')));
  const navigate = jest.spyOn(navigationRef.current, 'dispatch').mockReturnValue();

  await userEvent.press(await screen.findByRole('button', { name: 'Tell in chat' }));

  expect(selectReplyDraft(store.getState(), conversation.id)).toMatch(
    /^안녕하세요\n.*픽업 시간 변경.*1월 17일 \(일\) · 11:00$/,
  );
  expect(navigate.mock.calls[0][0].payload.params.params.selectedId).toBe(conversation.id);
});

test('shares the new pickup time when the customer has no chat', async () => {
  const { services } = renderMessages(MOVED_ORDER, SENT_REMINDER);

  await userEvent.press(await screen.findByRole('button', { name: 'Tell customer' }));

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('11:00'));
});

test('says that messages cannot be loaded without a connection', async () => {
  renderMessages(MOVED_ORDER, SENT_REMINDER, { responses: { [LIST_LOGS]: NO_RESPONSE } });

  expect(await screen.findByText("Messages can't be loaded right now.")).toBeOnTheScreen();
});
