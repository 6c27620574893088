import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../rules/language';
import { en } from './strings/en';
import { ko } from './strings/ko';
import { zhHans } from './strings/zh-Hans';

/** Each language in its own words, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  'zh-Hans': '简体中文',
  en: 'English',
  ko: '한국어',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {
    en: { translation: en },
    'zh-Hans': { translation: zhHans },
    ko: { translation: ko },
  },
  initAsync: false,
  // Nothing here is HTML.
  interpolation: { escapeValue: false },
});

export function speak(language: Language): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
