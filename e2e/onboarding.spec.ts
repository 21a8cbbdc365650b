import { PASSWORD } from './support/owner';
import { expect, test } from './support/test';

test('acceptance check 1: a new shop has no orders on any day', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('New.Owner@danji.example');
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign up' }).click();

  await page.getByLabel('Shop name').fill('Butter Moon');
  await page.getByLabel('Shop phone').fill('02-555-0100');
  await page.getByLabel('Order form address').fill('new-butter-moon');
  await expect(page.getByText('Available')).toBeVisible();
  await page.getByRole('button', { name: 'Create shop' }).click();

  const emptyDays = page.getByRole('tab', { name: /0 orders/ });
  await expect(emptyDays).toHaveCount(7);
  for (const day of await emptyDays.all()) {
    await day.click();
    await expect(page.getByText('No pickups on this date.')).toBeVisible();
  }
});

test('an owner changes the password, signs out and signs in with it', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp(owner);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('a different password');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('E-mail').fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill('a different password');
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('an account deleted in Settings can no longer sign in', async ({ page, openApp, owner }) => {
  await openApp(owner);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Shop name').fill(owner.shop.name);
  await page.getByRole('button', { name: 'Delete account permanently' }).click();

  await page.getByLabel('E-mail').fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('The e-mail or password is incorrect.')).toBeVisible();
});
