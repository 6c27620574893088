const LANGUAGES = ['zh-Hans', 'en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

type PhoneLocale = {
  languageCode: string | null;
  languageScriptCode: string | null;
  languageRegionCode: string | null;
};

const TRADITIONAL_REGIONS = ['TW', 'HK', 'MO'];

function supportedAs(locale: PhoneLocale): Language | undefined {
  const { languageCode: code, languageScriptCode: script, languageRegionCode: region } = locale;
  if (code === 'en' || code === 'ko') return code;
  const simplified = script ? script === 'Hans' : !TRADITIONAL_REGIONS.includes(region ?? '');
  return code === 'zh' && simplified ? 'zh-Hans' : undefined;
}

export function firstSupportedLanguage(locales: readonly PhoneLocale[]): Language {
  return locales.map(supportedAs).find(Boolean) ?? 'en';
}
