import type { Page } from '@playwright/test';

import { pressButton } from './support/actions';
import { addOrderItem, pickPickupTime } from './support/orderEditor';
import { createCake, createPublicOrder, getDateAfter } from './support/orders';
import { expect, test } from './support/test';
import { VIEWPORTS } from './support/viewports';

const openOrders = (page: Page) => page.getByRole('tab', { name: /^Orders/ }).click();
const getOrderCard = (page: Page, number: number) =>
  page.getByRole('button', { name: `#${number} ·` });

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('the owner enters an order for a returning customer', async ({ page, owner, openApp }) => {
    await createPublicOrder(owner, await createCake(owner));
    await openApp(owner);
    await openOrders(page);

    await pressButton(page, 'New order');
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('seoy');
    await page.getByRole('button', { name: 'Kim Seoyeon 010-5550-0142' }).click();
    await addOrderItem(page, 'Lettering cake', ['18 cm']);
    await pressButton(page, 'Increase Quantity');
    await pickPickupTime(page, getDateAfter(4), '15:30');
    await pressButton(page, 'Save order');

    await expect(getOrderCard(page, 2)).toContainText('15:30 · Kim Seoyeon');
    const { items } = await owner.send('GET', '/orders?q=2');
    expect(items).toMatchObject([{ source: 'manual', total: 80000, customerOrderNumber: 2 }]);
  });
});

test('a surcharge on a paid order shows the balance due', async ({ page, owner, openApp }) => {
  const order = await createPublicOrder(owner, await createCake(owner));
  await owner.send('POST', `/orders/${order.id}/paid`, { paid: true });
  await openApp(owner);
  await openOrders(page);
  await getOrderCard(page, 1).click();

  await page.getByRole('button', { name: /^Edit/ }).click();
  await pressButton(page, 'Add a surcharge or discount');
  await page.getByRole('textbox', { name: 'Surcharge or discount for' }).fill('Sugar flowers');
  await page.getByRole('textbox', { name: 'Amount' }).fill('5000');
  await pressButton(page, 'Save order');

  const detail = page.getByRole('region', { name: 'Order #1' });
  await expect(detail.getByText('Sugar flowers')).toBeVisible();
  await expect(detail.getByLabel('Balance due ₩5,000')).toBeVisible();
});

test('the owner overrides limits after a warning names them', async ({ page, owner, openApp }) => {
  await owner.send('PATCH', '/shop', { leadDays: 0, dailyCap: 1 });
  await createPublicOrder(owner, await createCake(owner));
  await owner.send('PATCH', '/shop', { leadDays: 5 });
  await openApp(owner);
  await openOrders(page);
  await pressButton(page, 'New order');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Park Jiho');
  await addOrderItem(page, 'Lettering cake', ['15 cm']);
  await pickPickupTime(page, getDateAfter(3), '11:00');

  await pressButton(page, 'Save order');
  const warning = page.getByRole('dialog', { name: 'Take this order anyway?' });
  await expect(warning).toContainText('sooner than your lead time');
  await expect(warning).toContainText('reached its daily cap');
  await pressButton(page, 'Save anyway');

  await expect(getOrderCard(page, 2)).toContainText('Park Jiho');
});

test('search finds cached orders offline and older ones online', async ({
  page,
  owner,
  openApp,
}) => {
  const cake = await createCake(owner);
  await createPublicOrder(owner, cake);
  await createPublicOrder(owner, cake, { customerName: '박지호', phone: '010-5550-0199' });
  const oldOrder = await createPublicOrder(owner, cake, { phone: '010-5550-0177' });
  await owner.send('PATCH', `/orders/${oldOrder.id}`, {
    pickupAt: `${getDateAfter(-90)}T14:00:00+09:00`,
    overriddenLimits: ['leadTime', 'past'],
  });
  await openApp(owner);
  await openOrders(page);
  const searchField = page.getByRole('searchbox');

  await searchField.fill('0177');
  await expect(getOrderCard(page, 3)).toBeVisible();
  await expect(getOrderCard(page, 2)).toBeHidden();

  await page.context().setOffline(true);
  await searchField.fill('지호');
  await expect(getOrderCard(page, 2)).toBeVisible();
  await expect(getOrderCard(page, 1)).toBeHidden();
});
