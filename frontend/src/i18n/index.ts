// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@odomark/core';
import { getLocales } from 'expo-localization';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

function deviceLanguage(): Language {
  const preferred = getLocales().map((locale) => locale.languageCode);
  return preferred.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}

const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: en }, fr: { translation: fr }, de: { translation: de } },
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

/** For code outside React. Components take `useT`, which renders them again when the language changes. */
export const t: Translate = i18n.t;

export function useT(): Translate {
  return useTranslation().t;
}

export function currentLanguage(): Language {
  return i18n.language as Language;
}

export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}

/** Null follows the device. */
export function applyLanguage(choice: Language | null): void {
  const language = choice ?? deviceLanguage();
  if (language !== currentLanguage()) void i18n.changeLanguage(language);
}

/** Calls back with the current language and on each change. */
export function watchLanguage(listener: (language: Language) => void): void {
  listener(currentLanguage());
  i18n.on('languageChanged', () => listener(currentLanguage()));
}
