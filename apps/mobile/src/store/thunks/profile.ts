import type { BadgeKey } from '../../rules/badges';
import type { LanguageChoice } from '../../rules/language';
import type { Profile } from '../../rules/profile';
import { selectIsOnboarded } from '../selectors/diary';
import { selectLanguageChoice } from '../selectors/phone';
import type { Thunk } from '../state';
import { amendProfile, writeProfile, writeWeighIn } from '../transactions/profile';
import { commit } from './access';
import { changePreferences } from './preferences';

/** The first save completes onboarding. */
export function saveProfile(details: Omit<Profile, 'language'>): Thunk<BadgeKey[]> {
  return (dispatch, getState) => {
    const profile = { ...details, language: selectLanguageChoice(getState()) };
    return dispatch(commit((visit) => writeProfile(visit, profile)));
  };
}

export function changeProfile(change: Partial<Profile>): Thunk<BadgeKey[]> {
  return commit((visit) => amendProfile(visit, change));
}

export function weighIn(weightKg: number): Thunk<BadgeKey[]> {
  return commit((visit) => writeWeighIn(visit, weightKg));
}

export function chooseLanguage(language: LanguageChoice): Thunk {
  return async (dispatch, getState) => {
    if (selectIsOnboarded(getState())) await dispatch(changeProfile({ language }));
    await dispatch(changePreferences({ language }));
  };
}
