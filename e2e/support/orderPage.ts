import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { en } from '../../web/src/i18n/en';
import { ko } from '../../web/src/i18n/ko';
import { getDateAfter } from './orders';
import type { Language, Owner } from './owner';

export const PHOTO_PATH = 'server/dev/demo/photos/lettering-cake.png';

export type ItemOptions = {
  choices?: string[];
  quantity?: number;
  /** Text answers by question label. */
  answers?: Record<string, string>;
  photoPath?: string;
};

type Customer = { name?: string; phone?: string };

export function buildQuestion(values: object) {
  const defaults = { type: 'shortText', helpText: '', required: false, choices: [] };
  return { id: randomUUID(), maxLength: null, menuItemIds: [], ...defaults, ...values };
}

/** Publishes a form. A string is a standard block; an object is a question. */
export function publishForm(owner: Owner, entries: (string | object)[]): Promise<unknown> {
  const blocks = entries.map(entry =>
    typeof entry === 'string'
      ? { type: entry, question: null }
      : { type: 'question', question: entry },
  );
  return owner.send('POST', '/order-form/publish', { blocks });
}

/** Drives the customer's order page. `language` is the shop's. */
export class OrderPage {
  readonly texts: typeof en;
  readonly sheet: Locator;
  readonly continueButton: Locator;

  constructor(readonly page: Page, language: Language = 'en') {
    this.texts = { en, ko }[language];
    this.sheet = page.getByRole('dialog');
    this.continueButton = page.getByRole('main').locator('button[type=submit]');
  }

  async open(owner: Owner): Promise<void> {
    await this.page.goto(`/s/${owner.shop.slug}`);
  }

  getStepTitle(step: 'menu' | 'pickup' | 'details' | 'questions' | 'review'): Locator {
    return this.page.getByRole('heading', { name: this.texts.steps[step].title });
  }

  async openItem(itemName: string): Promise<void> {
    const name = this.texts.menu.addItem.replace('{{itemName}}', itemName);
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async fillSheet({ choices = [], quantity = 1, answers = {}, photoPath }: ItemOptions) {
    for (const choice of choices) {
      await this.sheet.getByText(choice, { exact: true }).check();
    }
    for (const [label, text] of Object.entries(answers)) {
      await this.sheet.getByRole('textbox', { name: label }).fill(text);
    }
    if (photoPath) {
      await this.sheet.getByLabel(this.texts.photos.add).setInputFiles(photoPath);
      await expect(this.sheet.getByRole('img')).toBeVisible();
    }
    for (let count = 1; count < quantity; count++) {
      await this.sheet.getByRole('button', { name: this.texts.cart.increase }).click();
    }
  }

  async saveSheet(): Promise<void> {
    await this.sheet.locator('button[type=submit]').click();
  }

  async addItem(itemName: string, options: ItemOptions = {}): Promise<void> {
    await this.openItem(itemName);
    await this.fillSheet(options);
    await this.saveSheet();
    await expect(this.sheet).toBeHidden();
  }

  async goToNextStep(): Promise<void> {
    await this.continueButton.click();
  }

  /** Pages the calendar to the month of `date` (YYYY-MM-DD) and returns its radio button. */
  async findDate(date: string): Promise<Locator> {
    const days = this.page.getByRole('radiogroup', { name: this.texts.pickup.date });
    const firstShownDate = (await days.getByRole('radio').first().getAttribute('value'))!;
    if (date.slice(0, 7) === firstShownDate.slice(0, 7)) {
      return days.locator(`[value="${date}"]`);
    }
    const { previousMonth, nextMonth } = this.texts.pickup;
    const name = date < firstShownDate ? previousMonth : nextMonth;
    await this.page.getByRole('button', { name }).click();
    return this.findDate(date);
  }

  async pickTime(date = getDateAfter(3), time = '14:00'): Promise<void> {
    await (await this.findDate(date)).check();
    await this.page.getByRole('radio', { name: time, exact: true }).check();
  }

  /** Fills the name and phone, and gives every consent. */
  async fillDetails({ name = 'Kim Seoyeon', phone = '010-5550-0142' }: Customer = {}) {
    const { details } = this.texts;
    await this.page.getByRole('textbox', { name: details.name, exact: true }).fill(name);
    await this.page.getByRole('textbox', { name: details.phone, exact: true }).fill(phone);
    await this.page.getByRole('checkbox', { name: details.privacyConsent }).check();
    const refundConsent = this.page.getByRole('checkbox', { name: details.refundPolicyConsent });
    if (await refundConsent.isVisible()) {
      await refundConsent.check();
    }
  }

  /** Goes from a filled cart to the review step of a form with the standard block order. */
  async goToReview({ date, time, ...customer }: Customer & { date?: string; time?: string } = {}) {
    await this.goToNextStep();
    await this.pickTime(date, time);
    await this.goToNextStep();
    await this.fillDetails(customer);
    await this.goToNextStep();
    await expect(this.getStepTitle('review')).toBeVisible();
  }

  async placeOrder(): Promise<void> {
    await this.page.getByRole('button', { name: this.texts.review.placeOrder }).click();
    const name = this.texts.status.requested.title;
    await expect(this.page.getByRole('heading', { name })).toBeVisible();
  }
}
