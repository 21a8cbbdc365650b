import type { APIRequestContext } from '@playwright/test';

import { Dashboard } from '../support/dashboard';
import { createCake, getDateAfter } from '../support/orders';
import { createOwner, signInToDemoShop, type Language } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { expect, test } from '../support/test';

const PICKUP_DATE = getDateAfter(3);

async function createShopWithOrder(
  request: APIRequestContext,
  language: Language,
  customerName: string,
) {
  const owner = await createOwner(request, { language });
  const cake = await createCake(owner, language === 'ko' ? { name: '레터링 케이크' } : {});
  const line = { menuItemId: cake.id, qty: 1, choiceIds: [cake.optionGroups[0].choices[1].id] };
  const createOrder = (values = {}) =>
    owner.send('POST', '/orders', {
      customerName,
      phone: '010-5550-0142',
      pickupAt: `${PICKUP_DATE}T14:00:00+09:00`,
      items: [line],
      overriddenLimits: ['past', 'leadTime'],
      ...values,
    });
  return { owner, line, createOrder, orderPath: `/orders/${(await createOrder()).id}` };
}

describeVariants(({ language, isPhone, localize, capture }) => {
  const customerName = localize('Kim Seoyeon', '김서연');

  test('dashboard of the demo shop', async ({ page, request, openApp }) => {
    const owner = await signInToDemoShop(request, language);
    const dashboard = new Dashboard(page, language);
    const { items } = await owner.send('GET', '/orders?status=requested&direction=asc');
    const order = items.find(({ items: [line] }) => line.answers.length > 1) ?? items[0];
    await openApp(owner);
    const requestsButton = page.getByRole('button', {
      name: localize('awaiting confirmation', '확정을 기다리는 주문'),
    });
    await expect(requestsButton).toBeVisible();
    await capture(page, 'dashboard-today');

    await dashboard.openCalendar();
    await capture(page, 'dashboard-calendar');
    await page.keyboard.press('Escape');

    await requestsButton.click();
    await capture(page, 'dashboard-requests');

    await dashboard.openOrder(order.customerName, order.pickupAt.slice(0, 10));
    await capture(page, 'order-detail');
    await dashboard.getAction('rejected').click();
    await capture(page, 'order-reject');
  });

  test('dashboard of a new shop', async ({ page, request, openApp }) => {
    const owner = await createOwner(request, { language });
    const dashboard = new Dashboard(page, language);
    await openApp(owner);
    await expect(page.getByText(dashboard.texts.dashboard.checklist.title)).toBeVisible();
    await capture(page, 'dashboard-new-shop');

    const cake = await createCake(owner, { name: localize('Lettering cake', '레터링 케이크') });
    await owner.send('POST', `/public/${owner.shop.slug}/orders`, {
      customerName,
      phone: '010-5550-0142',
      pickupAt: `${PICKUP_DATE}T14:00:00+09:00`,
      items: [{ menuItemId: cake.id, qty: 1, choiceIds: [cake.optionGroups[0].choices[0].id] }],
      privacyConsent: true,
    });
    await expect(page.getByText(dashboard.texts.dashboard.bankBanner.message)).toBeVisible();
    await capture(page, 'dashboard-new-order-toast');
  });

  test('empty day, loading and error', async ({ page, request, openApp }) => {
    const dashboard = new Dashboard(page, language);
    const { common, dashboard: texts } = dashboard.texts;
    await openApp(await signInToDemoShop(request, language));
    await dashboard.selectDate(getDateAfter(27));
    await expect(page.getByText(texts.empty.message)).toBeVisible();
    await capture(page, 'dashboard-empty-day');

    const blockedRoutes = [];
    await page.route('**/orders?*', route => blockedRoutes.push(route));
    await dashboard.openCalendar();
    for (let monthCount = 0; monthCount < 4; monthCount++) {
      await page.getByRole('button', { name: common.previousMonth }).click();
    }
    await dashboard.dialog.getByText('15', { exact: true }).click();
    await expect(dashboard.dialog).toBeHidden();
    await capture(page, 'dashboard-loading');

    await blockedRoutes[0].abort();
    await expect(page.getByText(common.loadFailed)).toBeVisible();
    await capture(page, 'dashboard-error');
  });

  test('offline and conflicts', async ({ page, context, request, openApp }) => {
    const { owner, orderPath } = await createShopWithOrder(request, language, customerName);
    await owner.send('PATCH', '/shop', { bankInfo: 'KB 123-45-678901' });
    const dashboard = new Dashboard(page, language);
    await openApp(owner);
    await dashboard.openOrder(customerName, PICKUP_DATE);

    await context.setOffline(true);
    await dashboard.getAction('markPaid').click();
    await capture(page, 'order-pending');
    if (isPhone) {
      await page.getByRole('button', { name: dashboard.texts.common.back }).click();
    }
    await capture(page, 'dashboard-offline');

    await owner.send('POST', `${orderPath}/status`, { status: 'confirmed' });
    await context.setOffline(false);
    await expect(dashboard.dialog).toBeVisible();
    await capture(page, 'order-conflict');
  });

  test('payments and history', async ({ page, request, openApp }) => {
    const { owner, orderPath } = await createShopWithOrder(request, language, customerName);
    await owner.send('POST', `${orderPath}/status`, { status: 'confirmed' });
    await owner.send('POST', `${orderPath}/payments`, { amount: 10_000 });
    await owner.send('PATCH', orderPath, { pickupAt: `${PICKUP_DATE}T15:00:00+09:00` });
    const dashboard = new Dashboard(page, language);
    const { history } = dashboard.texts.orderDetail;
    await openApp(owner);
    await dashboard.openOrder(customerName, PICKUP_DATE);

    await dashboard.detail.getByRole('button', { name: history.title }).click();
    await expect(dashboard.detail.getByText(localize('Order placed', '주문 등록'))).toBeVisible();
    await capture(page, 'order-balance-and-history');
    await dashboard.openMenu();
    await capture(page, 'order-menu');
    await dashboard.getAction('cancelled', dashboard.dialog).click();
    await expect(page.getByText(localize('will be due', '환불해야 해요'))).toBeVisible();
    await capture(page, 'order-cancel');
    await dashboard.getAction('cancelled', dashboard.dialog).click();
    await expect(dashboard.getAction('recordRefund')).toBeVisible();
    await capture(page, 'order-refund-due');
    await dashboard.getAction('recordRefund').click();
    await capture(page, 'order-record-refund');
    await dashboard.getAction('recordRefund', dashboard.dialog).click();
    await expect(dashboard.dialog).toBeHidden();
    await dashboard.openMenu();
    await dashboard.getAction('delete', dashboard.dialog).click();
    await expect(page.getByText(dashboard.texts.orderDetail.ask.delete.message)).toBeVisible();
    await capture(page, 'order-delete');
  });

  test('handing over', async ({ page, request, openApp }) => {
    const { owner, orderPath, createOrder } = await createShopWithOrder(
      request,
      language,
      customerName,
    );
    for (const status of ['confirmed', 'ready']) {
      await owner.send('POST', `${orderPath}/status`, { status });
    }
    const cancelledOrder = await createOrder();
    await owner.send('POST', `/orders/${cancelledOrder.id}/status`, { status: 'cancelled' });
    const dashboard = new Dashboard(page, language);
    await openApp(owner);
    await dashboard.selectDate(PICKUP_DATE);
    await capture(page, 'dashboard-ready');
    await page.getByRole('button', { name: dashboard.texts.dashboard.handOver }).click();
    await capture(page, 'order-unpaid-pickup');
  });

  test('long content and a past no-show', async ({ page, request, openApp }) => {
    const { owner, line, createOrder } = await createShopWithOrder(request, language, customerName);
    const missedOrder = await createOrder({ pickupAt: `${getDateAfter(-2)}T14:00:00+09:00` });
    for (const status of ['confirmed', 'noShow']) {
      await owner.send('POST', `/orders/${missedOrder.id}/status`, { status });
    }
    const longName = localize(
      'Alexandria Montgomery-Featherstonehaugh',
      '한빛초등학교 삼학년 이반 학부모회 대표 김수한무거북이와두루미 어머님',
    );
    await createOrder({
      customerName: longName,
      items: Array(20).fill({ ...line, qty: 12 }),
      adjustment: { label: localize('Custom design', '디자인 추가금'), amount: 399_000 },
    });
    const dashboard = new Dashboard(page, language);
    await openApp(owner);
    await dashboard.selectDate(PICKUP_DATE);
    await capture(page, 'dashboard-long-content');
    await dashboard.openOrder(longName);
    await capture(page, 'order-long-content');
  });
});
