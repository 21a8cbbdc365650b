import notifee, { EventType } from 'react-native-notify-kit';

import { createMemoryStorage } from '../../testing/createMemoryStorage';
import { createPush } from './push';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

test('keeps one token for the installation', async () => {
  const storage = createMemoryStorage();

  const firstToken = await createPush(storage).registerToken();

  expect(await createPush(storage).registerToken()).toBe(firstToken);
});

test('reports a tap that precedes the subscription once', async () => {
  const push = createPush(createMemoryStorage());
  const data = { kind: 'newOrder', targetId: 'order' };
  const listener = jest.fn();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({ type: EventType.PRESS, detail: { notification: { data } } });

  push.subscribeToPress(listener)();
  push.subscribeToPress(listener);

  expect(listener.mock.calls).toEqual([[data]]);
});
