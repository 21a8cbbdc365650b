import { formatSeoulDate } from '../../src/domain/dateFormat';
import { availability as en } from '../../src/i18n/locales/en/availability';
import { availability as ko } from '../../src/i18n/locales/ko/availability';
import { createCake, createPublicOrder, getDateAfter } from '../support/orders';
import { createOwner, signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { openSecondarySection } from '../support/sections';
import { test } from '../support/test';

describeVariants(({ language, localize, capture }) => {
  const text = { en, ko }[language];
  const nextMonthButton = { name: localize('Next month', '다음 달') };

  test('pickup rules', async ({ page, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    await openSecondarySection(page, 'Settings', language);
    await page.getByRole('button', { name: text.rules.title }).click();
    await capture(page, 'pickup-rules');

    await page.getByText(text.rules.earliest).scrollIntoViewIfNeeded();
    await capture(page, 'pickup-rules-earliest-pickup');

    await page.getByRole('switch', { name: text.rules.hasCutoff }).click();
    await page.getByRole('switch', { name: text.rules.hasSlotCap }).click();
    await page.getByText(text.rules.slotCap, { exact: true }).scrollIntoViewIfNeeded();
    await capture(page, 'pickup-rules-limits');
  });

  test('shop calendar', async ({ page, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    await openSecondarySection(page, 'Settings', language);
    await page.getByRole('button', { name: text.calendar.title }).click();
    await page.getByText(text.calendar.overridesTitle).waitFor();
    await capture(page, 'shop-calendar');

    await page.getByRole('button', { name: '09:00–15:00' }).click();
    await capture(page, 'shop-calendar-special-hours');
  });

  test('shop calendar of a new shop', async ({ page, openApp, request }) => {
    const owner = await createOwner(request, { language });
    await createPublicOrder(owner, await createCake(owner));
    await openApp(owner);
    await openSecondarySection(page, 'Settings', language);
    await page.route('**/shop/calendar*', route => route.abort());
    await page.getByRole('button', { name: text.calendar.title }).click();
    const retryButton = page.getByRole('button', { name: localize('Try again', '다시 시도') });
    await retryButton.waitFor();
    await capture(page, 'shop-calendar-error');
    await page.unroute('**/shop/calendar*');
    await retryButton.click();
    await page.getByText(text.calendar.noOverrides).waitFor();

    const pickupDate = getDateAfter(3);
    if (pickupDate.slice(0, 7) !== getDateAfter(0).slice(0, 7)) {
      await page.getByRole('button', nextMonthButton).click();
    }
    await page.getByRole('button', { name: formatSeoulDate(pickupDate, 'long', language) }).click();
    await capture(page, 'shop-calendar-closing-with-orders');
    await page.getByRole('button', { name: localize('Cancel', '취소'), exact: true }).click();

    do {
      await page.getByRole('button', nextMonthButton).click();
    } while (!(await page.getByText(text.calendar.holidaysHint).isVisible()));
    await capture(page, 'shop-calendar-holidays');
  });
});
