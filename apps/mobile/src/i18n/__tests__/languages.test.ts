import { localeOf } from '../../../test/doubles/expoLocalization';
import { TODAY } from '../../../test/time';
import { firstSupportedLanguage } from '../../rules/language';
import { i18n } from '../i18n';
import { wordsIn } from '../words';

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
}

const stringsOf = (language) => flatten(i18n.getResourceBundle(language, 'translation'));
const wordsOf = (language) => wordsIn(language, i18n.getFixedT(language));

describe.each(['zh-Hans', 'ko'])('%s', (language) => {
  test('has every English string, with the same blanks to fill', () => {
    // English may spell out "one" where the others insert the count.
    const blanks = ([key, text]) => [
      key,
      text !== '',
      (text.match(/{{(?!count}).*?}}/g) ?? []).sort(),
    ];
    expect(stringsOf(language).map(blanks)).toEqual(stringsOf('en').map(blanks));
  });

  test('leaves no English word untranslated', () => {
    const allowed = /{{.*?}}|Restbeat|Deurenberg|BMI|MET|kcal/g;
    const leftOver = stringsOf(language).filter(
      ([key, text]) => !key.startsWith('formats.') && /[a-z]{3}/i.test(text.replace(allowed, '')),
    );
    expect(leftOver).toEqual([]);
  });
});

test('no Korean particle follows an inserted word', () => {
  expect(
    stringsOf('ko').filter(([, text]) => /}}(은|는|이|가|을|를|와|과|으?로)/.test(text)),
  ).toEqual([]);
});

test.each([
  ['en', 'Thursday 7 January', 'MTWTFSS', '7:30 PM', '1 session', '12,345 kcal'],
  ['zh-Hans', '1月7日 周四', '一二三四五六日', '19:30', '1次训练', '12,345千卡'],
  ['ko', '1월 7일 (목)', '월화수목금토일', '오후 7:30', '운동 1회', '12,345kcal'],
])('%s writes dates and amounts its own way', (language, ...expected) => {
  const { t, dates } = wordsOf(language);
  expect([
    dates.format(TODAY, 'weekdayAndDate'),
    [1, 2, 3, 4, 5, 6, 7].map(dates.weekdayInitial).join(''),
    dates.time('19:30'),
    t('amount.sessions', { count: 1 }),
    t('amount.kcal', { value: 12345 }),
  ]).toEqual(expected);
});

test.each([
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-SG'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-CN'], 'en'],
  [['zh-HK'], 'en'],
  [['zh-TW', 'ko-KR'], 'ko'],
  [['fr-FR', 'en-GB', 'ko'], 'en'],
])('under System, a phone set to %j gets %s', (tags, language) => {
  expect(firstSupportedLanguage(tags.map(localeOf))).toBe(language);
});
