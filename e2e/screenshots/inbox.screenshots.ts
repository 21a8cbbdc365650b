import { FakeChannel, InboxPage } from '../support/inbox';
import { PHOTO_PATH } from '../support/orderPage';
import { createCake, createPublicOrder } from '../support/orders';
import { createOwner, signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { expect, test } from '../support/test';

describeVariants(({ isPhone, language, localize, capture }) => {
  const customerName = localize('Yoon Sua', '윤수아');
  const question = localize('Is Saturday free?', '토요일 예약 가능할까요?');
  const answer = localize('Yes, at 2 pm.', '네, 오후 2시 가능해요.');

  test('inbox of the demo shop', async ({ page, request, openApp }) => {
    const inbox = new InboxPage(page, language);
    const { texts, commonTexts } = inbox;
    const closeChat = () => (isPhone ? inbox.getButton(commonTexts.back).click() : undefined);
    await openApp(await signInToDemoShop(request, language));
    await inbox.tab.click();
    await expect(inbox.getRow('mina.bakes')).toBeVisible();
    await capture(page, 'inbox-list');

    const searchField = page.getByRole('searchbox', { name: texts.list.search });
    await searchField.fill(localize('cake', '케이크'));
    await capture(page, 'inbox-search');
    await inbox.getRow(localize('Seo Arin', '서아린')).click();
    await capture(page, 'inbox-search-match');
    await closeChat();
    await searchField.fill('tiramisu');
    await expect(page.getByText(commonTexts.noResults)).toBeVisible();
    await capture(page, 'inbox-no-results');
    await searchField.clear();

    await inbox.getRow(localize('Seo Arin', '서아린')).click();
    await expect(
      page.getByText(localize('Order details found', '주문 내용을 찾았어요')),
    ).toBeVisible();
    await capture(page, 'inbox-thread');
    await inbox.getButton(texts.message.openPhoto).click();
    await capture(page, 'inbox-image-viewer');
    await inbox.getButton(commonTexts.close).click();

    await inbox.getButton(texts.actions.createOrder).click();
    await page.getByRole('checkbox').click();
    await capture(page, 'inbox-order-photos');
    await inbox.getButton(commonTexts.close).click();

    await inbox.getButton(texts.savedReplies.title).click();
    await capture(page, 'inbox-saved-replies');
    await inbox.getButton(localize('Edit Parking', '주차 안내 수정')).click();
    await capture(page, 'inbox-saved-reply-editor');
    await inbox.getButton(commonTexts.cancel).click();
    await page.getByRole('button', { name: texts.savedReplies.freeDates }).click();
    await expect(inbox.input).not.toBeEmpty();
    await capture(page, 'inbox-free-dates');

    await closeChat();
    await inbox.getRow('haru_table').click();
    await capture(page, 'inbox-window-closing');
    await closeChat();
    await inbox.getRow('sweet.dami').click();
    await capture(page, 'inbox-window-closed');
  });

  test('empty inbox and reply states', async ({ page, context, request, openApp }) => {
    const inbox = new InboxPage(page, language);
    const { texts, commonTexts } = inbox;
    const owner = await createOwner(request, { language });
    await openApp(owner);
    await inbox.tab.click();
    await capture(page, 'inbox-no-channel');

    const instagram = await FakeChannel.connect(request, owner, 'instagram');
    await expect(page.getByText(texts.empty.noMessagesHint)).toBeVisible();
    await capture(page, 'inbox-empty');

    const longName = localize(
      'Seongsu-dong Community Choir Office Team',
      '성수동 주민 합창단 정기 연주회 준비 위원회 간식 담당 총무 김하은',
    );
    await instagram.injectMessage(longName, 'Oops', { messageId: 'unsent' });
    await instagram.injectMessage(longName, '', { messageId: 'unsent', kind: 'unsend' });
    await instagram.injectMessage(longName, '', { unsupported: 'on' });
    await instagram.injectMessage(longName, question);
    await inbox.getRow(longName).click();
    await expect(page.getByRole('button', { name: `${longName} ${question}` })).toBeHidden();
    await page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
    await inbox.getButton(texts.composer.attachPhoto).click();
    await page.getByRole('button', { name: commonTexts.photo.camera }).click();
    await expect(page.getByText(commonTexts.photo.permission.title)).toBeVisible();
    await capture(page, 'inbox-camera-denied');
    await inbox.getButton(commonTexts.cancel).click();
    await inbox.choosePhoto(PHOTO_PATH);
    await capture(page, 'inbox-photo-preview');
    await inbox.getButton(commonTexts.close).click();

    await instagram.post('expire');
    await inbox.sendReply(answer);
    await expect(page.getByText(texts.failure.channelDisconnected)).toBeVisible();
    const alertToast = page.getByRole('button', { name: localize('expired', '만료') });
    await expect(alertToast).toBeHidden({ timeout: 10_000 });
    await capture(page, 'inbox-failed-reply');

    await context.setOffline(true);
    await inbox.sendReply(localize('See you then!', '그때 뵐게요!'));
    await capture(page, 'inbox-offline');
    await inbox.input.fill(`${answer} `.repeat(80));
    await capture(page, 'inbox-too-long');
  });

  test('order and merge in a chat', async ({ page, request, openApp }) => {
    const inbox = new InboxPage(page, language);
    const { texts, commonTexts } = inbox;
    const owner = await createOwner(request, { language });
    const naver = await FakeChannel.connect(request, owner, 'naver');
    await naver.injectMessage('sua_0412', question);
    await openApp(owner);
    await inbox.openChat('sua_0412');
    await inbox.getButton(texts.actions.sendFormLink).click();
    await expect(inbox.thread.getByText(texts.message.sent)).toBeVisible();

    const [{ conversation }] = (await owner.send('GET', '/conversations')).items;
    const { chatToken } = conversation;
    await createPublicOrder(owner, await createCake(owner), { customerName, chatToken });
    await expect(inbox.getButton(texts.merge.accept)).toBeVisible();
    await expect(page.getByRole('button', { name: customerName })).toBeHidden({ timeout: 10_000 });
    await capture(page, 'inbox-merge-suggestion');

    await inbox.getButton(commonTexts.moreActions).click();
    await capture(page, 'inbox-chat-menu');
    await page.getByRole('button', { name: texts.merge.pick }).click();
    await page.getByRole('searchbox', { name: texts.merge.search }).fill('0142');
    const match = page.getByRole('dialog').getByRole('button', { name: customerName });
    await expect(match).toBeVisible();
    await capture(page, 'inbox-merge-picker');
    await match.click();
    await capture(page, 'inbox-merge-confirmation');
  });
});
