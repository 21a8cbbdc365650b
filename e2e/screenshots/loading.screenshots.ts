import * as en from '../../src/i18n/locales/en';
import * as ko from '../../src/i18n/locales/ko';
import { createOwner } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { openSecondarySection } from '../support/sections';
import { test } from '../support/test';

describeVariants(({ language, capture }) => {
  const texts = { en, ko }[language];

  test('loading skeletons', async ({ page, request, openApp }) => {
    const openSection = (section: 'Inbox' | 'Menu' | 'Orders') =>
      page.getByRole('tab', { name: texts.common.sections[section], exact: true }).click();
    const captureSkeleton = async (name: string) => {
      await page.getByRole('progressbar').first().waitFor();
      await capture(page, name);
    };
    // The first sync never ends: its first page announces a second, which gets no response.
    await page.route(/\/changes$/, async route => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
    });
    await page.route(/\/(changes\?cursor|reports\/sales|order-form)/, () => {});
    await openApp(await createOwner(request, { language }));

    await openSection('Inbox');
    await captureSkeleton('inbox-loading');
    await openSection('Menu');
    await captureSkeleton('menu-loading');
    await openSecondarySection(page, 'OrderForm', language);
    await captureSkeleton('order-form-loading');
    await openSection('Orders');
    await captureSkeleton('orders-loading');
    await page.getByRole('button', { name: texts.sales.title, exact: true }).click();
    await captureSkeleton('sales-loading');
  });
});
