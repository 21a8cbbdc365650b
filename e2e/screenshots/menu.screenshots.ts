import { createOwner, signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { test } from '../support/test';

describeVariants(({ language, localize, capture }) => {
  const menuTab = { name: localize('Menu', '메뉴'), exact: true };

  test('menu', async ({ page, openApp, request }) => {
    const owner = await signInToDemoShop(request, language);
    const { items } = await owner.send('GET', '/menu-items');
    await openApp(owner);
    await page.getByRole('tab', menuTab).click();
    await capture(page, 'menu');

    await page.getByRole('button', { name: new RegExp(`^${items[0].name} [₩\\d]`) }).click();
    await capture(page, 'menu-item');
    await page.getByRole('button', { name: localize('Add choice', '옵션 추가') }).click();
    await capture(page, 'menu-item-options');
    await page
      .getByText(localize('Last pickup date', '픽업 종료일'))
      .evaluate(label => label.scrollIntoView());
    await capture(page, 'menu-item-availability');
    await page.getByRole('button', { name: localize('Delete item', '메뉴 삭제') }).click();
    await capture(page, 'menu-item-delete');
  });

  test('menu of a new shop', async ({ page, openApp, request }) => {
    const owner = await createOwner(request, { language });
    await openApp(owner);
    await page.getByRole('tab', menuTab).click();
    await capture(page, 'menu-empty');

    const longName = localize(
      'Two-tier vintage heart lettering cake XL',
      '생화 장식을 올린 2단 빈티지 하트 레터링 케이크 (환갑·칠순 기념용)',
    );
    await owner.send('POST', '/menu-items', { name: longName, basePrice: 9_999_000 });
    await page.getByText(longName).waitFor();
    await page.context().setOffline(true);
    await capture(page, 'menu-offline-long-name');

    await page
      .getByRole('button', { name: localize('Add item', '메뉴 추가'), exact: true })
      .click();
    await page.getByRole('button', { name: localize('Item photo', '메뉴 사진') }).click();
    await capture(page, 'menu-item-photo-menu');
    await page.getByRole('button', { name: localize('Close', '닫기') }).click();
    await page
      .getByRole('button', { name: localize('Add option group', '옵션 그룹 추가') })
      .click();
    await page.getByRole('radio', { name: localize('Multiple', '여러 개') }).click();
    await page.getByRole('button', { name: localize('Save', '저장'), exact: true }).click();
    await capture(page, 'menu-item-invalid');
    await page.getByRole('button', { name: localize('Discard', '되돌리기') }).click();
    await capture(page, 'unsaved-changes');
  });
});
