import { createTestDevice } from '../testing/createTestDevice';
import { changeReplyDraft, selectReplyDraft, signOut } from '.';

jest.useFakeTimers();

let device;

const getDraft = () => device.select(state => selectReplyDraft(state, 'chat'));

beforeEach(async () => {
  device = createTestDevice();
  await device.signIn();
  await device.dispatch(changeReplyDraft('chat', 'Let me check'));
});

test('a reply draft is restored at launch', async () => {
  await device.restart();

  expect(getDraft()).toBe('Let me check');
});

test('signing out erases a reply draft', async () => {
  await device.dispatch(signOut());

  await device.signIn();

  expect(getDraft()).toBe('');
});
