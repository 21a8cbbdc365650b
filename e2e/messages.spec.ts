import type { APIRequestContext, Page } from '@playwright/test';

import type { Order } from '../src/api/generated';
import { createOrderDueIn, openConnectedApp, waitForMessage } from './support/messages';
import { createCake, createPublicOrder } from './support/orders';
import { expect, test } from './support/test';

async function openOrder(page: Page) {
  await page.getByRole('tab', { name: /^Orders/ }).click();
  await page.getByRole('button', { name: /Kim Seoyeon/ }).click();
  return page.getByRole('region', { name: 'Order #1' });
}

async function countSends(request: APIRequestContext, order: Order, phrase: string) {
  const sends: { text: string }[] = await (await request.get('/dev/recordings/messages')).json();
  return sends.filter(({ text }) => text.includes(order.orderLink) && text.includes(phrase)).length;
}

test('acceptance check 7: confirming sends one message', async ({
  page,
  owner,
  openApp,
  request,
}) => {
  const order = await createPublicOrder(owner, await createCake(owner));
  await openApp(owner);
  const detail = await openOrder(page);

  await detail.getByRole('button', { name: 'Confirm order' }).click();

  await expect(detail.getByText('Order confirmed · Sent')).toHaveCount(1);
  await expect(detail.getByRole('button', { name: 'Confirm order' })).toBeHidden();
  expect(await countSends(request, order, 'is confirmed')).toBe(1);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByRole('button', { name: /Order confirmed · #1 Sent/ })).toHaveCount(1);
});

test('acceptance check 8: the pickup reminder is sent at its offset', async ({
  page,
  owner,
  openApp,
  advanceClock,
  request,
}) => {
  const order = await createOrderDueIn(owner, await createCake(owner), 30);
  await owner.send('POST', `/orders/${order.id}/status`, { status: 'confirmed' });
  await openApp(owner);
  const detail = await openOrder(page);
  await expect(detail.getByText('Pickup reminder · Scheduled')).toBeVisible();

  await advanceClock(6);

  await expect(detail.getByText('Pickup reminder · Sent')).toBeVisible();
  expect(await countSends(request, order, 'pickup is coming up')).toBe(1);
});

test('a failed send alerts the owner, who opens the order and resends', async ({
  page,
  owner,
  openApp,
  request,
}) => {
  const phone = '010-5550-0199';
  const setSendMode = (mode: string) =>
    request.post('/dev/messages/mode', { form: { mode, phone } });
  const cake = await createCake(owner);
  const order = await createOrderDueIn(owner, cake, 72, { phone });
  await waitForMessage(owner, order, 'orderReceived', 'sent');
  await openConnectedApp(page, () => openApp(owner));
  await setSendMode('undeliverable');

  await owner.send('POST', `/orders/${order.id}/status`, { status: 'confirmed' });
  await page.getByRole('button', { name: /Couldn't message Kim Seoyeon/ }).click();
  await setSendMode('delivered');
  await page.getByRole('button', { name: 'Resend' }).click();

  await expect(page.getByText('Order confirmed · Sent')).toBeVisible();
});

test('an edit made with the placeholder pills is approved on the control page', async ({
  page,
  owner,
  openApp,
  context,
}) => {
  await openApp(owner);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: /^Ready for pickup/ }).click();
  const bodyInput = page.getByLabel('Message', { exact: true });
  await bodyInput.fill('Hi !');
  await bodyInput.press('ArrowLeft');
  await page.getByRole('button', { name: 'Customer name' }).click();
  await page.keyboard.type(', it is ready');
  await expect(page.getByText('Hi Kim Seoyeon, it is ready!')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('What customers get meanwhile')).toBeVisible();

  const controlPage = await context.newPage();
  await controlPage.goto('/dev');
  await controlPage.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
});
