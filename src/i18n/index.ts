import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';

import type { ApiError } from '../api/errors';
import type { Language } from '../domain/language';
import * as en from './locales/en';
import * as ko from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type { Language };
export type ErrorCode = keyof typeof en.errors;

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { ...en }, ko: { ...ko } },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

export function resolveLanguage(locale: string): Language {
  return /^ko\b/i.test(locale.replace('_', '-')) ? 'ko' : 'en';
}

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Every list row calls this, and `useTranslation` copies the i18n instance on each mount. */
export function useLanguage(): Language {
  return resolveLanguage(useSyncExternalStore(subscribeToLanguage, () => i18n.language));
}

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(en.errors, code);
}

/** Translates `code`, or `fallbackCode` when this version of the app does not know it. */
export function translateErrorCode(code: unknown, fallbackCode: ErrorCode = 'unknown'): string {
  return i18n.t(isErrorCode(code) ? code : fallbackCode, { ns: 'errors' });
}

/** Explains a failed request, by its first field error if the app knows that code. */
export function getErrorMessage(error: unknown): string {
  const { code, fieldErrors } = (error ?? {}) as Partial<ApiError>;
  const fieldCode = fieldErrors?.[0]?.code;
  return translateErrorCode(isErrorCode(fieldCode) ? fieldCode : code);
}
