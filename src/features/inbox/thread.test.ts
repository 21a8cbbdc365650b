import { buildOrder } from '../../testing/builders';
import { buildMessage, buildMessages } from '../../testing/inboxBuilders';
import { buildThreadItems, listStoredPhotos, listThreadMessages, mergeMessages } from './thread';

const listSequences = messages => messages.map(message => message.sequence);

test('merges an older page with the recent messages', () => {
  expect(listSequences(mergeMessages(buildMessages(3, 4), buildMessages(1, 3)))).toEqual([
    1, 2, 3, 4,
  ]);
});

test('prefers the newer copy of a message', () => {
  const [message] = mergeMessages([buildMessage()], [buildMessage({ isDeleted: true })]);

  expect(message.isDeleted).toBe(true);
});

test('drops the messages below a gap', () => {
  expect(listSequences(mergeMessages(buildMessages(1, 2), buildMessages(5, 6)))).toEqual([5, 6]);
});

test('orders a delayed message by the time it was written', () => {
  const messages = [
    buildMessage({ sequence: 1, sentAt: '2027-01-11T09:50:00+09:00' }),
    buildMessage({ sequence: 2, sentAt: '2027-01-11T09:40:00+09:00' }),
  ];

  expect(listSequences(listThreadMessages(messages, []))).toEqual([2, 1]);
});

test('shows a reply once when its event arrives before its response', () => {
  const message = buildMessage({ direction: 'out' });
  const entry = { id: message.id, command: { text: message.text } };

  expect(listThreadMessages([message], [entry])).toEqual([message]);
});

test('hides a discarded reply', () => {
  const message = buildMessage({ isDeleted: true, deliveryStatus: 'failed' });

  expect(listThreadMessages([message], [])).toEqual([]);
});

test('starts a new day at midnight in Seoul', () => {
  const messages = [
    buildMessage({ sentAt: '2027-01-10T14:59:00Z' }),
    buildMessage({ sentAt: '2027-01-10T15:00:00Z' }),
  ];

  const days = buildThreadItems(messages, []).filter(item => item.type === 'day');

  expect(days.map(day => day.date)).toEqual(['2027-01-10', '2027-01-11']);
});

test('puts an order between the messages around its creation', () => {
  const messages = [
    buildMessage({ sentAt: '2027-01-11T09:00:00+09:00' }),
    buildMessage({ sentAt: '2027-01-11T09:10:00+09:00' }),
  ];
  const order = buildOrder({ createdAt: '2027-01-11T09:05:00+09:00' });

  const types = buildThreadItems(messages, [order]).map(item => item.type);

  expect(types).toEqual(['day', 'message', 'order', 'message']);
});

test('groups messages from one side in one minute', () => {
  const messages = [buildMessage(), buildMessage(), buildMessage({ direction: 'out' })];

  const items = buildThreadItems(messages, []).filter(item => item.type === 'message');

  expect(items.map(item => item.isLastOfGroup)).toEqual([false, true, true]);
});

test('offers only stored photos to an order', () => {
  const stored = buildMessage({ mediaId: 'media', imageUrl: '/a.jpg', thumbnailUrl: '/b.jpg' });
  const linked = buildMessage({
    imageUrl: 'https://cdn.test/1',
    thumbnailUrl: 'https://cdn.test/1',
  });

  expect(listStoredPhotos([stored, linked]).map(photo => photo.id)).toEqual(['media']);
});
