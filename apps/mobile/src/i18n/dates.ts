import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/ko';
import 'moment/locale/zh-cn';

import {
  calendarMoment,
  daysBetween,
  isSameMonth,
  sundayOf,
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
  | `week${'Start' | 'End'}${'' | 'WithYear'}`;

export type Dates = {
  format: (day: Day, pattern: DayPattern) => string;
  /** Adds the year unless it is this one. */
  near: (day: Day, today: Day, pattern?: 'date' | 'shortDate' | 'weekdayAndDate') => string;
  /** For the middle of a sentence: "yesterday", "Sunday", or from a week away the date. */
  relative: (day: Day, today: Day) => string;
  range: (first: Day, last: Day) => string;
  /** Adds the year unless it is that of `today`. */
  week: (monday: Day, today?: Day) => string;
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

  const between = (first: Day, firstAs: DayPattern, last: Day, lastAs: DayPattern): string =>
    t('formats.range', { from: format(first, firstAs), to: format(last, lastAs) });

  return {
    format,
    near,
    relative(day, today) {
      const offset = daysBetween(today, day);
      const name = (['yesterday', 'today', 'tomorrow'] as const)[offset + 1];
      if (name) return t(`common.${name}`).toLowerCase();
      return Math.abs(offset) < 7 ? format(day, 'weekday') : near(day, today, 'shortDate');
    },
    range: (first, last) =>
      first === last ? format(first, 'fullDate') : between(first, 'fullDate', last, 'fullDate'),
    week(monday, today) {
      const sunday = sundayOf(monday);
      if (!today || ![monday, sunday].map(yearOf).includes(yearOf(today))) {
        return between(monday, 'weekStartWithYear', sunday, 'weekEndWithYear');
      }
      return isSameMonth(monday, sunday)
        ? between(monday, 'weekStart', sunday, 'weekEnd')
        : between(monday, 'shortDate', sunday, 'shortDate');
    },
    weekday: (iso) => onWeekday(iso).format(t('formats.weekday')),
    weekdayShort: (iso) => onWeekday(iso).format('ddd'),
    weekdayInitial: (iso) => onWeekday(iso).format('dd').charAt(0),
    time: (time) => moment.utc(time, 'HH:mm').locale(locale).format(t('formats.time')),
  };
}
