import { useSyncExternalStore } from 'react';

import { signal } from '../../../../dev/standIns/signal';

export const phoneLanguage = signal('en-US');

beforeEach(() => phoneLanguage.set('en-US'));

export function localeOf(tag) {
  const { language, script = null, region = null } = new Intl.Locale(tag);
  return { languageCode: language, languageScriptCode: script, languageRegionCode: region };
}

export const useLocales = () => [
  localeOf(useSyncExternalStore(phoneLanguage.subscribe, phoneLanguage.get)),
];

export const getCalendars = () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }];
