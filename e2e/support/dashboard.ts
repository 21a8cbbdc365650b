import { expect, type Locator, type Page } from '@playwright/test';

import { formatSeoulDate } from '../../src/domain/dateFormat';
import { getMonth } from '../../src/domain/seoulTime';
import * as en from '../../src/i18n/locales/en';
import * as ko from '../../src/i18n/locales/ko';
import { getDateAfter } from './orders';
import type { Language } from './owner';

/** Drives the Dashboard and its order detail pane. */
export class Dashboard {
  readonly texts: typeof en;
  readonly detail: Locator;
  readonly dialog: Locator;

  constructor(readonly page: Page, readonly language: Language = 'en') {
    this.texts = { en, ko }[language];
    this.detail = page.getByRole('region', { name: /#\d+/ });
    this.dialog = page.getByRole('dialog');
  }

  async openCalendar(): Promise<void> {
    await this.page.getByRole('button', { name: this.texts.dashboard.chooseDate }).click();
  }

  /** Selects `date`, which is in this month or the next, while today is selected. */
  async selectDate(date: string): Promise<void> {
    await this.openCalendar();
    if (getMonth(date) !== getMonth(getDateAfter(0))) {
      await this.dialog.getByRole('button', { name: this.texts.common.nextMonth }).click();
    }
    const name = `${formatSeoulDate(date, 'long', this.language)},`;
    await this.dialog.getByRole('button', { name }).click();
    await expect(this.dialog).toBeHidden();
  }

  /** Only an order card has an amount after the customer's name. */
  getCard(customerName: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`${customerName}.*\\d,\\d{3}`) });
  }

  async openOrder(customerName: string, date?: string): Promise<void> {
    if (date) {
      await this.selectDate(date);
    }
    await this.getCard(customerName).click();
    await expect(this.detail).toBeVisible();
  }

  getAction(action: keyof typeof en.orderDetail.actions, scope = this.detail): Locator {
    return scope.getByRole('button', { name: this.texts.orderDetail.actions[action], exact: true });
  }

  async openMenu(): Promise<void> {
    await this.detail.getByRole('button', { name: this.texts.common.moreActions }).click();
  }

  async expectStatus(status: keyof typeof en.orderDetail.status): Promise<void> {
    const { progress, status: labels } = this.texts.orderDetail;
    const name = progress.replace('{{status}}', labels[status]);
    await expect(this.detail.getByRole('img', { name })).toBeVisible();
  }
}
