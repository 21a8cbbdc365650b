import { FakeChannel, InboxPage } from './support/inbox';
import { addOrderItem, pickPickupTime } from './support/orderEditor';
import { OrderPage, PHOTO_PATH } from './support/orderPage';
import { createCake, getDateAfter } from './support/orders';
import { expect, test } from './support/test';

test('acceptance check 9: an Instagram message arrives and a reply is delivered', async ({
  page,
  request,
  owner,
  openApp,
}) => {
  const instagram = await FakeChannel.connect(request, owner, 'instagram');
  const inbox = new InboxPage(page);
  await openApp(owner);
  await inbox.tab.click();

  await instagram.injectMessage('mina.bakes', 'Is Saturday free?');

  const row = inbox.getRow('mina.bakes');
  await expect(row).toHaveAccessibleName(/1 unread, Is Saturday free\?/);
  await expect(row.getByRole('img', { name: 'Instagram' })).toBeVisible();
  await expect(inbox.tab).toHaveAccessibleName('Inbox, 1 new');

  await row.click();
  await inbox.sendReply('Yes, it is!');

  await expect(inbox.thread.getByText('Sent')).toBeVisible();
  expect(await instagram.listReplies()).toMatchObject([{ text: 'Yes, it is!' }]);
  await expect(inbox.tab).toHaveAccessibleName('Inbox');
});

test('acceptance check 11: an order created from a Naver chat has the source chat', async ({
  page,
  request,
  owner,
  openApp,
}) => {
  await createCake(owner);
  const naver = await FakeChannel.connect(request, owner, 'naver');
  await naver.injectPhoto('Oh Taemin', PHOTO_PATH);
  await naver.injectMessage('Oh Taemin', 'Like this one. My number is 010-5550-0188');
  const inbox = new InboxPage(page);
  await openApp(owner);
  await inbox.openChat('Oh Taemin');
  await expect(inbox.thread.getByText('Like this one')).toBeVisible();

  await inbox.getButton('Create order from chat').click();
  await page.getByRole('checkbox', { name: 'Photo 1' }).click();
  await inbox.getButton('Continue with 1 photo').click();

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Oh Taemin');
  await expect(page.getByRole('textbox', { name: 'Phone' })).toHaveValue('010-5550-0188');
  await addOrderItem(page, 'Lettering cake', ['15 cm']);
  await pickPickupTime(page, getDateAfter(3), '14:00');
  await inbox.getButton('Save order').click();

  await inbox.getButton('Order #1 created from this chat').click();
  const [order] = (await owner.send('GET', '/orders')).items;
  expect(order).toMatchObject({ source: 'chat', channel: 'naver', photos: [expect.anything()] });

  await inbox.getButton('Open chat').click();
  await expect(inbox.thread.getByText('Like this one')).toBeVisible();
});

test('a reply written offline is pending, then delivered once', async ({
  page,
  context,
  request,
  owner,
  openApp,
}) => {
  const kakao = await FakeChannel.connect(request, owner, 'kakao');
  await kakao.injectMessage('Yoon Sua', 'Is Saturday free?');
  const inbox = new InboxPage(page);
  await openApp(owner);
  await inbox.tab.click();
  await expect(inbox.getRow('Yoon Sua')).toBeVisible();

  await context.setOffline(true);
  await inbox.getRow('Yoon Sua').click();
  await inbox.sendReply('Yes, it is!');
  await expect(inbox.thread.getByText('Pending')).toBeVisible();
  await context.setOffline(false);

  await expect(inbox.thread.getByText('Sent')).toBeVisible();
  await expect(inbox.thread.getByText('Yes, it is!')).toHaveCount(1);
  expect(await kakao.listReplies()).toMatchObject([{ text: 'Yes, it is!' }]);
});

test('a photo that failed to send is delivered by a retry', async ({
  page,
  request,
  owner,
  openApp,
}) => {
  const naver = await FakeChannel.connect(request, owner, 'naver');
  await naver.injectMessage('Oh Taemin', 'Can I see it?');
  await naver.post('send-outcome', { outcome: 'rejected' });
  const inbox = new InboxPage(page);
  await openApp(owner);
  await inbox.openChat('Oh Taemin');
  await inbox.choosePhoto(PHOTO_PATH);
  await inbox.getButton('Send photo').click();
  await expect(inbox.thread.getByText('Not sent.')).toBeVisible();

  await naver.post('send-outcome', { outcome: 'sent' });
  await inbox.getButton('Try again').click();

  await expect(inbox.thread.getByText('· Sent')).toBeVisible();
  expect(await naver.listReplies()).toMatchObject([{ image_url: expect.stringMatching(/\.jpg$/) }]);
});

test('an order through the form link appears in its chat and can be merged', async ({
  page,
  context,
  request,
  owner,
  openApp,
}) => {
  await createCake(owner);
  const instagram = await FakeChannel.connect(request, owner, 'instagram');
  await instagram.injectMessage('mina.bakes', 'How do I order?');
  const inbox = new InboxPage(page);
  await openApp(owner);
  await inbox.openChat('mina.bakes');
  await inbox.getButton('Send order form link').click();
  await expect(inbox.thread.getByText('Sent')).toBeVisible();

  const [reply] = await instagram.listReplies();
  const orderPage = new OrderPage(await context.newPage());
  await orderPage.page.goto(reply.text!.split('\n')[1]);
  await orderPage.addItem('Lettering cake', { choices: ['15 cm'] });
  await orderPage.goToReview({ name: 'Lee Mina' });
  await orderPage.placeOrder();

  await expect(inbox.getButton('Order #1 came in through the form')).toBeVisible();
  await inbox.getButton('Merge').click();
  await inbox.getButton('Yes, merge').click();
  await expect(page.getByRole('heading', { name: 'Lee Mina' })).toBeVisible();
  await expect(inbox.getButton('Merge')).toBeHidden();
});

test('scrolling up loads the history', async ({ page, request, owner, openApp }) => {
  const naver = await FakeChannel.connect(request, owner, 'naver');
  for (let number = 1; number <= 25; number++) {
    await naver.injectMessage('Oh Taemin', `Message ${number}.`);
  }
  const countUnread = async () =>
    (await owner.send('GET', '/conversations')).items[0]?.conversation.unread;
  await expect.poll(countUnread).toBe(25);
  const inbox = new InboxPage(page);
  await openApp(owner);
  await inbox.openChat('Oh Taemin');

  await inbox.thread.getByText('Message 6.').scrollIntoViewIfNeeded();
  await expect(inbox.thread.getByText('Message 1.')).toBeAttached();

  await inbox.getButton('Go to the latest message').click();
  await expect(inbox.thread.getByText('Message 25.')).toBeInViewport();
});

test('a search result opens at the matching message', async ({ page, request, owner, openApp }) => {
  const naver = await FakeChannel.connect(request, owner, 'naver');
  for (let number = 1; number <= 100; number++) {
    await naver.injectMessage('Oh Taemin', number === 15 ? 'No peanuts.' : `Message ${number}.`);
  }
  const countUnread = async () =>
    (await owner.send('GET', '/conversations')).items[0]?.conversation.unread;
  await expect.poll(countUnread).toBe(100);
  const inbox = new InboxPage(page);
  await openApp(owner);
  await inbox.tab.click();

  await page.getByRole('searchbox', { name: 'Search name or message' }).fill('peanut');
  await page.getByRole('button', { name: 'No peanuts.' }).click();

  await expect(inbox.thread.getByText('No peanuts.')).toBeInViewport();
});
