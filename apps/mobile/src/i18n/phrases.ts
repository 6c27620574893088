import type { TFunction } from 'i18next';

import type { Subject } from '../rules/training';
import { HEIGHT, toFeetAndInches, toShown, WEIGHT, type UnitSystem } from '../rules/units';

export type Phrases = {
  list: (items: readonly string[], lastJoint?: 'and' | 'or') => string;
  labelled: (label: string, value: string) => string;
  /** These two are for the middle of a sentence. */
  subject: (subject: Subject) => string;
  subjects: (subjects: readonly Subject[], lastJoint?: 'and') => string;
  weight: (kg: number, units: UnitSystem) => string;
  height: (cm: number, units: UnitSystem) => string;
};

export const WEIGHT_UNITS = { metric: 'kg', imperial: 'lb' } as const;

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function percent(value: number): string {
  return `${value.toFixed(1)}%`;
}

export function phrasesIn(t: TFunction): Phrases {
  // Hermes has no Intl.ListFormat.
  const list: Phrases['list'] = (items, lastJoint) => {
    if (!lastJoint || items.length < 2) return items.join(t('formats.comma'));
    return t(`formats.${lastJoint}`, {
      most: list(items.slice(0, -1)),
      last: list(items.slice(-1)),
    });
  };
  const subject: Phrases['subject'] = (key) => t(`subject.${key}`).toLowerCase();

  return {
    list,
    subject,
    subjects: (subjects, lastJoint) => list(subjects.map(subject), lastJoint),
    labelled: (label, value) => t('formats.labelled', { label, value }),
    weight: (kg, units) =>
      t(`amount.${WEIGHT_UNITS[units]}`, { value: toShown(WEIGHT, units, kg) }),
    height(cm, units) {
      const value = toShown(HEIGHT, units, cm);
      if (units === 'metric') return t('amount.cm', { value });
      return t('amount.feetAndInches', toFeetAndInches(value));
    },
  };
}
