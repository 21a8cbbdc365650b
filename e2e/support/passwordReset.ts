import { expect, type Page } from '@playwright/test';

/** Follows the link of the e-mail to `email` from the control page. */
export async function openResetLink(page: Page, email: string): Promise<void> {
  const link = page.getByRole('row', { name: email }).getByRole('link', { name: 'reset-password' });
  await expect(async () => {
    await page.goto('/dev');
    await expect(link).toBeVisible({ timeout: 500 });
  }).toPass();
  await link.click();
}
