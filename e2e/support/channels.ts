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

/** Enters the code of the server's result page in the app, and closes that page. */
export async function enterConfirmationCode(page: Page, consentPage: Page): Promise<void> {
  const code = await consentPage.getByRole('status').innerText();
  await consentPage.close();
  await page.getByLabel(/Code from the browser|브라우저에 나온 번호/).fill(code);
  await page.getByRole('button', { name: /^(Connect|연결하기)$/ }).click();
}

export async function signInToInstagram(page: Page, username: string): Promise<void> {
  const consentPage = await openConsentPage(page);
  await allowAccess(consentPage, username);
  await enterConfirmationCode(page, consentPage);
}
