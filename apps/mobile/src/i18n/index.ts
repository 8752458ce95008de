import type { Language } from '@porukam/api';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './locales/en';
import * as ru from './locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ru' ? 'ru' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, ru: { translation: { ...ru } } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'ru' ? 'ru' : 'en';
}
