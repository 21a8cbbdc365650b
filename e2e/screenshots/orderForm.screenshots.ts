import { orderForm as en } from '../../src/i18n/locales/en/orderForm';
import { orderForm as ko } from '../../src/i18n/locales/ko/orderForm';
import { createOwner, signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { openSecondarySection } from '../support/sections';
import { test } from '../support/test';

describeVariants(({ isPhone, language, localize, capture }) => {
  const text = { en, ko }[language];
  const closeButton = { name: localize('Close', '닫기'), exact: true };
  const saveButton = { name: localize('Save', '저장'), exact: true };

  test('order form', async ({ page, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    await openSecondarySection(page, 'OrderForm', language);
    await page.getByText(text.link.live).waitFor();
    await capture(page, 'order-form');

    await page.getByRole('button', { name: text.blocks.addItemQuestion }).scrollIntoViewIfNeeded();
    await capture(page, 'order-form-questions');
    await page.getByRole('button', { name: text.types.shortText }).click();
    await capture(page, 'order-form-item-question');
    await page.getByRole('button', closeButton).click();
    await page.getByRole('button', { name: text.types.checkbox }).click();
    await capture(page, 'order-form-choice-question');
    await page.getByRole('button', closeButton).click();

    await page.getByRole('button', { name: text.link.qrCode }).click();
    await capture(page, 'order-form-qr-code');
    await page.getByRole('button', closeButton).click();

    if (isPhone) {
      await page.getByRole('button', { name: text.preview.title }).click();
      await capture(page, 'order-form-preview');
    }
  });

  test('order form of a new shop', async ({ page, openApp, request }) => {
    await openApp(await createOwner(request, { language }));
    await page.route('**/order-form', route => route.abort());
    await openSecondarySection(page, 'OrderForm', language);
    const retryButton = page.getByRole('button', { name: localize('Try again', '다시 시도') });
    await retryButton.waitFor();
    await capture(page, 'order-form-error');
    await page.unroute('**/order-form');
    await retryButton.click();

    await page.getByRole('button', { name: text.blocks.addQuestion }).click();
    await page.getByRole('radio', { name: text.types.single }).click();
    await page.getByRole('button', saveButton).click();
    await capture(page, 'order-form-question-errors');
    await page.getByRole('radio', { name: text.types.date }).click();
    await page
      .getByRole('textbox', { name: text.editor.label })
      .fill(
        localize(
          'When is the birthday, anniversary or other occasion that this order is for?',
          '생일이나 기념일처럼 이번 주문으로 축하하려는 날짜가 있다면 언제인지 알려 주시겠어요?',
        ),
      );
    await page.getByRole('switch', { name: text.editor.required }).click();
    await page.getByRole('button', saveButton).click();
    await page.getByText(text.publish.draft).waitFor();
    await capture(page, 'order-form-draft');

    await page.getByRole('button', { name: text.publish.discard }).click();
    await page.getByText(text.publish.discardTitle).waitFor();
    await capture(page, 'order-form-discard');
    await page.getByRole('button', { name: localize('Cancel', '취소'), exact: true }).click();

    await page.getByRole('switch', { name: text.pause.switch }).click();
    await page.getByRole('textbox', { name: text.pause.notice }).fill(text.pause.noticePlaceholder);
    await capture(page, 'order-form-pause-dialog');
    await page.getByRole('button', { name: text.pause.title }).click();
    await page.getByRole('button', { name: text.pause.editNotice }).waitFor();
    await capture(page, 'order-form-paused');

    await page.getByText(text.pause.pausedToast).waitFor({ state: 'hidden' });
    await page.context().setOffline(true);
    await page.getByText(text.offline).waitFor();
    await capture(page, 'order-form-offline');
  });
});
