import type { Page } from '@playwright/test';

import { common as en } from '../../src/i18n/locales/en/common';
import { common as ko } from '../../src/i18n/locales/ko/common';
import type { Language } from './owner';

/** Opens a section that has a sidebar entry on a tablet and is listed under More on a phone. */
export async function openSecondarySection(
  page: Page,
  section: 'OrderForm' | 'Messages' | 'Settings',
  language: Language = 'en',
): Promise<void> {
  const { sections } = { en, ko }[language];
  const isPhone = page.viewportSize()!.width < 700;
  if (isPhone) {
    await page.getByRole('tab', { name: sections.More }).click();
  }
  const name = new RegExp(`^${sections[section]}( |$)`);
  await page
    .getByRole(isPhone ? 'button' : 'tab', { name })
    .last()
    .click();
}
