import type { en } from './en';

type Translated<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Translated<Texts[Key]>;
};

/**
 * Every language has every English key. That includes `_one`, which Hermes picks for a count of 1
 * in any language, as it has no plural rules.
 */
export type Strings = Translated<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
