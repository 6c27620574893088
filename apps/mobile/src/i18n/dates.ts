import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/ko';
import 'moment/locale/zh-cn';

import {
  calendarMoment,
  daysBetween,
  isSameMonth,
  yearOf,
  type Day,
  type Time,
} from '../rules/days';
import type { Language } from '../rules/language';

// Importing a locale makes it the global one.
moment.locale('en');

const MOMENT_LOCALES: Record<Language, string> = { en: 'en', ko: 'ko', 'zh-Hans': 'zh-cn' };

type DayPattern =
  | 'weekday'
  | 'weekdayAndDate'
  | 'weekdayAndFullDate'
  | 'date'
  | 'shortDate'
  | 'fullDate'
  | 'month'
  | 'monthName'
  | 'year'
  | 'rangeStart'
  | 'rangeEnd';

export type Dates = {
  format: (day: Day, pattern: DayPattern) => string;
  /** Adds the year unless it is this one. */
  near: (day: Day, today: Day, pattern?: 'date' | 'shortDate' | 'weekdayAndDate') => string;
  /** For the middle of a sentence: "yesterday", "Sunday", or from a week away the date. */
  relative: (day: Day, today: Day) => string;
  /** Gives the years unless both are that of `today`. */
  range: (first: Day, last: Day, today?: Day) => string;
  weekday: (isoWeekday: number) => string;
  weekdayShort: (isoWeekday: number) => string;
  weekdayInitial: (isoWeekday: number) => string;
  time: (time: Time) => string;
};

export function datesIn(language: Language, t: TFunction): Dates {
  const locale = MOMENT_LOCALES[language];
  const onWeekday = (iso: number): moment.Moment => moment.utc(0).locale(locale).isoWeekday(iso);

  const format: Dates['format'] = (day, pattern) =>
    calendarMoment(day)
      .locale(locale)
      .format(t(`formats.${pattern}`));

  const near: Dates['near'] = (day, today, pattern = 'date') => {
    if (yearOf(day) === yearOf(today)) return format(day, pattern);
    return format(day, pattern === 'weekdayAndDate' ? 'weekdayAndFullDate' : 'fullDate');
  };

  return {
    format,
    near,
    relative(day, today) {
      const offset = daysBetween(today, day);
      const name = (['yesterday', 'today', 'tomorrow'] as const)[offset + 1];
      if (name) return t(`common.${name}`).toLowerCase();
      return Math.abs(offset) < 7 ? format(day, 'weekday') : near(day, today, 'shortDate');
    },
    range(first, last, today) {
      const between = (from: DayPattern, to: DayPattern): string =>
        t('formats.range', { from: format(first, from), to: format(last, to) });
      if (!today || [first, last].some((day) => yearOf(day) !== yearOf(today))) {
        return first === last ? format(first, 'fullDate') : between('fullDate', 'fullDate');
      }
      return isSameMonth(first, last)
        ? between('rangeStart', 'rangeEnd')
        : between('shortDate', 'shortDate');
    },
    weekday: (iso) => onWeekday(iso).format(t('formats.weekday')),
    weekdayShort: (iso) => onWeekday(iso).format('ddd'),
    weekdayInitial: (iso) => onWeekday(iso).format('dd').charAt(0),
    time: (time) => moment.utc(time, 'HH:mm').locale(locale).format(t('formats.time')),
  };
}
