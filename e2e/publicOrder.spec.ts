import { Dashboard } from './support/dashboard';
import { OrderPage } from './support/orderPage';
import { createCake, getDateAfter } from './support/orders';
import { expect, test } from './support/test';
import { VIEWPORTS } from './support/viewports';

test('acceptance check 3: a form order appears live on the Dashboard', async ({
  page,
  context,
  owner,
  openApp,
}) => {
  const cake = await createCake(owner);
  const date = getDateAfter(3);
  await openApp(owner);
  const dashboard = new Dashboard(page);
  await dashboard.selectDate(date);
  await expect(page.getByText('No pickups on this date')).toBeVisible();
  const orderPage = new OrderPage(await context.newPage());
  await orderPage.page.setViewportSize(VIEWPORTS.phone);

  await orderPage.open(owner);
  await orderPage.addItem(cake.name, { choices: ['18 cm'], quantity: 2 });
  await orderPage.goToReview({ date });
  await orderPage.placeOrder();

  await page.bringToFront();
  await expect(dashboard.getCard('Kim Seoyeon')).toContainText('₩80,000');
  await expect(dashboard.getCard('Kim Seoyeon')).toContainText('Requested');
});
