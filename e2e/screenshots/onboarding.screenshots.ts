import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import { PASSWORD } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { test } from '../support/test';

describeVariants(({ localize, capture }) => {
  test('onboarding', async ({ page, openApp, owner }) => {
    const pressButton = (english: string, korean: string) =>
      page.getByRole('button', { name: localize(english, korean), exact: true }).click();
    const emailField = page.getByRole('textbox', { name: localize('E-mail', '이메일') });
    const passwordField = page.getByRole('textbox', { name: localize('Password', '비밀번호') });

    await openApp();
    await emailField.waitFor();
    await capture(page, 'sign-in');
    await emailField.fill(owner.email);
    await passwordField.fill('wrong password');
    const pendingRoute = new Promise<Route>(resolve => page.route('**/auth/login', resolve));
    await pressButton('Sign in', '로그인');
    await capture(page, 'sign-in-progress');
    await (await pendingRoute).continue();
    await page.getByRole('alert').waitFor();
    await capture(page, 'sign-in-refused');

    await pressButton('Forgot your password?', '비밀번호를 잊으셨나요?');
    await capture(page, 'password-reset-request');
    await pressButton('Send reset link', '재설정 링크 받기');
    await page.getByText(localize('spam folder', '스팸함')).waitFor();
    await capture(page, 'password-reset-sent');
    await pressButton('Back', '뒤로');

    await pressButton('Create an account', '회원가입');
    await pressButton('Sign up', '가입하기');
    await capture(page, 'sign-up-invalid');
    await emailField.fill(`${randomUUID()}@danji.example`);
    await passwordField.fill(PASSWORD);
    await pressButton('Sign up', '가입하기');

    await page
      .getByLabel(localize('Shop name', '가게 이름'))
      .fill(localize('Butter Moon', '버터문'));
    await page.getByLabel(localize('Order form address', '주문서 링크 이름')).fill(owner.shop.slug);
    await page.getByText(localize('Another shop uses', '다른 가게가')).waitFor();
    await capture(page, 'shop-setup');
    await page.getByRole('checkbox', { name: localize('Monday', '월요일') }).click();
    await page.getByRole('switch', { name: localize('Different hours', '요일마다') }).click();
    await page.getByRole('switch', { name: localize('Limit orders', '하루 주문 수') }).click();
    await capture(page, 'shop-setup-hours');
  });

  test('session states', async ({ page, openApp, owner }) => {
    await page.route('**/changes*', route => route.abort());
    await openApp(owner);
    await page.getByRole('button', { name: localize('Try again', '다시 시도') }).waitFor();
    await capture(page, 'startup-unreachable');

    await owner.send('POST', '/auth/logout');
    await page.unroute('**/changes*');
    // Triggers a sync without waiting for the next automatic retry.
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await page.getByText(localize('You were signed out', '로그인이 만료')).waitFor();
    await capture(page, 'sign-in-expired');
  });
});
