import type { Language } from '../../rules/language';
import type { Subject } from '../../rules/training';
import en from './en.json';
import ko from './ko.json';
import zhHans from './zh-Hans.json';

/** The body is markdown. */
type Guide = { title: string; summary: string; body: string };

export const GUIDES: Record<Language, Record<Subject, Guide>> = { en, ko, 'zh-Hans': zhHans };
