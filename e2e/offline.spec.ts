import { formatSeoulDate } from '../src/domain/dateFormat';
import { Dashboard } from './support/dashboard';
import { createCake, createPublicOrder, getDateAfter } from './support/orders';
import { test as baseTest, expect } from './support/test';

const HOUR_MS = 3_600_000;
// Separates two competing changes by more than the error of the measured clock offset.
const CLOCK_ERROR_MARGIN_MS = 2_000;

const test = baseTest.extend<{ orderPath: string; openOrder: () => Promise<Dashboard> }>({
  orderPath: async ({ owner }, provide) => {
    const order = await createPublicOrder(owner, await createCake(owner));
    await provide(`/orders/${order.id}`);
  },

  openOrder: ({ page, owner, openApp, orderPath: _orderPath }, provide) =>
    provide(async () => {
      const dashboard = new Dashboard(page);
      await openApp(owner);
      await dashboard.openOrder('Kim Seoyeon', getDateAfter(3));
      return dashboard;
    }),
});

test('acceptance check 10: a change made offline is pending until reconnect', async ({
  page,
  context,
  owner,
  orderPath,
  openOrder,
}) => {
  const dashboard = await openOrder();
  await context.setOffline(true);

  await dashboard.getAction('markPaid').click();

  await expect(dashboard.detail.getByText('Pending')).toBeVisible();
  await expect(page.getByText('Offline · 1 change will be sent later')).toBeVisible();
  expect(await owner.send('GET', orderPath)).toMatchObject({ paid: false });

  await context.setOffline(false);

  await expect(dashboard.detail.getByText('Pending')).toBeHidden();
  await expect(page.getByRole('status', { name: 'Up to date' })).toBeVisible();
  expect(await owner.send('GET', orderPath)).toMatchObject({ paid: true });
});

test('the app restarts from its cache and outbox while the server is unreachable', async ({
  page,
  serverUrl,
  openOrder,
}) => {
  const dashboard = await openOrder();
  await page.route(`${serverUrl}/**`, route => route.abort());
  await dashboard.getAction('confirmed').click();
  await expect(dashboard.detail.getByText('Pending')).toBeVisible();

  await page.reload();
  await dashboard.selectDate(getDateAfter(3));

  await expect(dashboard.getCard('Kim Seoyeon')).toContainText(/Confirmed.*Pending/);
});

test('an older command loses although the clock is an hour ahead, and can be applied again', async ({
  page,
  context,
  owner,
  orderPath,
  openOrder,
}) => {
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  const dashboard = await openOrder();
  await context.setOffline(true);
  await dashboard.getAction('markPaid').click();
  await page.waitForTimeout(CLOCK_ERROR_MARGIN_MS);
  await owner.send('POST', `${orderPath}/status`, { status: 'confirmed' });

  await context.setOffline(false);

  await expect(dashboard.dialog).toContainText('Your change was not applied');
  await dashboard.dialog.getByRole('button', { name: 'Apply again' }).click();
  await expect
    .poll(() => owner.send('GET', orderPath))
    .toMatchObject({ status: 'confirmed', paid: true });
});

test('a newer command wins although the clock is an hour behind', async ({
  page,
  context,
  owner,
  orderPath,
  openOrder,
}) => {
  await page.clock.setSystemTime(Date.now() - HOUR_MS);
  const dashboard = await openOrder();
  await context.setOffline(true);
  await expect(page.getByRole('status', { name: 'Offline' })).toBeVisible();
  await owner.send('POST', `${orderPath}/status`, { status: 'confirmed' });
  await page.waitForTimeout(CLOCK_ERROR_MARGIN_MS);
  await dashboard.getAction('markPaid').click();

  await context.setOffline(false);

  await expect(dashboard.dialog).toContainText('Your change was newer, so it was applied.');
  expect(await owner.send('GET', orderPath)).toMatchObject({ status: 'confirmed', paid: true });
});

test('a device in Los Angeles shows the pickup date and time of Seoul', async ({ openOrder }) => {
  const dashboard = await openOrder();

  const date = formatSeoulDate(getDateAfter(3), 'short', 'en');
  await expect(dashboard.detail.getByText(`${date} · 14:00`)).toBeVisible();
});
