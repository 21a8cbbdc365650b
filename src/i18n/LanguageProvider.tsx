import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import { useServices } from '../services';
import { i18n, resolveLanguage, type Language } from '.';

const STORAGE_KEY = 'language';

export type LanguagePreference = Language | 'device';

interface LanguageSetting {
  preference: LanguagePreference;
  changePreference(preference: LanguagePreference): Promise<void>;
}

const LanguageSettingContext = createContext<LanguageSetting | null>(null);

/** Applies the stored language, or the device's, before it renders `children`. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { storage, getDeviceLocale } = useServices();
  const [preference, setPreference] = useState<LanguagePreference>();

  const applyPreference = useCallback(
    async (value: LanguagePreference) => {
      await i18n.changeLanguage(value === 'device' ? resolveLanguage(getDeviceLocale()) : value);
      setPreference(value);
    },
    [getDeviceLocale],
  );

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      stored => applyPreference(stored === 'ko' || stored === 'en' ? stored : 'device'),
      () => applyPreference('device'),
    );
  }, [storage, applyPreference]);

  const setting = useMemo(
    () =>
      preference && {
        preference,
        changePreference: async (value: LanguagePreference) => {
          await applyPreference(value);
          await storage.setItem(STORAGE_KEY, value);
        },
      },
    [preference, applyPreference, storage],
  );

  return setting ? (
    <LanguageSettingContext value={setting}>{children}</LanguageSettingContext>
  ) : null;
}

export function useLanguageSetting(): LanguageSetting {
  const setting = useContext(LanguageSettingContext);
  if (!setting) {
    throw new Error('useLanguageSetting requires a LanguageProvider');
  }
  return setting;
}
