import { formatSeoulDate } from '../src/domain/dateFormat';
import { Dashboard } from './support/dashboard';
import { openConnectedApp } from './support/messages';
import { OrderPage } from './support/orderPage';
import { createCake, createPublicOrder, getDateAfter } from './support/orders';
import { PASSWORD } from './support/owner';
import { expect, test } from './support/test';
import { VIEWPORTS } from './support/viewports';

test('acceptance check 6: only legal transitions are offered', async ({ page, openApp, owner }) => {
  const order = await createPublicOrder(owner, await createCake(owner));
  const dashboard = new Dashboard(page);
  await openApp(owner);
  await dashboard.openOrder('Kim Seoyeon', getDateAfter(3));

  await dashboard.expectStatus('requested');
  await expect(dashboard.getAction('pickedUp')).toBeHidden();

  await dashboard.getAction('confirmed').click();
  await dashboard.getAction('ready').click();
  await dashboard.getAction('pickedUp').click();
  await page.getByRole('button', { name: 'Mark picked up without payment' }).click();

  await dashboard.expectStatus('pickedUp');
  await expect
    .poll(() => owner.send('GET', `/orders/${order.id}`))
    .toMatchObject({ status: 'pickedUp', paid: false });
});

for (const device of ['tablet', 'phone'] as const) {
  test(`an order goes from the order page to Picked up on a ${device}`, async ({
    page,
    context,
    openApp,
  }) => {
    const dashboard = new Dashboard(page);
    const slug = `main-flow-${device}`;
    await page.setViewportSize(VIEWPORTS[device]);

    await test.step('sign up and set up the shop', async () => {
      await openApp();
      await page.getByRole('button', { name: 'Create an account' }).click();
      await page.getByRole('textbox', { name: 'E-mail' }).fill(`${slug}@danji.example`);
      await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
      await page.getByRole('button', { name: 'Sign up' }).click();
      await page.getByLabel('Shop name').fill('Butter Moon');
      await page.getByLabel('Shop phone').fill('02-555-0100');
      await page.getByLabel('Order form address').fill(slug);
      await page.getByRole('button', { name: 'Create shop' }).click();
    });

    await test.step('add a cake with sizes', async () => {
      await page.getByRole('button', { name: 'Add a menu item' }).click();
      await page.getByLabel('Name', { exact: true }).fill('Lettering cake');
      await page.getByLabel('Base price').fill('32000');
      await page.getByRole('button', { name: 'Add option group' }).click();
      await page.getByLabel('Group name').fill('Size');
      await page.getByLabel('Choice 1', { exact: true }).fill('18 cm');
      await page.getByLabel('Price of choice 1', { exact: true }).fill('8000');
      await page.getByRole('button', { name: 'Save' }).click();
      await expect(page.getByText('Saved')).toBeVisible();
      await page.getByRole('tab', { name: 'Dashboard' }).click();
      await dashboard.selectDate(getDateAfter(3));
    });

    await test.step('order it as a customer', async () => {
      const orderPage = new OrderPage(await context.newPage());
      await orderPage.page.goto(`/s/${slug}`);
      await orderPage.addItem('Lettering cake', { choices: ['18 cm'], quantity: 2 });
      await orderPage.goToReview();
      await orderPage.placeOrder();
      await orderPage.page.close();
    });

    await test.step('take the live order to Picked up', async () => {
      await expect(dashboard.getCard('Kim Seoyeon')).toContainText('₩80,000');
      await dashboard.openOrder('Kim Seoyeon');
      await dashboard.getAction('confirmed').click();
      await dashboard.getAction('markPaid').click();
      await dashboard.getAction('ready').click();
      await dashboard.getAction('pickedUp').click();
      await dashboard.getAction('pickedUp', dashboard.dialog).click();
      await dashboard.expectStatus('pickedUp');
      await expect(dashboard.detail.getByText('Pending')).toBeHidden();
    });
  });
}

test('a new request is confirmed in two taps from another tab', async ({
  page,
  openApp,
  owner,
}) => {
  const cake = await createCake(owner);
  const dashboard = new Dashboard(page);
  await openConnectedApp(page, () => openApp(owner));
  await page.getByRole('tab', { name: 'Settings' }).click();
  await createPublicOrder(owner, cake);

  await page.getByRole('button', { name: 'New order from Kim Seoyeon' }).click();
  await dashboard.getAction('confirmed').click();

  await dashboard.expectStatus('confirmed');
});

test('a request is confirmed in two taps on a small phone without its toast', async ({
  page,
  openApp,
  owner,
}) => {
  const order = await createPublicOrder(owner, await createCake(owner));
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await openApp(owner);
  await page.getByRole('tab', { name: 'More' }).click();

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await page.getByRole('button', { name: "Confirm Kim Seoyeon's request" }).click();

  await expect
    .poll(async () => (await owner.send('GET', `/orders/${order.id}`)).status)
    .toBe('confirmed');
});

test('swiping the week strip shows the next week', async ({ page, openApp, owner }) => {
  await openApp(owner);
  const days = page.getByRole('tab', { name: /0 orders/ });

  await days.nth(5).dragTo(days.nth(2), { steps: 10 });

  const name = formatSeoulDate(getDateAfter(7), 'long', 'en');
  await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
});
