import { screen } from '@testing-library/react-native';

import type { ChannelConnection } from '../../../api/generated';
import { buildChannelConnection } from '../../../testing/channelBuilders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import type { Channel } from '../connectionState';
import { ReconnectBanner } from './ReconnectBanner';

const INSTAGRAM_MESSAGE = "Instagram is disconnected. New messages can't arrive.";
const LAST_MONTH = '2026-12-11T10:00:00+09:00';

function renderBanner(values: Partial<ChannelConnection>, openChannel?: Channel) {
  renderWithProviders(<ReconnectBanner channel={openChannel} />, {
    channelConnections: [buildChannelConnection(values)],
  });
}

test('shows nothing while every channel is connected', () => {
  renderBanner({ status: 'connected' });

  expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
});

test('offers to reconnect an expired channel', () => {
  renderBanner({ status: 'expired' });

  expect(screen.getByText(INSTAGRAM_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('says that an expired key stops replies, not messages', () => {
  renderBanner({ channel: 'naver', status: 'expired' });

  expect(screen.getByText(/Replies can't be sent/)).toBeOnTheScreen();
});

test('shows a channel that the owner disconnected yesterday', () => {
  renderBanner({ status: 'disconnected', disconnectedAt: '2027-01-10T10:00:00+09:00' });

  expect(screen.getByText(INSTAGRAM_MESSAGE)).toBeOnTheScreen();
});

test('omits a channel that the owner disconnected last month', () => {
  renderBanner({ status: 'disconnected', disconnectedAt: LAST_MONTH });

  expect(screen.queryByText(INSTAGRAM_MESSAGE)).toBeNull();
});

test("always shows a disconnected channel in that channel's conversations", () => {
  renderBanner({ status: 'disconnected', disconnectedAt: LAST_MONTH }, 'instagram');

  expect(screen.getByText(INSTAGRAM_MESSAGE)).toBeOnTheScreen();
});
