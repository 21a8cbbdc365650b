import { expect, test } from './support/test';

test('orders can be exported before the account is deleted', async ({
  page,
  context,
  owner,
  openApp,
}) => {
  await openApp(owner);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();

  const downloadPromise = context.waitForEvent('download');
  await page.getByRole('button', { name: 'Export all orders' }).click();

  expect((await downloadPromise).suggestedFilename()).toMatch(/-orders-.*\.xlsx$/);
});
