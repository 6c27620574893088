import type { TFunction } from 'i18next';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../rules/language';
import { datesIn, type Dates } from './dates';
import { phrasesIn, type Phrases } from './phrases';

/** Strings, dates and phrases in one language. */
export type Words = { language: Language; t: TFunction; dates: Dates; say: Phrases };

export function wordsIn(language: Language, t: TFunction): Words {
  return { language, t, dates: datesIn(language, t), say: phrasesIn(t) };
}

/** For the root alone. Everything below it reads the context, which costs far less. */
export function useCurrentWords(): Words {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => wordsIn(language, t), [language, t]);
}

export const WordsContext = createContext<Words | null>(null);

export function useWords(): Words {
  const words = useContext(WordsContext);
  if (!words) throw new Error('Words are provided by the app’s root');
  return words;
}
