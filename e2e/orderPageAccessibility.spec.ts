import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { buildQuestion, OrderPage, PHOTO_PATH, publishForm } from './support/orderPage';
import { createCake } from './support/orders';
import { expect, test } from './support/test';
import { VIEWPORTS } from './support/viewports';

const MAX_TAB_COUNT = 30;

test.use({ viewport: VIEWPORTS.phone, contextOptions: { reducedMotion: 'reduce' } });

async function expectNoViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(node => node.html)])).toEqual([]);
}

async function pressTabUntilFocused(target: Locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate(element => element.contains(document.activeElement))) {
      return;
    }
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} was not focused after ${MAX_TAB_COUNT} Tab presses`);
}

test('axe finds no violation on any step', async ({ page, owner }) => {
  const cake = await createCake(owner, { description: 'Piped by hand.', allergens: ['egg'] });
  const profile = {
    notice: 'Keep it cold.',
    refundPolicy: 'None.',
    bankInfo: 'Bank 000-1234-5678',
  };
  await owner.send('PATCH', '/shop', profile);
  const choices = ['Yes', 'No'];
  await publishForm(owner, [
    'menu',
    buildQuestion({ label: 'Lettering', menuItemIds: [cake.id] }),
    buildQuestion({ label: 'Photo', type: 'photo', menuItemIds: [cake.id] }),
    'pickup',
    'name',
    'phone',
    buildQuestion({ label: 'Requests', type: 'longText' }),
    buildQuestion({ label: 'Candles', type: 'single', choices }),
    buildQuestion({ label: 'Extras', type: 'checkbox', choices }),
    buildQuestion({ label: 'Birthday', type: 'date' }),
  ]);
  const orderPage = new OrderPage(page);

  await orderPage.open(owner);
  await orderPage.openItem(cake.name);
  await orderPage.saveSheet();
  await expectNoViolations(page);
  await orderPage.fillSheet({ choices: ['18 cm'], photoPath: PHOTO_PATH });
  await expectNoViolations(page);
  await orderPage.saveSheet();
  await expectNoViolations(page);
  await orderPage.goToNextStep();
  await orderPage.pickTime();
  await expectNoViolations(page);
  await orderPage.goToNextStep();
  await orderPage.goToNextStep();
  await expectNoViolations(page);
  await orderPage.fillDetails();
  await orderPage.goToNextStep();
  await expectNoViolations(page);
  await orderPage.placeOrder();
  await expectNoViolations(page);
});

test('axe finds no violation where no order can be placed', async ({ page, owner }) => {
  for (const slug of [owner.shop.slug, 'no-such-shop']) {
    await page.goto(`/s/${slug}`);
    await expect(page.getByRole('contentinfo')).toBeVisible();
    await expectNoViolations(page);
  }
});

test('an order can be placed with the keyboard alone', async ({ page, owner }) => {
  await createCake(owner);
  const orderPage = new OrderPage(page);
  const focusAndPressKey = async (target: Locator, key: string) => {
    await pressTabUntilFocused(target);
    await page.keyboard.press(key);
  };
  await orderPage.open(owner);

  await focusAndPressKey(page.getByRole('button', { name: 'Add Lettering cake' }), 'Enter');
  await focusAndPressKey(page.getByRole('group', { name: 'Size' }), 'ArrowDown');
  await focusAndPressKey(page.getByRole('button', { name: 'Add · ₩40,000' }), 'Enter');
  await focusAndPressKey(orderPage.continueButton, 'Enter');
  await focusAndPressKey(page.getByRole('radiogroup', { name: 'Pickup date' }), 'Space');
  await focusAndPressKey(page.getByRole('radiogroup', { name: 'Pickup time' }), 'ArrowRight');
  await focusAndPressKey(orderPage.continueButton, 'Enter');
  await pressTabUntilFocused(page.getByLabel('Name', { exact: true }));
  await page.keyboard.type('Kim Seoyeon');
  await pressTabUntilFocused(page.getByLabel('Mobile number'));
  await page.keyboard.type('01055500142');
  await focusAndPressKey(page.getByRole('checkbox', { name: 'personal information' }), 'Space');
  await focusAndPressKey(orderPage.continueButton, 'Enter');
  await focusAndPressKey(page.getByRole('button', { name: 'Place order' }), 'Enter');

  await expect(page.getByRole('heading', { name: 'Order received' })).toBeVisible();
});
