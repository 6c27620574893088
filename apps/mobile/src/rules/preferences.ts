import type { LanguageChoice } from './language';

export const APPEARANCES = ['dark', 'light', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const ACCENTS = ['ember', 'gold', 'rose', 'orchid', 'lime'] as const;
export type Accent = (typeof ACCENTS)[number];

/** Small flags that belong to this phone and are needed before the diary opens. */
export type Preferences = {
  language: LanguageChoice;
  appearance: Appearance;
  accent: Accent;
  backupPreparedAt: number | null;
  /** The last backup, restore or dismissal. Home's offer of a backup counts from here. */
  backupSettledAt: number | null;
};

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  appearance: 'dark',
  accent: 'ember',
  backupPreparedAt: null,
  backupSettledAt: null,
};
