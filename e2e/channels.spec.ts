import type { Page } from '@playwright/test';

import { signInToInstagram } from './support/channels';
import { openSecondarySection } from './support/sections';
import { expect, test } from './support/test';

/** An alert's toast is also a button that starts with the channel's name, but is not selectable. */
function getChannelRow(page: Page, name: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .and(page.locator('[aria-selected]'));
}

test('Instagram is connected, expires and is reconnected from the Inbox banner', async ({
  page,
  owner,
  openApp,
  request,
}) => {
  const { slug } = owner.shop;
  await openApp(owner);
  await openSecondarySection(page, 'Settings');
  await getChannelRow(page, 'Instagram').click();

  await signInToInstagram(page, slug);
  await expect(page.getByText(`@${slug}`)).toBeVisible();

  await page.getByRole('tab', { name: 'Inbox' }).click();
  await request.post('/dev/channels/expire', { form: { slug, channel: 'instagram' } });
  await expect(page.getByText('Instagram connection expired')).toBeVisible();
  await expect(page.getByText('Instagram is disconnected.')).toBeVisible();
  await page.getByRole('button', { name: 'Reconnect', exact: true }).click();
  await expect(getChannelRow(page, 'Instagram')).toContainText('Expired');

  await signInToInstagram(page, slug);
  await expect(getChannelRow(page, 'Instagram')).toContainText('Connected');
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(page.getByText('Instagram is disconnected.')).toBeHidden();
});

test('Naver is connected once a message arrives at the address that the app shows', async ({
  page,
  owner,
  openApp,
  request,
}) => {
  await openApp(owner);
  await openSecondarySection(page, 'Settings');
  await getChannelRow(page, 'Naver TalkTalk').click();

  await page.getByLabel('Authorization key').fill(`key-${owner.shop.slug}`);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(getChannelRow(page, 'Naver TalkTalk')).toContainText('Finish setup');

  const webhookUrl = await page.getByText(/\/webhooks\//).innerText();
  await request.post(webhookUrl, { data: [{ kind: 'message', thread_id: 'a', text: 'Hello' }] });
  await expect(getChannelRow(page, 'Naver TalkTalk')).toContainText('Last message');
});
