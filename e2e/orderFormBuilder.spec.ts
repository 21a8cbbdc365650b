import type { Page } from '@playwright/test';

import { OrderPage, PHOTO_PATH } from './support/orderPage';
import { createCake } from './support/orders';
import { openSecondarySection } from './support/sections';
import { expect, test } from './support/test';
import { VIEWPORTS } from './support/viewports';

const SECOND_PHOTO_PATH = 'server/dev/demo/photos/chocolate-cake.png';

type QuestionOptions = { choices?: string[]; itemName?: string };

async function addQuestion(page: Page, type: string, label: string, options: QuestionOptions = {}) {
  const { choices = [], itemName } = options;
  await page.getByRole('button', { name: itemName ? 'Add item question' : 'Add question' }).click();
  const labelInput = page.getByRole('textbox', { name: 'Question', exact: true });
  await labelInput.fill(label);
  await page.getByRole('radio', { name: type, exact: true }).click();
  for (const [index, choice] of choices.entries()) {
    await page.getByRole('textbox', { name: `Choice ${index + 1}` }).fill(choice);
  }
  if (itemName) {
    await page.getByRole('checkbox', { name: itemName }).click();
  }
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(labelInput).toBeHidden();
}

async function publishDraft(page: Page) {
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
}

test('answers to every question type reach Order detail, separately for two cakes', async ({
  page,
  context,
  openApp,
  owner,
}) => {
  test.slow();
  const { name: itemName } = await createCake(owner);
  await openApp(owner);
  await openSecondarySection(page, 'OrderForm');
  await addQuestion(page, 'Short text', 'Message', { itemName });
  await addQuestion(page, 'Photo', 'Design', { itemName });
  await addQuestion(page, 'Single choice', 'Box', { choices: ['Clear', 'Paper'] });
  await addQuestion(page, 'Checkboxes', 'Extras', { choices: ['Candles', 'Knife'] });
  await addQuestion(page, 'Date', 'Birthday');
  await addQuestion(page, 'Long text', 'Requests');
  await publishDraft(page);

  const phone = await context.newPage();
  await phone.setViewportSize(VIEWPORTS.phone);
  const orderPage = new OrderPage(phone);
  await orderPage.open(owner);
  const cakes = [
    { choices: ['15 cm'], answers: { Message: '엄마 사랑해요 ♥' }, photoPath: PHOTO_PATH },
    { choices: ['15 cm'], answers: { Message: 'Best dad\never 🎂' }, photoPath: SECOND_PHOTO_PATH },
  ];
  for (const cake of cakes) {
    await orderPage.addItem(itemName, cake);
  }
  await orderPage.goToNextStep();
  await orderPage.pickTime();
  await orderPage.goToNextStep();
  await orderPage.fillDetails();
  for (const choice of ['Paper', 'Candles', 'Knife']) {
    await phone.getByText(choice, { exact: true }).check();
  }
  await phone.getByLabel('Birthday').fill('1965-03-02');
  await phone.getByRole('textbox', { name: 'Requests' }).fill('Less sweet, please');
  await orderPage.goToNextStep();
  await orderPage.placeOrder();
  await phone.close();

  await page.getByRole('tab', { name: 'Orders' }).click();
  await page
    .getByRole('button', { name: /Kim Seoyeon.*Lettering cake/ })
    .last()
    .click();
  const detail = page.getByRole('region', { name: 'Order #1' });
  await expect(detail).toContainText(
    /Message엄마 사랑해요 ♥Design.*MessageBest dad\never 🎂Design/s,
  );
  await expect(detail).toContainText(
    ['Box', 'Paper', 'Extras', 'Candles, Knife', 'Birthday', 'Mar 2, 1965'].join(''),
  );
  await expect(detail).toContainText('RequestsLess sweet, please');
  const photos = detail.getByRole('button', { name: 'Open photo 1: Design' }).locator('img');
  await expect(photos).toHaveCount(2);
  await expect(photos.first()).not.toHaveAttribute(
    'src',
    (await photos.last().getAttribute('src'))!,
  );
});

test('a dragged block changes the order page only once it is published', async ({
  page,
  context,
  openApp,
  owner,
}) => {
  await createCake(owner);
  await openApp(owner);
  await openSecondarySection(page, 'OrderForm');
  const handle = page.getByRole('button', { name: 'Reorder Pickup date and time' });
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y - 60, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('Draft saved')).toBeVisible();

  const orderPage = new OrderPage(await context.newPage());
  await orderPage.open(owner);
  await expect(orderPage.page.getByRole('button', { name: 'Add Lettering cake' })).toBeVisible();

  await page.bringToFront();
  await publishDraft(page);
  await orderPage.open(owner);
  await expect(orderPage.getStepTitle('pickup')).toBeVisible();
});
