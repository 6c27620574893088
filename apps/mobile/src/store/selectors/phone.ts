import type { Language, LanguageChoice } from '../../rules/language';
import type { Preferences } from '../../rules/preferences';
import type { State } from '../state';

export const selectPreferences = (state: State): Preferences => state.phone.preferences;

export const selectRemindersBlocked = (state: State): boolean => state.phone.remindersBlocked;

export function selectLanguageChoice(state: State): LanguageChoice {
  return (state.diary.pulse?.profile ?? state.phone.preferences).language;
}

export function selectLanguage(state: State): Language {
  const choice = selectLanguageChoice(state);
  return choice === 'system' ? state.phone.systemLanguage : choice;
}
