import { Dashboard } from './support/dashboard';
import { buildQuestion, publishForm } from './support/orderPage';
import { createCake, createPublicOrder, getDateAfter } from './support/orders';
import { expect, test } from './support/test';

test('the printed sheet has the lettering of the prep list', async ({
  page,
  context,
  owner,
  openApp,
}) => {
  const lettering = buildQuestion({ label: 'Lettering' });
  await publishForm(owner, ['menu', 'pickup', 'name', 'phone', lettering]);
  await createPublicOrder(owner, await createCake(owner), {
    answers: { [lettering.id]: '엄마 <3' },
  });
  await openApp(owner);
  await new Dashboard(page).selectDate(getDateAfter(3));
  await page.getByRole('radio', { name: 'Prep list' }).click();
  await expect(page.getByText('엄마 <3')).toBeVisible();

  const sheetPromise = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Print' }).click();
  await page.getByRole('button', { name: 'Prep sheet (A4)' }).click();

  await expect((await sheetPromise).getByText('엄마 <3')).toBeVisible();
});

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
