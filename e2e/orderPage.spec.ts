import type { MenuItem } from '../src/api/generated';
import { buildQuestion, OrderPage, PHOTO_PATH, publishForm } from './support/orderPage';
import { createCake, createPublicOrder, getDateAfter } from './support/orders';
import type { Owner } from './support/owner';
import { expect, test as baseTest } from './support/test';
import { VIEWPORTS } from './support/viewports';

const test = baseTest.extend<{ cake: MenuItem; orderPage: OrderPage }>({
  cake: [async ({ owner }, provide) => provide(await createCake(owner)), { auto: true }],
  orderPage: ({ page }, provide) => provide(new OrderPage(page)),
});

test.use({ viewport: VIEWPORTS.phone });

async function openWithCake(orderPage: OrderPage, owner: Owner) {
  await orderPage.open(owner);
  await orderPage.addItem('Lettering cake', { choices: ['15 cm'] });
}

/** Submits an order that fills its date, and drops the server's response. */
async function submitAndLoseResponse(orderPage: OrderPage, owner: Owner) {
  const { page } = orderPage;
  await owner.send('PATCH', '/shop', { dailyCap: 1 });
  await openWithCake(orderPage, owner);
  await orderPage.goToReview();
  await page.route('**/orders', route => route.fetch().then(() => route.abort()), { times: 1 });
  await orderPage.goToNextStep();
  await expect(page.getByRole('alert')).toContainText("couldn't reach the shop");
}

async function listOrders(owner: Owner) {
  return (await owner.send('GET', '/orders')).items;
}

test('acceptance check 4: a date inside the lead time is not selectable', async ({
  orderPage,
  owner,
}) => {
  await openWithCake(orderPage, owner);
  await orderPage.goToNextStep();

  await expect(await orderPage.findDate(getDateAfter(1))).toBeDisabled();
  await expect(await orderPage.findDate(getDateAfter(2))).toBeEnabled();
});

test('acceptance check 5: a date at its cap is shown as full', async ({
  orderPage,
  owner,
  cake,
}) => {
  await owner.send('PATCH', '/shop', { dailyCap: 1 });
  await createPublicOrder(owner, cake);
  await openWithCake(orderPage, owner);
  await orderPage.goToNextStep();

  const fullDate = await orderPage.findDate(getDateAfter(3));

  await expect(fullDate).toBeDisabled();
  await expect(fullDate).toHaveAccessibleName(/, Full$/);
});

test("an item's longer lead time narrows the calendar", async ({ orderPage, owner, cake }) => {
  await owner.send('PATCH', `/menu-items/${cake.id}`, { leadDays: 5 });
  await openWithCake(orderPage, owner);
  await orderPage.goToNextStep();

  await expect(await orderPage.findDate(getDateAfter(4))).toBeDisabled();
  await expect(await orderPage.findDate(getDateAfter(5))).toBeEnabled();
});

test("an item's sheet shows its full-size photo", async ({ orderPage, owner, cake }) => {
  const photo = await owner.uploadImage(PHOTO_PATH);
  await owner.send('PATCH', `/menu-items/${cake.id}`, { photoId: photo.id });

  await orderPage.open(owner);
  await orderPage.openItem(cake.name);

  await expect(orderPage.sheet.locator('img')).toHaveAttribute('src', photo.url);
});

test('equal hours on all seven days are shown as daily', async ({ page, orderPage, owner }) => {
  await orderPage.open(owner);

  await expect(page.getByRole('banner')).toContainText('Daily 11:00–19:00');
});

