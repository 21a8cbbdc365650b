import type { Page } from '@playwright/test';

import type { Language } from './owner';
import { test } from './test';
import { type Device, VIEWPORTS } from './viewports';

const LOCALES: Record<Language, string> = { en: 'en-US', ko: 'ko-KR' };

export type Variant = {
  device: Device;
  language: Language;
  isPhone: boolean;
  /** Picks the text of the variant's language. */
  localize: (english: string, korean: string) => string;
  /** Writes build/screenshots/<device>-<language>/<name>.png. */
  capture: (page: Page, name: string) => Promise<void>;
};

/** Declares the tests of `declareTests` once per device and language, titled "phone-ko" etc. */
export function describeVariants(declareTests: (variant: Variant) => void): void {
  for (const device of Object.keys(VIEWPORTS) as Device[]) {
    for (const language of Object.keys(LOCALES) as Language[]) {
      test.describe(`${device}-${language}`, () => {
        test.use({
          viewport: VIEWPORTS[device],
          locale: LOCALES[language],
          contextOptions: { reducedMotion: 'reduce' },
        });
        declareTests({
          device,
          language,
          isPhone: VIEWPORTS[device].width < 700,
          localize: (english, korean) => (language === 'ko' ? korean : english),
          capture: (page, name) => saveScreenshot(page, `${device}-${language}/${name}`),
        });
      });
    }
  }
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
  );
  // JavaScript animations expose no completion signal to the page.
  await page.waitForTimeout(350);
  await page.screenshot({ path: `build/screenshots/${name}.png`, animations: 'disabled' });
}
