import AxeBuilder from '@axe-core/playwright';

import { openResetLink } from './support/passwordReset';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'a new password';

test('an owner resets a forgotten password through the e-mailed link', async ({
  page,
  context,
  openApp,
  owner,
}) => {
  await openApp();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(owner.email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();

  const resetPage = await context.newPage();
  await openResetLink(resetPage, owner.email);
  await resetPage.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await resetPage.getByLabel('Repeat the new password').fill(NEW_PASSWORD);
  expect((await new AxeBuilder({ page: resetPage }).analyze()).violations).toEqual([]);
  await resetPage.getByRole('button', { name: 'Change password' }).click();
  await expect(resetPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await resetPage.close();

  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Menu' })).toBeVisible();
});

test('deleting the account signs out an open device and tells it why', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp(owner);
  await expect(page.getByText('Up to date')).toBeVisible();

  await owner.send('DELETE', '/account');

  await expect(page.getByText('This account has been deleted.')).toBeVisible();
});