test('two cakes keep their own lettering and photo', async ({ orderPage, owner, cake }) => {
  const menuItemIds = [cake.id];
  const lettering = buildQuestion({ label: 'Lettering', menuItemIds });
  const photo = buildQuestion({ label: 'Photo', type: 'photo', menuItemIds });
  await publishForm(owner, ['menu', lettering, photo, 'pickup', 'name', 'phone']);
  await orderPage.open(owner);
  const choices = ['15 cm'];
  await orderPage.addItem(cake.name, {
    choices,
    answers: { Lettering: 'Mum\n♥' },
    photoPath: PHOTO_PATH,
  });
  await orderPage.addItem(cake.name, { choices, answers: { Lettering: 'Dad' } });
  await orderPage.goToReview();

  await orderPage.placeOrder();

  const [order] = await listOrders(owner);
  expect(order.items).toMatchObject([
    {
      answers: [{ values: ['Mum\n♥'] }, { photos: [{ url: expect.stringContaining('/media/') }] }],
    },
    { answers: [{ values: ['Dad'] }] },
  ]);
});

test('a file that is not an image is refused and the other answers are kept', async ({
  orderPage,
  owner,
  cake,
}) => {
  const photo = buildQuestion({ label: 'Photo', type: 'photo', menuItemIds: [cake.id] });
  await publishForm(owner, ['menu', photo, 'pickup', 'name', 'phone']);
  await orderPage.open(owner);
  await orderPage.openItem(cake.name);
  await orderPage.fillSheet({ choices: ['18 cm'] });

  await orderPage.sheet.getByLabel('Add photo').setInputFiles('package.json');

  await expect(orderPage.sheet.getByRole('alert')).toContainText("isn't a photo");
  await expect(orderPage.sheet.getByRole('radio', { name: '18 cm' })).toBeChecked();
});

test('steps follow the published block order', async ({ orderPage, owner, cake }) => {
  await publishForm(owner, ['phone', 'name', 'pickup', 'menu']);
  await orderPage.open(owner);

  await orderPage.fillDetails();
  await orderPage.goToNextStep();
  await orderPage.pickTime();
  await orderPage.goToNextStep();
  await orderPage.addItem(cake.name, { choices: ['15 cm'] });
  await orderPage.goToNextStep();

  await expect(orderPage.getStepTitle('review')).toBeVisible();
});

test('the back button closes the sheet and steps back', async ({
  page,
  orderPage,
  owner,
  cake,
}) => {
  await openWithCake(orderPage, owner);
  await orderPage.openItem(cake.name);
  await page.goBack();
  await expect(orderPage.sheet).toBeHidden();
  await orderPage.goToReview();

  for (const step of ['details', 'pickup', 'menu'] as const) {
    await page.goBack();
    await expect(orderPage.getStepTitle(step)).toBeVisible();
  }
});

test('a sheet that was closed by accident reopens with its input', async ({
  page,
  orderPage,
  owner,
  cake,
}) => {
  await orderPage.open(owner);
  await orderPage.openItem(cake.name);
  await orderPage.fillSheet({ choices: ['18 cm'] });
  await page.keyboard.press('Escape');

  await orderPage.openItem(cake.name);

  await expect(orderPage.sheet.getByRole('radio', { name: '18 cm' })).toBeChecked();
});

test('a double tap does not skip the review', async ({ page, orderPage, owner }) => {
  await openWithCake(orderPage, owner);
  await orderPage.goToReview();
  await page.goBack();

  await orderPage.continueButton.dblclick();

  await expect(orderPage.getStepTitle('review')).toBeVisible();
  await expect(orderPage.continueButton).toBeEnabled();
  expect(await listOrders(owner)).toEqual([]);
});

test('a reload keeps the input and the step', async ({ page, orderPage, owner }) => {
  await openWithCake(orderPage, owner);
  await orderPage.goToReview({ name: '김서연' });

  await page.reload();

  await expect(page.getByRole('main')).toContainText(/14:00.*Lettering cake × 1.*김서연/);
  await orderPage.placeOrder();
});

test('a placed order leaves no draft behind', async ({ page, orderPage, owner }) => {
  await openWithCake(orderPage, owner);
  await orderPage.goToReview();
  await orderPage.placeOrder();

  await page.goBack();

  await expect(orderPage.getStepTitle('menu')).toBeVisible();
  await expect(orderPage.continueButton).toBeHidden();
});

