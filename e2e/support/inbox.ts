import { readFileSync } from 'node:fs';

import { expect, type APIRequestContext, type Locator, type Page } from '@playwright/test';

import { common as enCommon } from '../../src/i18n/locales/en/common';
import { inbox as enInbox } from '../../src/i18n/locales/en/inbox';
import { common as koCommon } from '../../src/i18n/locales/ko/common';
import { inbox as koInbox } from '../../src/i18n/locales/ko/inbox';
import type { Language, Owner } from './owner';

type ChannelName = keyof typeof enCommon.channel;

/** Drives one of a shop's fake channels through the control page's routes. */
export class FakeChannel {
  private readonly fields: { slug: string; channel: ChannelName };

  constructor(private readonly request: APIRequestContext, owner: Owner, channel: ChannelName) {
    this.fields = { slug: owner.shop.slug, channel };
  }

  static async connect(request: APIRequestContext, owner: Owner, channel: ChannelName) {
    const fakeChannel = new FakeChannel(request, owner, channel);
    await fakeChannel.post('connect');
    return fakeChannel;
  }

  async post(action: string, fields = {}): Promise<void> {
    const multipart = { ...this.fields, ...fields };
    const response = await this.request.post(`/dev/channels/${action}`, { multipart });
    await expect(response).toBeOK();
  }

  injectMessage(name: string, text: string, fields = {}): Promise<void> {
    return this.post('inject', { name, text, ...fields });
  }

  injectPhoto(name: string, path: string): Promise<void> {
    const image = { name: 'photo.png', mimeType: 'image/png', buffer: readFileSync(path) };
    return this.post('inject', { name, image });
  }

  async listReplies(): Promise<{ text: string | null; image_url: string | null }[]> {
    return (await this.request.get('/dev/channels/replies', { params: this.fields })).json();
  }
}

/** Drives the app's Inbox section. `language` is the app's. */
export class InboxPage {
  readonly texts: typeof enInbox;
  readonly commonTexts: typeof enCommon;
  readonly tab: Locator;
  readonly thread: Locator;
  readonly input: Locator;

  constructor(readonly page: Page, language: Language = 'en') {
    this.texts = { en: enInbox, ko: koInbox }[language];
    this.commonTexts = { en: enCommon, ko: koCommon }[language];
    this.tab = page.getByRole('tab', { name: this.commonTexts.sections.Inbox });
    this.thread = page.getByRole('log', { name: this.texts.thread.label });
    const inputLabel = this.texts.composer.placeholder.replace('{{channel}}', '').trim();
    this.input = page.getByRole('textbox', { name: inputLabel });
  }

  getRow(customerName: string): Locator {
    return this.page.getByRole('button', { name: `${customerName}, ` });
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openChat(customerName: string): Promise<void> {
    await this.tab.click();
    await this.getRow(customerName).click();
  }

  async sendReply(text: string): Promise<void> {
    await this.input.fill(text);
    await this.getButton(this.texts.composer.send).click();
  }

  async choosePhoto(path: string): Promise<void> {
    await this.getButton(this.texts.composer.attachPhoto).click();
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: this.commonTexts.photo.library }).click();
    await (await fileChooser).setFiles(path);
  }
}
