import type { Page } from '@playwright/test';

/** Opens the fake consent page from the Instagram pane. */
export async function openConsentPage(page: Page): Promise<Page> {
  const consentPagePromise = page.context().waitForEvent('page');
  await page.getByRole('button', { name: /Continue with Instagram|인스타그램으로/ }).click();
  return consentPagePromise;
}

/** Allows access as `username`, which leads to the server's result page. */
export async function allowAccess(consentPage: Page, username: string): Promise<void> {
  await consentPage.getByLabel('Username').fill(username);
  await consentPage.getByRole('button', { name: 'Allow' }).click();
  await consentPage.waitForURL(/\/callback/);
}

export async function signInToInstagram(page: Page, username: string): Promise<void> {
  const consentPage = await openConsentPage(page);
  await allowAccess(consentPage, username);
  await consentPage.close();
}
