import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import * as navigation from '../../navigation/openSection';
import { createTestPush } from '../../testing/createTestPush';
import { createTestServices } from '../../testing/createTestServices';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { AlertSettingsPane } from './components/AlertSettingsPane';
import { useOwnerAlerts } from './hooks/useOwnerAlerts';

const ACKNOWLEDGE = 'DELETE /owner-alerts/alert';
const BASE_ALERT = {
  id: 'alert',
  subject: 'Kim Seoyeon',
  detail: '',
  orderId: null,
  conversationId: null,
};
const NEW_ORDER = { ...BASE_ALERT, kind: 'newOrder', orderId: 'order' };
const NEW_MESSAGE = { ...BASE_ALERT, kind: 'newMessage', detail: 'Hello', conversationId: 'chat' };
const CHANNEL_EXPIRED = { ...BASE_ALERT, kind: 'channelExpired', subject: 'naver' };

function AlertHost() {
  useOwnerAlerts();
  return null;
}

async function receiveAlert(alert, { isPermitted = true, appState = 'active', params = {} } = {}) {
  AppState.currentState = appState;
  const push = createTestPush({ isPermitted });
  const { server, receiveEvent } = renderWithProviders(<AlertHost />, {
    services: createTestServices({ push }),
    params,
  });
  await act(async () => receiveEvent('owner:alert', alert));
  return { push, server };
}

describe('alerts', () => {
  test('registers the push token', async () => {
    const { server } = renderWithProviders(<AlertHost />);

    await waitFor(() =>
      expect(server.listRequests('PUT /push-token')[0].body).toEqual({ token: 'test-token' }),
    );
  });

  test('removes delivered notifications when the signed-in screens close', () => {
    const { services, unmount } = renderWithProviders(<AlertHost />);

    unmount();

    expect(services.push.clearNotifications).toHaveBeenCalled();
  });

  test('delivers an alert as a notification, without a toast, and acknowledges it', async () => {
    const { push, server } = await receiveAlert(NEW_MESSAGE);

    expect(push.deliver).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Kim Seoyeon', body: 'Hello', showsBanner: true }),
    );
    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
    expect(server.listRequests(ACKNOWLEDGE)).toHaveLength(1);
  });

  test.each([
    ['active', false],
    ['background', true],
  ])('a new order while the app is %s has showsBanner %s', async (appState, showsBanner) => {
    const { push } = await receiveAlert(NEW_ORDER, { appState });

    expect(push.deliver).toHaveBeenCalledWith(expect.objectContaining({ showsBanner }));
  });

  test('shows a toast when permission is denied', async () => {
    const { push } = await receiveAlert(CHANNEL_EXPIRED, { isPermitted: false });

    expect(await screen.findByText('Naver TalkTalk connection expired')).toBeOnTheScreen();
    expect(push.deliver).not.toHaveBeenCalled();
  });

  test('adds no toast to that of a new order when permission is denied', async () => {
    await receiveAlert(NEW_ORDER, { isPermitted: false });

    expect(screen.queryByText(/Kim Seoyeon/)).not.toBeOnTheScreen();
  });

  test('does not acknowledge an alert that it could not show', async () => {
    const { server } = await receiveAlert(NEW_ORDER, {
      isPermitted: false,
      appState: 'background',
    });

    expect(server.listRequests(ACKNOWLEDGE)).toEqual([]);
  });

  test('stays silent for the conversation that is open', async () => {
    const { push, server } = await receiveAlert(NEW_MESSAGE, { params: { selectedId: 'chat' } });

    expect(push.deliver).not.toHaveBeenCalled();
    expect(server.listRequests(ACKNOWLEDGE)).toHaveLength(1);
  });

  test.each([
    [NEW_ORDER, 'Orders', 'order'],
    [NEW_MESSAGE, 'Inbox', 'chat'],
    [CHANNEL_EXPIRED, 'Settings', 'naver'],
  ])('a tap on $kind opens its record', async (alert, section, selectedId) => {
    const { push } = await receiveAlert(alert);
    const dispatch = jest.spyOn(navigation.navigationRef.current, 'dispatch').mockReturnValue();

    await act(async () => push.press(push.deliver.mock.calls[0][0].data));

    expect(dispatch.mock.calls[0][0].payload.params).toMatchObject({
      screen: section,
      params: { selectedId },
    });
  });
});

describe('staff notification settings', () => {
  const settings = { newOrder: true, newMessage: true, channelExpired: true, sendFailed: true };
  const responses = { 'GET /alert-settings': settings };

  test('turns one kind off', async () => {
    const { server } = renderWithProviders(<AlertSettingsPane />, { responses });

    await userEvent.press(await screen.findByRole('switch', { name: 'New message' }));

    expect(screen.getByRole('switch', { name: 'New message' })).not.toBeChecked();
    expect(server.listRequests('PATCH /alert-settings')[0].body).toEqual({ newMessage: false });
  });

  test('leads to the device settings when permission is denied', async () => {
    const push = createTestPush({ isPermitted: false });
    renderWithProviders(<AlertSettingsPane />, { services: createTestServices({ push }) });

    await userEvent.press(await screen.findByRole('button', { name: 'Open device settings' }));

    expect(push.openSettings).toHaveBeenCalled();
  });
});
