import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../rules/language';
import { datesIn, type Dates } from './dates';
import { phrasesIn, type Phrases } from './phrases';

/** Strings, dates and phrases in one language. */
export type Words = { language: Language; t: TFunction; dates: Dates; say: Phrases };

export function wordsIn(language: Language, t: TFunction): Words {
  return { language, t, dates: datesIn(language, t), say: phrasesIn(t) };
}

export function useWords(): Words {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => wordsIn(language, t), [language, t]);
}
