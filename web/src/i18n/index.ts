import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../../../src/domain/language';
import { readStoredValue, writeStoredValue } from '../storage';
import { en } from './en';
import { ko } from './ko';

const STORAGE_KEY = 'danji:language';

export function initializeTranslations(): void {
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  i18next.use(initReactI18next).init({
    // The server sets the document's language to the shop's.
    lng: readStoredValue<Language>(STORAGE_KEY) ?? document.documentElement.lang,
    resources: { en: { translation: en }, ko: { translation: ko } },
    // React escapes rendered text.
    interpolation: { escapeValue: false },
  });
}

export function selectLanguage(language: Language): void {
  writeStoredValue(STORAGE_KEY, language);
  i18next.changeLanguage(language);
}
