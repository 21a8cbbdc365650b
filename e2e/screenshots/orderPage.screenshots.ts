import type { Page } from '@playwright/test';

import { buildQuestion, OrderPage, PHOTO_PATH, publishForm } from '../support/orderPage';
import { createCake, createPublicOrder, getDateAfter } from '../support/orders';
import { createOwner, signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { expect, test } from '../support/test';

const scrollToEnd = (page: Page) =>
  page.evaluate(() => window.scrollTo(0, document.body.scrollHeight));

describeVariants(({ language, localize, capture }) => {
  test('order page: from the menu to the confirmation', async ({ page, request }) => {
    const owner = await signInToDemoShop(request, language);
    const { menuItems, availability } = await owner.send('GET', `/public/${owner.shop.slug}`);
    const [cake] = menuItems;
    const openDays = availability.filter((day: { status: string }) => day.status === 'open');
    const orderPage = new OrderPage(page, language);

    await orderPage.open(owner);
    await expect(orderPage.getStepTitle('menu')).toBeVisible();
    await capture(page, 'order-page-menu');
    await scrollToEnd(page);
    await capture(page, 'order-page-shop-information');

    await orderPage.openItem(cake.name);
    await capture(page, 'order-page-item');
    await orderPage.saveSheet();
    await capture(page, 'order-page-options-errors');
    await orderPage.fillSheet({
      choices: cake.optionGroups.map(group => group.choices[1].name),
      answers: {
        [localize('Lettering', '레터링')]: localize('Happy 60th, Mum ♥', '엄마 환갑 축하해요 ♥'),
      },
      photoPath: PHOTO_PATH,
    });
    await capture(page, 'order-page-options');
    await orderPage.saveSheet();
    await capture(page, 'order-page-cart');

    await orderPage.goToNextStep();
    await orderPage.pickTime(openDays[12].date);
    await capture(page, 'order-page-pickup');

    await orderPage.goToNextStep();
    await orderPage.goToNextStep();
    await capture(page, 'order-page-details-errors');
    await orderPage.fillDetails({ name: localize('Kim Seoyeon', '김서연') });
    await page.getByRole('main').getByText(orderPage.texts.privacy.title).click();
    await capture(page, 'order-page-consents');

    await orderPage.goToNextStep();
    await capture(page, 'order-page-review');
    await orderPage.placeOrder();
    await capture(page, 'order-page-confirmation');
    await scrollToEnd(page);
    await capture(page, 'order-page-confirmation-end');
  });

  test('order page: refusals', async ({ page, request }) => {
    const owner = await createOwner(request, { language, dailyCap: 1 });
    const cake = await createCake(owner, { name: localize('Lettering cake', '레터링 케이크') });
    const orderPage = new OrderPage(page, language);
    const captureRefusal = async (name: string) => {
      await orderPage.goToNextStep();
      await expect(page.getByRole('alert').first()).toBeVisible();
      await capture(page, `order-page-${name}`);
    };
    await orderPage.open(owner);
    await orderPage.addItem(cake.name, { choices: ['15 cm'] });
    await orderPage.goToReview();

    await page.context().setOffline(true);
    await captureRefusal('offline');
    await page.context().setOffline(false);

    await owner.send('PATCH', `/menu-items/${cake.id}`, { basePrice: 35000 });
    await captureRefusal('price-changed');

    const question = buildQuestion({ label: localize('Candles', '초 개수'), required: true });
    await publishForm(owner, ['menu', 'pickup', 'name', 'phone', question]);
    await captureRefusal('form-changed');
    await page.getByRole('textbox', { name: localize('Candles', '초 개수') }).fill('6');
    await orderPage.goToNextStep();

    await createPublicOrder(owner, cake, { answers: { [question.id]: '1' } });
    await captureRefusal('date-filled');

    await owner.send('PATCH', `/menu-items/${cake.id}`, { active: false });
    await createCake(owner, {
      name: localize(
        'Strawberry and fresh cream birthday cake',
        '제철 딸기를 듬뿍 올린 동물성 생크림 2단 생일 축하 케이크',
      ),
      basePrice: 9999000,
      leadDays: 7,
      seasonEnd: getDateAfter(40),
    });
    await page.reload();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture(page, 'order-page-item-removed');
  });

  test('order page: order link states', async ({ page, request }) => {
    const owner = await createOwner(request, { language });
    const cake = await createCake(owner, { name: localize('Lettering cake', '레터링 케이크') });
    const captureOrder = async (order: any, name: string) => {
      await page.goto(`/o/${order.linkToken}`);
      await expect(page.getByRole('contentinfo')).toBeVisible();
      await capture(page, `order-link-${name}`);
    };
    const order = await createPublicOrder(owner, cake);
    await owner.send('POST', `/orders/${order.id}/status`, { status: 'confirmed' });
    await captureOrder(order, 'confirmed-without-bank-details');
    await owner.send('POST', `/orders/${order.id}/paid`, { paid: true });
    await owner.send('POST', `/orders/${order.id}/status`, { status: 'ready' });
    await captureOrder(order, 'ready');
    await owner.send('POST', `/orders/${order.id}/status`, { status: 'pickedUp' });
    await captureOrder(order, 'picked-up');

    const rejectedOrder = await createPublicOrder(owner, cake);
    const reason = localize("We can't make this design.", '요청하신 디자인은 제작이 어려워요.');
    await owner.send('POST', `/orders/${rejectedOrder.id}/paid`, { paid: true });
    await owner.send('POST', `/orders/${rejectedOrder.id}/status`, { status: 'rejected', reason });
    await captureOrder(rejectedOrder, 'rejected');
    await captureOrder({ linkToken: 'unknown' }, 'not-found');
  });

  test('order page: no ordering possible', async ({ page, request }) => {
    const owner = await createOwner(request, { language });
    const captureForm = async (name: string, slug = owner.shop.slug) => {
      await page.goto(`/s/${slug}`);
      await expect(page.getByRole('contentinfo')).toBeVisible();
      await capture(page, `order-page-${name}`);
    };
    await captureForm('unknown-shop', 'no-such-shop');
    await captureForm('empty-menu');

    await createCake(owner);
    const closure = { from: getDateAfter(0), to: getDateAfter(60), isClosed: true };
    await owner.send('PUT', '/shop/date-overrides', closure);
    await captureForm('no-free-dates');

    const pauseNotice = localize('We reopen on 1 March.', '3월 1일부터 다시 주문을 받아요.');
    await owner.send('PUT', '/order-form/pause', { isPaused: true, pauseNotice });
    await captureForm('paused');
  });
});
