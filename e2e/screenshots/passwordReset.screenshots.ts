import { createOwner } from '../support/owner';
import { openResetLink } from '../support/passwordReset';
import { describeVariants } from '../support/screenshots';
import { test } from '../support/test';

describeVariants(({ language, capture }) => {
  test('password reset page', async ({ page, request }) => {
    const owner = await createOwner(request);
    await owner.send('POST', '/auth/password-reset', { email: owner.email, language });
    const submitPasswords = async (password: string, confirmation: string) => {
      await page.locator('#password').fill(password);
      await page.locator('#confirmation').fill(confirmation);
      await page.getByRole('button').click();
    };

    await openResetLink(page, owner.email);
    await capture(page, 'password-reset');
    await submitPasswords('a new password', 'another password');
    await capture(page, 'password-reset-error');
    await submitPasswords('a new password', 'a new password');
    await capture(page, 'password-reset-done');
    await page.goto(page.url());
    await capture(page, 'password-reset-expired');
  });
});
