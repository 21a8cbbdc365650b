import type { Page } from '@playwright/test';

import { buildBankAlert } from '../support/deposits';
import { createCake, createPublicOrder } from '../support/orders';
import { createOwner, signInToDemoShop } from '../support/owner';
import { describeVariants } from '../support/screenshots';
import { test } from '../support/test';

describeVariants(({ language, localize, capture }) => {
  const pressButton = (page: Page, english: string, korean: string) =>
    page
      .getByRole('button', { name: localize(english, korean), exact: true })
      .first()
      .click();
  const showView = (page: Page, english: string, korean: string) =>
    page.getByRole('radio', { name: localize(english, korean) }).click();

  async function openPayments(page: Page) {
    await page
      .getByRole('tab', { name: new RegExp(`^${localize('Orders', '주문')}[^서]*$`) })
      .click();
    await pressButton(page, 'Payments', '입금 관리');
  }

  test('deposits', async ({ page, context, openApp, request, advanceClock }) => {
    const owner = await createOwner(request, { language });
    await owner.send('PATCH', '/shop', { paymentDeadlineHours: 6 });
    const cake = await createCake(owner, { name: localize('Lettering cake', '레터링 케이크') });
    for (const [index, customerName] of ['한도윤', '오세빈', '문채린', '류다온'].entries()) {
      const phone = `010-5550-010${index}`;
      await createPublicOrder(owner, cake, { customerName, phone, cashReceiptNumber: phone });
    }
    await advanceClock(7);
    await openApp(owner);
    await openPayments(page);
    await capture(page, 'payments-paste');

    const alertsField = page.getByRole('textbox', { name: localize('Bank alerts', '입금 알림') });
    await alertsField.fill(Array(201).fill(buildBankAlert('한도윤', '32,000')).join('\n'));
    await pressButton(page, 'Find orders', '주문 찾기');
    await page.getByText(localize('up to 200 deposits', '200건까지')).waitFor();
    await capture(page, 'payments-too-many-deposits');

    const alerts = [
      buildBankAlert('한도윤', '32,000', '14:20'),
      buildBankAlert('오세빈0101', '32,000', '14:25'),
      buildBankAlert('문채린', '10,000', '14:30'),
      buildBankAlert('배정호', '45,000', '14:35'),
      '[Web발신]\n신한 01/11 15:02 110-***-123456 출금 18,000 잔액 1,027,000 우유배달',
    ];
    await alertsField.fill(alerts.join('\n'));
    await pressButton(page, 'Find orders', '주문 찾기');
    await page.getByText('+', { exact: false }).first().waitFor();
    await capture(page, 'payments-matches');

    await pressButton(page, 'Record 2 payments', '2건 입금 확인');
    await page.getByText(localize('Recently matched', '최근 확인한 입금')).scrollIntoViewIfNeeded();
    await capture(page, 'payments-recorded');

    await page
      .getByText(localize('2 payments recorded', '2건을 기록했어요'))
      .waitFor({ state: 'hidden' });
    await pressButton(page, 'Undo', '되돌리기');
    await capture(page, 'payments-undo');
    await pressButton(page, 'Cancel', '취소');

    await pressButton(page, 'Find another order', '다른 주문 찾기');
    await capture(page, 'payments-order-picker');
    await page.keyboard.press('Escape');

    await showView(page, 'Unpaid', '미입금');
    await capture(page, 'payments-unpaid');
    await showView(page, 'Refunds', '환불');
    await page.getByText(localize('No refunds due', '환불할 주문이 없어요')).waitFor();
    await capture(page, 'payments-no-refunds');
    await showView(page, 'Receipts', '현금영수증');
    await context.setOffline(true);
    await capture(page, 'payments-cash-receipts-offline');
  });

  test('order drafts', async ({ page, openApp, request }) => {
    await openApp(await signInToDemoShop(request, language));
    await page
      .getByRole('button', { name: localize('New order', '새 주문') })
      .first()
      .click();
    await page
      .getByRole('button', { name: localize('Fill in from a chat', '채팅 내용으로 채우기') })
      .click();
    const field = page.getByRole('textbox', {
      name: localize('Customer’s message', '손님 메시지'),
    });
    await field.fill(localize('How much is a cake?', '케이크 얼마예요?'));
    await pressButton(page, 'Fill in', '채우기');
    await page.getByText(localize('No order details', '찾지 못했어요')).waitFor();
    await capture(page, 'draft-nothing-found');

    await field.fill(
      localize(
        'Name: Yoon Sua\nPhone: 010-5550-0188\nPickup: in 5 days, 2-4 pm\nCake: Lettering cake 18 cm, vanilla\nLettering: Happy 60th, Mum',
        '성함: 윤수아\n연락처: 010-5550-0188\n픽업: 5일 뒤 2시~4시\n메뉴: 레터링 케이크 2호 바닐라\n문구: 엄마 환갑 축하해요',
      ),
    );
    await pressButton(page, 'Fill in', '채우기');
    await field.waitFor({ state: 'hidden' });
    await capture(page, 'draft-in-editor');
  });
});
