import type { Locator, Page } from '@playwright/test';

import { addOrderItem, pickPickupTime } from '../support/orderEditor';
import { createCake, createPublicOrder, getDateAfter } from '../support/orders';
import { createOwner, signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { test } from '../support/test';

const scrollToTop = (locator: Locator) => locator.evaluate(element => element.scrollIntoView());

describeVariants(({ language, localize, capture }) => {
  const openOrders = (page: Page) =>
    page.getByRole('tab', { name: new RegExp(`^${localize('Orders', '주문')}[^서]*$`) }).click();
  const pressButton = (page: Page, english: string, korean: string) =>
    page.getByRole('button', { name: localize(english, korean), exact: true }).click();
  const getHeading = (page: Page, english: string, korean: string) =>
    page.getByRole('heading', { name: localize(english, korean), exact: true });
  const getOrderCards = (page: Page) => page.getByRole('button', { name: /#\d+ ·/ });

  test('order list', async ({ page, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    await openOrders(page);
    await getOrderCards(page).first().waitFor();
    await capture(page, 'orders');

    await pressButton(page, 'All dates', '전체 기간');
    await capture(page, 'orders-date-range');
    await pressButton(page, 'This month', '이번 달');
    await page.getByRole('checkbox', { name: localize('Unpaid', '미입금') }).click();
    await capture(page, 'orders-filtered');

    await page.getByRole('searchbox').fill('9999');
    await capture(page, 'orders-no-results');
    await pressButton(page, 'Clear search and filters', '검색 조건 지우기');
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill(localize('Kim Seo', '김서'));
    await capture(page, 'orders-offline');
  });

  test('customer pane', async ({ page, openApp, request }) => {
    const owner = await signInToDemoShop(request, language);
    const [order] = (await owner.send('GET', '/orders?status=noShow')).items;
    await openApp(owner);
    await openOrders(page);
    await page.getByRole('searchbox').fill(`#${order.number}`);
    await page.getByRole('button', { name: `#${order.number} ·` }).click();
    await capture(page, 'orders-selected');

    await page.getByRole('region').getByRole('button', { name: order.customerName }).click();
    await capture(page, 'customer');
    await pressButton(page, 'Edit customer', '손님 정보 수정');
    await capture(page, 'customer-edit');
  });

  test('new order', async ({ page, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    await openOrders(page);
    await pressButton(page, 'New order', '새 주문');
    await capture(page, 'order-editor-new');
    await pressButton(page, 'Save order', '주문 저장');
    await capture(page, 'order-editor-invalid');

    await page
      .getByRole('textbox', { name: localize('Name', '이름'), exact: true })
      .fill(localize('Kim', '김'));
    await capture(page, 'order-editor-suggestions');
    await page.getByRole('list').getByRole('button').first().click();
    await pressButton(page, 'Add item', '상품 추가');
    await capture(page, 'order-editor-menu');
    await pressButton(page, 'Close', '닫기');

    await addOrderItem(page, localize('Lettering cake', '레터링 케이크'), [
      localize('18 cm', '2호'),
      localize('Vanilla', '바닐라'),
    ]);
    await page
      .getByRole('textbox', { name: localize('Lettering', '레터링 문구') })
      .fill(localize('Happy 60th, Mum ♥', '엄마 환갑 축하해요 ♥'));
    // A date inside the lead time, other than Monday, when the demo shops are closed.
    const date = [1, 0].map(getDateAfter).find(day => new Date(day).getUTCDay() !== 1);
    await pickPickupTime(page, date, '14:00', language);
    await scrollToTop(getHeading(page, 'Pickup', '픽업'));
    await capture(page, 'order-editor-pickup');
    await scrollToTop(getHeading(page, 'Items', '주문 상품'));
    await capture(page, 'order-editor-items');
    await scrollToTop(getHeading(page, 'Details', '추가 정보'));
    await capture(page, 'order-editor-details');

    await pressButton(page, 'Save order', '주문 저장');
    await page.getByRole('dialog').waitFor();
    await capture(page, 'order-editor-limits');
    await pressButton(page, 'Go back', '돌아가기');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await pressButton(page, 'Back', '뒤로');
    await page.getByRole('dialog').waitFor();
    await capture(page, 'order-editor-discard');
  });

  test('orders of a new shop', async ({ page, openApp, request }) => {
    const owner = await createOwner(request, { language });
    await page.route('**/orders?*', route => route.abort());
    await openApp(owner);
    await openOrders(page);
    await page.getByRole('button', { name: localize('Try again', '다시 시도') }).waitFor();
    await capture(page, 'orders-error');
    await page.unroute('**/orders?*');
    await pressButton(page, 'Try again', '다시 시도');
    await page.getByText(localize('No orders yet', '아직 주문이 없어요')).waitFor();
    await capture(page, 'orders-empty');
  });

  test('long order', async ({ page, openApp, request }) => {
    const owner = await createOwner(request, { language });
    const name = localize(
      'Two-tier vintage heart lettering cake XL',
      '생화 장식을 올린 2단 빈티지 하트 레터링 케이크 (환갑·칠순 기념용)',
    );
    const cake = await createCake(owner, { name, basePrice: 499_950 });
    const line = { menuItemId: cake.id, qty: 1, choiceIds: [cake.optionGroups[0].choices[0].id] };
    const order = await createPublicOrder(owner, cake, {
      customerName: localize(
        'Alexandria Montgomery-Featherstonehaugh',
        '한국대학교 총동창회 송년의 밤 준비위원회 총무 남궁하람',
      ),
      items: Array(20).fill(line),
    });
    await owner.send('POST', `/orders/${order.id}/paid`, { paid: true });
    await openApp(owner);
    await openOrders(page);
    await getOrderCards(page).waitFor();
    await capture(page, 'orders-long');

    await getOrderCards(page).click();
    await page.getByRole('button', { name: new RegExp(localize('^Edit', '수정')) }).click();
    await pressButton(page, 'Add a surcharge or discount', '추가금·할인 넣기');
    await page.getByRole('textbox', { name: localize('Amount', '금액') }).fill('-99000');
    await owner.send('PATCH', `/orders/${order.id}`, { note: 'Call first' });
    await page.getByText(localize('changed on another device', '다른 기기에서')).waitFor();
    await capture(page, 'order-editor-long-changed-elsewhere');
    await page.context().setOffline(true);
    await scrollToTop(getHeading(page, 'Customer', '손님'));
    await capture(page, 'order-editor-offline');
  });
});
