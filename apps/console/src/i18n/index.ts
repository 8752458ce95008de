import type { Language } from '@porukam/api';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_STORAGE_KEY = 'console:language';

function getInitialLanguage(): Language {
  const preference = localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? navigator.language;
  return preference.startsWith('ru') ? 'ru' : 'en';
}

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ru: { translation: ru } },
  lng: getInitialLanguage(),
  initAsync: false,
  // React escapes the text.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language) {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18n.changeLanguage(language);
}
