import { formatSeoulDate } from '../src/domain/dateFormat';
import { OrderPage } from './support/orderPage';
import { createCake, createPublicOrder, getDateAfter } from './support/orders';
import { openSecondarySection } from './support/sections';
import { expect, test } from './support/test';

test('closing a date lists its order and removes the date from the order page', async ({
  page,
  openApp,
  owner,
}) => {
  const cake = await createCake(owner);
  await createPublicOrder(owner, cake);
  const pickupDate = getDateAfter(3);
  await openApp(owner);
  await openSecondarySection(page, 'Settings');
  await page.getByRole('button', { name: 'Days off and special hours' }).click();
  if (pickupDate.slice(0, 7) !== getDateAfter(0).slice(0, 7)) {
    await page.getByRole('button', { name: 'Next month' }).click();
  }

  await page.getByRole('button', { name: formatSeoulDate(pickupDate, 'long', 'en') }).click();
  await expect(page.getByText('1 order is booked on these dates')).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /Closed 1 order/ })).toBeVisible();

  const orderPage = new OrderPage(page);
  await orderPage.open(owner);
  await orderPage.addItem(cake.name, { choices: ['15 cm'] });
  await orderPage.goToNextStep();
  await expect(await orderPage.findDate(pickupDate)).toBeDisabled();
});
