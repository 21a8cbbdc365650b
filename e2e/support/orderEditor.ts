import type { Page } from '@playwright/test';

import { formatSeoulDate } from '../../src/domain/dateFormat';
import { getMonth } from '../../src/domain/seoulTime';
import { getDateAfter } from './orders';
import type { Language } from './owner';

/** Picks an upcoming date and a slot in an order editor whose calendar shows the current month. */
export async function pickPickupTime(
  page: Page,
  date: string,
  time: string,
  language: Language = 'en',
): Promise<void> {
  if (getMonth(date) !== getMonth(getDateAfter(0))) {
    await page.getByRole('button', { name: /^(Next month|다음 달)$/ }).click();
  }
  const dateLabel = new RegExp(`^${formatSeoulDate(date, 'long', language)}(,|$)`);
  await page.getByRole('button', { name: dateLabel }).click();
  await page.getByRole('radio', { name: time }).click();
}

export async function addOrderItem(page: Page, name: string, choices: string[]): Promise<void> {
  await page.getByRole('button', { name: /^(Add item|상품 추가)$/ }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  const line = page.getByRole('group', { name }).last();
  for (const choice of choices) {
    await line.getByRole('radio', { name: choice }).click();
  }
}
