import { pressButton } from './support/actions';
import { Dashboard } from './support/dashboard';
import { buildBankAlert } from './support/deposits';
import { buildQuestion, publishForm } from './support/orderPage';
import { createCake, getDateAfter } from './support/orders';
import { expect, test } from './support/test';

test('pasted chat text becomes a paid order whose lettering is on the printed sheet', async ({
  page,
  context,
  owner,
  openApp,
}) => {
  await createCake(owner);
  await publishForm(owner, [
    'menu',
    'pickup',
    'name',
    'phone',
    buildQuestion({ label: 'Lettering' }),
  ]);
  const chatText = [
    '성함: 한도윤',
    '연락처: 010-5550-0101',
    `픽업: ${getDateAfter(3)} 3시 반`,
    '메뉴: Lettering cake 18cm',
    '문구: 서른도 잘 부탁해 ♥',
  ].join('\n');
  await openApp(owner);

  await pressButton(page, 'New order');
  await page.getByRole('button', { name: 'Fill in from a chat' }).click();
  await page.getByRole('textbox', { name: 'Customer’s message' }).fill(chatText);
  await pressButton(page, 'Fill in');
  await page.getByRole('button', { name: 'Save order' }).click();

  await page.getByRole('tab', { name: /^Orders/ }).click();
  await pressButton(page, 'Payments');
  await page.getByRole('textbox', { name: 'Bank alerts' }).fill(buildBankAlert('한도윤', '40,000'));
  await pressButton(page, 'Find orders');
  await pressButton(page, 'Record 1 payment');
  await expect(page.getByRole('button', { name: /#1 한도윤.*15:30 Paid/ })).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await new Dashboard(page).selectDate(getDateAfter(3));
  await page.getByRole('radio', { name: 'Prep list' }).click();
  const sheetPromise = context.waitForEvent('page');
  await pressButton(page, 'Print');
  await page.getByRole('button', { name: 'Prep sheet (A4)' }).click();

  await expect((await sheetPromise).getByText('서른도 잘 부탁해 ♥')).toBeVisible();
});