test('a retry after a lost response creates one order', async ({ orderPage, owner }) => {
  await submitAndLoseResponse(orderPage, owner);

  await orderPage.placeOrder();

  expect(await listOrders(owner)).toHaveLength(1);
});

test('a reload after a lost response opens the order', async ({ page, orderPage, owner }) => {
  await submitAndLoseResponse(orderPage, owner);

  await page.reload();

  await expect(page.getByRole('note')).toContainText('had already reached the shop');
});

test('an edit after a lost response opens the first order', async ({ page, orderPage, owner }) => {
  await submitAndLoseResponse(orderPage, owner);
  await page.getByRole('button', { name: /^Edit.*Pickup/i }).click();
  await orderPage.pickTime(getDateAfter(4));
  await orderPage.goToNextStep();
  await orderPage.goToNextStep();

  await orderPage.placeOrder();

  await expect(page.getByRole('note')).toContainText('had already reached the shop');
  expect(await listOrders(owner)).toHaveLength(1);
});

test('a reload does not place an order that never arrived', async ({ page, orderPage, owner }) => {
  await openWithCake(orderPage, owner);
  await orderPage.goToReview();
  await page.route('**/orders', route => route.abort(), { times: 1 });
  await orderPage.goToNextStep();
  await expect(page.getByRole('alert')).toContainText("couldn't reach the shop");

  await page.reload();

  await expect(orderPage.getStepTitle('review')).toBeVisible();
  expect(await listOrders(owner)).toEqual([]);
});

test('a date that has just filled returns to the calendar', async ({
  page,
  orderPage,
  owner,
  cake,
}) => {
  await owner.send('PATCH', '/shop', { dailyCap: 1 });
  await openWithCake(orderPage, owner);
  await orderPage.goToReview({ name: 'Lee Doyun' });
  await createPublicOrder(owner, cake);

  await orderPage.goToNextStep();

  await expect(page.getByRole('alert')).toContainText('just filled up');
  await orderPage.pickTime(getDateAfter(4));
  await orderPage.goToNextStep();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Lee Doyun');
});

test('a changed price is shown before the order is placed', async ({
  page,
  orderPage,
  owner,
  cake,
}) => {
  await openWithCake(orderPage, owner);
  await orderPage.goToReview();
  await owner.send('PATCH', `/menu-items/${cake.id}`, { basePrice: 35000 });

  await orderPage.goToNextStep();

  await expect(page.getByRole('alert')).toContainText('now ₩35,000, not ₩32,000');
  await orderPage.placeOrder();
  expect(await listOrders(owner)).toMatchObject([{ total: 35000 }]);
});

test('a question that was added meanwhile is named and asked', async ({
  page,
  orderPage,
  owner,
}) => {
  await openWithCake(orderPage, owner);
  await orderPage.goToReview();
  const question = buildQuestion({ label: 'Candles', required: true });
  await publishForm(owner, ['menu', 'pickup', 'name', 'phone', question]);

  await orderPage.goToNextStep();

  await expect(page.getByText('“Candles” is a new question.')).toBeVisible();
  await expect(page.getByLabel('Candles')).toHaveAttribute('aria-invalid', 'true');
});

test('a shop without bank details says that it will send them', async ({ page, owner, cake }) => {
  const order = await createPublicOrder(owner, cake);

  await page.goto(`/o/${order.linkToken}`);

  await expect(page.getByText('The shop will send you its bank details.')).toBeVisible();
});

test('a refused copy is not reported as copied', async ({ page, owner, cake }) => {
  await owner.send('PATCH', '/shop', { bankInfo: 'Sample Bank 000-1234-5678' });
  const order = await createPublicOrder(owner, cake);
  await page.addInitScript(() => Object.defineProperty(navigator, 'clipboard', { value: null }));
  await page.goto(`/o/${order.linkToken}`);

  await page.getByRole('button', { name: 'Copy', exact: true }).click();

  await expect(page.getByLabel("doesn't allow copying")).toHaveValue('00012345678');
});
