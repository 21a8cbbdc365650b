import { render, screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { ServicesContext } from '../services';
import { createTestServices } from '../testing/createTestServices';
import { getErrorMessage, i18n } from '.';
import { LanguageProvider } from './LanguageProvider';
import * as en from './locales/en';
import * as ko from './locales/ko';

function SaveLabel() {
  return <Text>{useTranslation().t('save')}</Text>;
}

function listStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listStrings(value, `${prefix}${key}.`),
  );
}

test.each([
  { deviceLocale: 'ko-KR', storedLanguage: null, expected: '저장' },
  { deviceLocale: 'kok-IN', storedLanguage: null, expected: 'Save' },
  { deviceLocale: 'ko-KR', storedLanguage: 'en', expected: 'Save' },
  { deviceLocale: 'ko-KR', storedLanguage: 'corrupt', expected: '저장' },
])(
  'shows $expected on a $deviceLocale device that stored $storedLanguage',
  async ({ deviceLocale, storedLanguage, expected }) => {
    const services = createTestServices({ getDeviceLocale: () => deviceLocale });
    await services.storage.setItem('language', storedLanguage);

    render(
      <ServicesContext value={services}>
        <LanguageProvider>
          <SaveLabel />
        </LanguageProvider>
      </ServicesContext>,
    );

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('explains an error code that this version does not know', async () => {
  await i18n.changeLanguage('en');

  expect(getErrorMessage({ code: 'added_later' })).toBe(en.errors.unknown);
});

test('Korean strings use only the parameters of their English counterparts', () => {
  const englishStrings = new Map(listStrings(en));
  const unknownParameters = listStrings(ko).flatMap(([key, text]) =>
    (text.match(/{{\w+}}/g) ?? [])
      // Every plural form receives `count`, even when English spells the number out.
      .filter(
        parameter => parameter !== '{{count}}' && !englishStrings.get(key).includes(parameter),
      )
      .map(parameter => `${key} ${parameter}`),
  );

  expect(unknownParameters).toEqual([]);
});

test.each([
  'unavailable',
  'unknown_question',
  'exceeds_amount_paid',
  'refund_due',
  'order_not_deletable',
])('explains the server error %s', async code => {
  await i18n.changeLanguage('en');

  expect(getErrorMessage({ code })).not.toBe(en.errors.unknown);
});
