import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildShop } from '../../testing/builders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { pressButton } from '../../testing/userActions';
import { ChannelPane } from '../channels/components/ChannelPane';
import { AccountLinks } from './components/links';

const account = { email: 'owner@danji.example', supportEmail: 'help@danji.example' };

test.each([[['kakao']], [[]]])(
  'the KakaoTalk pane e-mails support when the configured channels are %j',
  async configuredChannels => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
    renderWithProviders(<ChannelPane channel="kakao" />, {
      shop: buildShop({ name: 'Tart&Co', slug: 'tart' }),
      responses: { 'GET /account': account, 'GET /channels': { configuredChannels } },
    });

    await pressButton('Contact support');

    expect(openUrl).toHaveBeenCalledWith('mailto:help@danji.example?subject=Tart%26Co%20(tart)');
  },
);

test('a device without a mail app copies the address', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity handles mailto'));
  const { services } = renderWithProviders(<AccountLinks />, {
    responses: { 'GET /account': account },
  });

  await pressButton('Contact support');

  expect(await services.clipboard.getText()).toBe('help@danji.example');
});

test('a server without a support address gets no link', async () => {
  renderWithProviders(<AccountLinks />, {
    responses: { 'GET /account': { ...account, supportEmail: null } },
  });

  await screen.findByText(account.email);

  expect(screen.queryByText('Contact support')).toBeNull();
});
