import { signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { test } from '../support/test';

const PANES = [
  ['profile', 'Shop profile', '가게 정보'],
  ['bank', 'Bank details', '입금 계좌'],
  ['seller', 'Seller details', '판매자 정보'],
  ['language', 'Language', '언어'],
  ['password', 'Change password', '비밀번호 변경'],
  ['delete-account', 'Delete account', '계정 삭제'],
];

describeVariants(({ isPhone, language, localize, capture }) => {
  test('settings', async ({ page, openApp, request }) => {
    const settingsName = localize('Settings', '설정');
    const pressButton = (english: string, korean: string) =>
      page.getByRole('button', { name: localize(english, korean), exact: true }).click();
    await openApp(await signInToDemoShop(request, language));
    if (isPhone) {
      await page.getByRole('tab', { name: localize('More', '더보기') }).click();
      await capture(page, 'more');
    }
    await page.getByRole(isPhone ? 'button' : 'tab', { name: settingsName }).click();
    await capture(page, 'settings');

    for (const [name, english, korean] of PANES) {
      await page.getByRole('button', { name: localize(english, korean) }).click();
      await capture(page, `settings-${name}`);
      if (isPhone) {
        await pressButton('Back', '뒤로');
      }
    }

    await page.getByRole('button', { name: localize('Sign out', '로그아웃') }).click();
    await capture(page, 'sign-out');
    await pressButton('Cancel', '취소');

    await page.getByRole('button', { name: localize('Shop profile', '가게 정보') }).click();
    await page.getByLabel(localize('Shop phone', '가게 전화번호')).fill('02-12');
    await pressButton('Save', '저장');
    await capture(page, 'settings-profile-invalid');
    await pressButton('Discard', '되돌리기');
    await capture(page, 'settings-discard-warning');
  });
});
