import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { ChannelConnection } from '../../../api/generated';
import { buildChannelConnection } from '../../../testing/channelBuilders';
import { buildErrorResponse, NO_RESPONSE } from '../../../testing/fakeServer';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { CHANNELS, type Channel } from '../connectionState';
import { ChannelPane } from './ChannelPane';

const WEBHOOK_URL = 'https://danji.example/webhooks/naver-id/secret';
const WEBHOOK_ROUTE = 'GET /channel-connections/naver-id/webhook';
const CONFIRM_ROUTE = 'POST /channels/instagram/authorizations/confirm';
const naverConnection = buildChannelConnection({ id: 'naver-id', channel: 'naver' });

function renderPane(channel: Channel, responses = {}, connection?: ChannelConnection) {
  return renderWithProviders(<ChannelPane channel={channel} />, {
    channelConnections: connection ? [connection] : [],
    responses: {
      'GET /channels': { configuredChannels: CHANNELS },
      [WEBHOOK_ROUTE]: { url: WEBHOOK_URL },
      ...responses,
    },
  });
}

async function submitKey(key: string) {
  await userEvent.paste(await screen.findByLabelText('Authorization key'), key);
  await pressButton('Connect');
}

test('says that a channel is not configured instead of offering to connect it', async () => {
  renderPane('kakao', { 'GET /channels': { configuredChannels: ['naver'] } });

  expect(await screen.findByText('Not available yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
});

test('shows the guide after a failed load is retried', async () => {
  const { server } = renderPane('naver', { 'GET /channels': NO_RESPONSE });
  await screen.findByText("Couldn't load this");
  server.respond('GET /channels', { configuredChannels: CHANNELS });

  await pressButton('Try again');

  expect(await screen.findByText('How to connect')).toBeOnTheScreen();
});

test('asks to register the webhook address after a pasted key is accepted', async () => {
  const { server } = renderPane('naver', {
    'POST /channel-connections': { ...naverConnection, lastEventAt: null },
  });

  await submitKey(' ct_key\n');

  expect(await screen.findByText(WEBHOOK_URL)).toBeOnTheScreen();
  expect(screen.getByText('Finish setup')).toBeOnTheScreen();
  const [request] = server.listRequests('POST /channel-connections');
  expect(request.body).toEqual({ channel: 'naver', key: 'ct_key' });
});

test.each([
  [buildErrorResponse(409, 'channel_credential_rejected'), /key wasn't accepted/],
  [buildErrorResponse(409, 'channel_account_taken'), /Another shop uses this/],
  [buildErrorResponse(424, 'channel_unavailable'), /isn't responding/],
  [NO_RESPONSE, /Can't reach the server/],
])('keeps the key and explains a failure %#', async (response, expectedMessage) => {
  renderPane('naver', { 'POST /channel-connections': response });

  await submitKey('ct_key');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Authorization key')).toHaveDisplayValue('ct_key');
});

test("opens Instagram's consent page in the browser", async () => {
  const authorizationUrl = 'https://meta.example/dialog/oauth';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderPane('instagram', { 'POST /channels/instagram/authorizations': { authorizationUrl } });

  await pressButton('Continue with Instagram');

  expect(await screen.findByLabelText('Code from the browser')).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith(authorizationUrl);
});

async function submitInstagramCode(code: string, response: unknown) {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { server } = renderPane('instagram', {
    'POST /channels/instagram/authorizations': { authorizationUrl: 'https://meta.example' },
    [CONFIRM_ROUTE]: response,
  });
  await pressButton('Continue with Instagram');
  await userEvent.paste(await screen.findByLabelText('Code from the browser'), code);
  await pressButton('Connect');
  return server;
}

test('connects Instagram with the code from the browser', async () => {
  const connection = buildChannelConnection({ accountName: 'butter.moon' });

  const server = await submitInstagramCode('012 345', connection);

  expect(await screen.findByText('@butter.moon')).toBeOnTheScreen();
  expect(server.listRequests(CONFIRM_ROUTE)[0].body).toEqual({ confirmationCode: '012345' });
});

test.each([
  ['channel_credential_rejected', /allow every permission/],
  ['channel_account_selection', /select only your shop's professional account/],
])('explains the Instagram refusal %s', async (code, expectedMessage) => {
  await submitInstagramCode('012345', buildErrorResponse(409, code));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows the account when channel:status reports the connection', async () => {
  const { receiveEvent } = renderPane('instagram');
  await screen.findByText('How to connect');

  act(() => {
    receiveEvent('channel:status', buildChannelConnection({ accountName: 'butter.moon' }));
  });

  expect(screen.getByText('@butter.moon')).toBeOnTheScreen();
  expect(screen.queryByText('How to connect')).toBeNull();
});

test('shows the last event time and how to resume webhooks', async () => {
  renderPane('naver', {}, naverConnection);

  expect(await screen.findByText(WEBHOOK_URL)).toBeOnTheScreen();
  expect(screen.getByText('Mon, Jan 11 · 09:52')).toBeOnTheScreen();
  expect(screen.getByText(/Save this address again/)).toBeOnTheScreen();
});

test('copies the webhook address', async () => {
  const { services } = renderPane('naver', {}, naverConnection);
  await screen.findByText(WEBHOOK_URL);

  await pressButton('Copy address');

  expect(await services.clipboard.getText()).toBe(WEBHOOK_URL);
});

test('shows the new webhook address after another device replaces it', async () => {
  const { server, receiveEvent } = renderPane('naver', {}, naverConnection);
  await screen.findByText(WEBHOOK_URL);
  server.respond(WEBHOOK_ROUTE, { url: `${WEBHOOK_URL}-2` });

  act(() => {
    receiveEvent('channel:status', { ...naverConnection, revision: 2, lastEventAt: null });
  });

  expect(await screen.findByText(`${WEBHOOK_URL}-2`)).toBeOnTheScreen();
});

test('disconnects only after confirmation', async () => {
  const route = 'POST /channel-connections/naver-id/disconnect';
  const response = { ...naverConnection, revision: 2, status: 'disconnected' };
  const { server } = renderPane('naver', { [route]: response }, naverConnection);

  await pressButton('Disconnect Naver TalkTalk');
  expect(server.listRequests(route)).toHaveLength(0);
  await pressButton('Disconnect');

  await waitFor(() => expect(screen.getByText('Not connected')).toBeOnTheScreen());
});
