import type { Page } from '@playwright/test';

import {
  createOrderDueIn,
  movePickup,
  openConnectedApp,
  waitForMessage,
} from '../support/messages';
import { createCake } from '../support/orders';
import { createOwner, signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { openSecondarySection } from '../support/sections';
import { test } from '../support/test';

describeVariants(({ language, localize, capture }) => {
  const getButton = (page: Page, english: string, korean: string) =>
    page.getByRole('button', { name: new RegExp(`^${localize(english, korean)}`) });

  const closePane = async (page: Page) => {
    const backButton = getButton(page, 'Back$', '뒤로$');
    if (await backButton.isVisible()) {
      await backButton.click();
    }
  };

  test('templates', async ({ page, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    await openSecondarySection(page, 'Messages', language);
    await page.getByRole('switch').first().waitFor();
    await capture(page, 'messages');

    await getButton(page, 'Ready for pickup', '준비 완료').click();
    await capture(page, 'messages-template-in-review');
    await closePane(page);
    await getButton(page, 'Order cancelled', '주문 취소').click();
    await capture(page, 'messages-template-rejected');
    await closePane(page);
    await getButton(page, 'Pickup reminder', '픽업 안내').click();
    await capture(page, 'messages-template');

    const bodyInput = page.getByLabel(localize('Message', '알림 문구'), { exact: true });
    await bodyInput.fill(
      localize('Hi {nickname}, see you on {pickupAt}', '{고객명}님, {pickupAt}에 뵐게요'),
    );
    await capture(page, 'messages-template-unknown-placeholder');
  });

  test('send log', async ({ page, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    await openSecondarySection(page, 'Messages', language);
    await getButton(page, 'Send log', '발송 내역').click();
    await page
      .getByRole('button', { name: /· #\d+ (Sent|발송 완료)/ })
      .first()
      .click();
    await capture(page, 'messages-log');

    await page.getByRole('radio', { name: localize('Scheduled', '예정') }).click();
    await page
      .getByRole('button', { name: /Scheduled|발송 예정/ })
      .first()
      .waitFor();
    await capture(page, 'messages-log-scheduled');

    await page.getByRole('radio', { name: localize('Failed', '실패') }).click();
    await getButton(page, 'All types', '모든 종류').click();
    await capture(page, 'messages-log-type-filter');
    await getButton(page, 'Order cancelled$', '주문 취소$').click();
    await getButton(page, 'Clear filters', '필터 지우기').waitFor();
    await capture(page, 'messages-log-no-match');
  });

  test('messages of a new shop', async ({ page, openApp, request }) => {
    await page.route('**/notification-*', () => {});
    await openApp(await createOwner(request, { language }));
    await openSecondarySection(page, 'Messages', language);
    await capture(page, 'messages-loading');

    await page.route('**/notification-*', route => route.abort());
    await page.reload();
    await openSecondarySection(page, 'Messages', language);
    await getButton(page, 'Try again', '다시 시도').first().waitFor();
    await capture(page, 'messages-error');

    await page.unrouteAll();
    await page.route('**/notification-templates', async route => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), isProviderConfigured: false },
      });
    });
    await page.reload();
    await openSecondarySection(page, 'Messages', language);
    await page.getByRole('switch').first().click();
    await capture(page, 'messages-no-provider');
    await getButton(page, 'Send log', '발송 내역').click();
    await capture(page, 'messages-log-empty');
    await closePane(page);
    await getButton(page, 'Order received', '주문 접수').click();
    await capture(page, 'messages-template-off');
  });

  test('alert and messages of an order', async ({ page, openApp, request, advanceClock }) => {
    const phone = '010-5550-0199';
    const setSendMode = (mode: string) =>
      request.post('/dev/messages/mode', { form: { mode, phone } });
    const owner = await createOwner(request, { language });
    const customerName = localize('Kim Seoyeon', '김서연');
    await setSendMode('smsOnly');
    const order = await createOrderDueIn(owner, await createCake(owner), 30, {
      customerName,
      phone,
    });
    await owner.send('POST', `/orders/${order.id}/status`, { status: 'confirmed' });
    await waitForMessage(owner, order, 'confirmed', 'fallbackSms');
    await setSendMode('delivered');
    await advanceClock(6);
    await waitForMessage(owner, order, 'pickupReminder', 'sent');
    await movePickup(owner, order, 50);
    await openConnectedApp(page, () => openApp(owner));

    await setSendMode('invalidNumber');
    await owner.send('POST', `/orders/${order.id}/status`, { status: 'ready' });
    const toast = page.getByRole('button', { name: /Couldn't message|알림을 보내지 못했어요/ });
    await toast.waitFor();
    await capture(page, 'alert-toast');
    await toast.click();
    await getButton(page, 'Resend', '다시 보내기').evaluate(button => button.scrollIntoView());
    await capture(page, 'order-messages');
  });

  test('staff notifications', async ({ page, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    for (const permission of ['granted', 'denied']) {
      await page.evaluate(value => localStorage.setItem('pushPermission', value), permission);
      await page.reload();
      await openSecondarySection(page, 'Settings', language);
      await getButton(page, 'Staff notifications', '사장님 알림').click();
      await page.getByRole('switch').first().waitFor();
      await capture(page, `settings-alerts-${permission}`);
    }
  });
});
