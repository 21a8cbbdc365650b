import { Dashboard } from '../support/dashboard';
import { getDateAfter } from '../support/orders';
import { createOwner, signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { expect, test } from '../support/test';

const DOCUMENTS = [
  ['prep-sheet', 'Prep sheet (A4)', '제작 목록 (A4)'],
  ['box-labels', 'Box labels', '상자 라벨'],
];

describeVariants(({ device, language, localize, capture }) => {
  test('prep list', async ({ page, context, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    await page.getByRole('radio', { name: localize('Prep list', '제작 목록') }).click();
    await page.getByRole('radio', { name: localize('7 days', '7일치') }).click();
    await capture(page, 'prep-list');

    for (const [name, english, korean] of DOCUMENTS) {
      await page.getByRole('button', { name: localize('Print', '인쇄') }).click();
      await capture(page, 'prep-list-print');
      const documentPromise = context.waitForEvent('page');
      await page.getByRole('button', { name: localize(english, korean) }).click();
      const documentPage = await documentPromise;
      await documentPage.waitForLoadState();
      await capture(documentPage, name);
      const path = `build/screenshots/${device}-${language}/${name}.pdf`;
      await documentPage.pdf({ path, preferCSSPageSize: true });
      await documentPage.close();
    }

    await context.setOffline(true);
    const readyButton = page.getByRole('button', {
      name: localize('Mark ready:', '준비 완료 처리:'),
    });
    // The list renders only the rows near its scroll position.
    await page.getByRole('radio', { name: localize('7 days', '7일치') }).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await readyButton.first().click({ timeout: 1000 });
    }).toPass();
    await capture(page, 'prep-list-offline');
  });

  test('empty prep list', async ({ page, openApp, request }) => {
    const dashboard = new Dashboard(page, language);
    await openApp(await signInToDemoShop(request, language));
    await dashboard.selectDate(getDateAfter(27));
    await page.getByRole('radio', { name: localize('Prep list', '제작 목록') }).click();
    await expect(page.getByText(dashboard.texts.prepList.empty.title)).toBeVisible();
    await capture(page, 'prep-list-empty');
  });

  test('expired document link', async ({ page }) => {
    await page.goto('/documents/expired');
    await capture(page, 'document-expired');
  });

  test('sales', async ({ page, openApp, request }) => {
    const bestSellers = page.getByRole('heading', { name: localize('Best sellers', '인기 메뉴') });
    const openSales = async () => {
      await page.getByRole('tab', { name: /^(Orders|주문)(,|$)/ }).click();
      await page.getByRole('button', { name: localize('Sales', '매출') }).click();
    };
    await openApp(await signInToDemoShop(request, language));
    await openSales();
    await expect(bestSellers).toBeVisible();
    await capture(page, 'sales');
    await page.getByText(localize('Sales count', '매출은')).scrollIntoViewIfNeeded();
    await capture(page, 'sales-rankings');

    await page.getByRole('radio', { name: localize('By month', '월별') }).click();
    await expect(bestSellers).toBeVisible();
    await capture(page, 'sales-by-month');

    await page.route('**/reports/sales*', route => route.abort(), { times: 1 });
    await page.getByRole('button', { name: localize('Previous year', '이전 해') }).click();
    await capture(page, 'sales-error');

    await openApp(await createOwner(request, { language }));
    await openSales();
    await expect(page.getByText(localize('No sales', '매출이 없어요'))).toBeVisible();
    await capture(page, 'sales-empty');
    await page.getByRole('button', { name: localize('Export', '내보내기') }).click();
    await capture(page, 'sales-export');
  });
});
