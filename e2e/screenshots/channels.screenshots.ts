import type { Route } from '@playwright/test';

import { channels as en } from '../../src/i18n/locales/en/channels';
import { channels as ko } from '../../src/i18n/locales/ko/channels';
import { allowAccess, enterConfirmationCode, openConsentPage } from '../support/channels';
import { createOwner } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { openSecondarySection } from '../support/sections';
import { expect, test } from '../support/test';

describeVariants(({ device, isPhone, language, localize, capture }) => {
  test('channels', async ({ page, openApp, request }) => {
    const texts = { en, ko }[language];
    const names = {
      kakao: localize('KakaoTalk', '카카오톡'),
      instagram: localize('Instagram', '인스타그램'),
      naver: localize('Naver TalkTalk', '네이버 톡톡'),
    };
    const owner = await createOwner(request, { language });
    const { slug } = owner.shop;
    const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
    const waitForText = (text: string) => expect(page.getByText(text).first()).toBeVisible();
    const closePane = () => (isPhone ? pressButton(localize('Back', '뒤로')) : undefined);
    const openPane = (channel: keyof typeof names) =>
      page
        .getByRole('button', { name: new RegExp(`^${names[channel]}`) })
        .first()
        .click();

    await openApp(owner);
    await openSecondarySection(page, 'Settings', language);

    await openPane('instagram');
    await waitForText(texts.howToConnect);
    await capture(page, 'channel-instagram-guide');
    const consentPage = await openConsentPage(page);
    await capture(page, 'channel-instagram-waiting');
    await consentPage.getByRole('link', { name: 'Deny' }).click();
    await capture(consentPage, 'channel-instagram-page-denied');
    await consentPage.goBack();
    await allowAccess(consentPage, `butter.moon.${device}.${language}`);
    await capture(consentPage, 'channel-instagram-page-code');
    await enterConfirmationCode(page, consentPage);
    await waitForText(texts.connectedOn);
    await capture(page, 'channel-instagram-connected');
    await closePane();

    await openPane('naver');
    await page.getByLabel(texts.naver.keyLabel).fill('invalid');
    await pressButton(texts.connect);
    await waitForText(localize("key wasn't accepted", '사용할 수 없는 키'));
    await capture(page, 'channel-naver-key-rejected');
    await page.getByLabel(texts.naver.keyLabel).fill(slug);
    await pressButton(texts.connect);
    await waitForText('/webhooks/');
    await capture(page, 'channel-naver-register-address');
    await request.post('/dev/channels/inject', {
      form: { slug, channel: 'naver', name: 'Oh Taemin', text: 'Is the matcha cake nut-free?' },
    });
    await waitForText(texts.naver.troubleshooting);
    await page.reload();
    await openSecondarySection(page, 'Settings', language);
    await openPane('naver');
    await waitForText('/webhooks/');
    await capture(page, 'channel-naver-connected');
    await pressButton(texts.webhook.rotate);
    await capture(page, 'channel-replace-address');
    await pressButton(localize('Cancel', '취소'));
    await pressButton(texts.disconnect.action.replace('{{channel}}', names.naver));
    await capture(page, 'channel-disconnect');
    await pressButton(localize('Cancel', '취소'));
    await closePane();

    await openPane('kakao');
    await waitForText(texts.howToConnect);
    await capture(page, 'channel-kakao-guide');
    await closePane();

    await request.post('/dev/channels/expire', { form: { slug, channel: 'instagram' } });
    await waitForText(texts.summary.expired);
    // The development server configures every channel.
    await page.route('**/channels', route =>
      route.fulfill({
        json: { configuredChannels: ['instagram', 'naver'] },
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
    );
    await page.reload();
    await openSecondarySection(page, 'Settings', language);
    await page.getByText(names.naver).scrollIntoViewIfNeeded();
    await capture(page, 'channel-list');
    await openPane('instagram');
    await waitForText(texts.howToReconnect);
    await capture(page, 'channel-instagram-expired');
    await closePane();
    await openPane('kakao');
    await waitForText(texts.notConfigured.message);
    await capture(page, 'channel-not-configured');

    const pendingRoutes: Route[] = [];
    await page.route('**/channels', route => pendingRoutes.push(route));
    await page.reload();
    await openSecondarySection(page, 'Settings', language);
    await openPane('kakao');
    await capture(page, 'channel-loading');
    await Promise.all(pendingRoutes.map(route => route.abort()));
    await waitForText(localize("Couldn't load this", '불러오지 못'));
    await capture(page, 'channel-load-failed');
  });
});
