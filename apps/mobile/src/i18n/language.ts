import { LANGUAGES, type Language } from '@homnay/contracts';
import { createInstance, type i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Services } from '../native';
import { useServices } from '../state';
import { TRANSLATIONS } from './locales';

const LANGUAGE_KEY = 'language';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  vi: 'Tiếng Việt',
  es: 'Español',
  fr: 'Français',
};

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Resolves with the user's choice, else the device's first supported language, else English. */
export async function loadLanguage({
  preferences,
  getDeviceLocale,
}: Pick<Services, 'preferences' | 'getDeviceLocale'>): Promise<Language> {
  // No screen renders without a language, so a storage failure must not reject.
  const storedCode = await preferences.getItem(LANGUAGE_KEY).catch(() => null);
  return [storedCode, ...getDeviceLocale().languageCodes].find(isLanguage) ?? 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }])
    ),
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  // `formatDate` capitalizes month names, which only English does inside a sentence.
  i18n.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());
  return i18n;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Returns a function that switches the language at once and stores it on this phone. */
export function useChangeLanguage(): (language: Language) => Promise<void> {
  const { i18n } = useTranslation();
  const { preferences } = useServices();
  return async language => {
    await i18n.changeLanguage(language);
    await preferences.setItem(LANGUAGE_KEY, language);
  };
}
