import fc from 'fast-check';

import { SAMPLE_PROFILE } from '../../../../../dev/samples/sampleDiary';
import { TODAY } from '../../../test/time';
import { effort, session } from '../../../test/workouts';
import { formOfSession, newLogForm, readEffort, readLogForm, stepMinutes } from '../logForm';
import { BLANK_HEIGHT, readHeight, readWeight, showHeight, showWeight } from '../measureFields';
import { formOfProfile, inOtherUnits, readProfileForm } from '../profileForm';
import { weightRange } from '../units';
import { readWaterAmount, readWaterGoal } from '../water';

describe('numbers as people type them', () => {
  test.each([
    '72.5',
    '72,5',
    ' 72.5 ',
    '７２．５',
    '72。5',
    '７２，５',
    '72、5',
    '72·5',
    '72ㆍ5',
    '72. 5',
    '\u300072.5\u00a0',
    '072.50',
  ])('%j is 72.5 kg', (text) => {
    expect(readWeight({ text }, 'metric')).toBe(72.5);
  });

  test.each(['1e2', '-5', '-72', 'abc', '', '.', '7.2.5', '0x50', 'Infinity', '29.9', '300.1'])(
    '%j is no weight',
    (text) => {
      expect(readWeight({ text }, 'metric')).toBeNull();
    },
  );

  test.each(['1000', '1,000', '１，０００', '1 000'])('%j is 1000 ml', (text) => {
    expect(readWaterAmount(text)).toBe(1000);
  });

  test('limits hold at both ends', () => {
    const minutes = (text) => readEffort({ minutes: text })?.minutes ?? null;
    expect(['0', '1', '300', '301', '30.5', '3,0'].map(minutes)).toEqual([
      null,
      1,
      300,
      null,
      null,
      null,
    ]);
    expect(['49', '50', '2000', '2001', '0,250'].map(readWaterAmount)).toEqual([
      null,
      50,
      2000,
      null,
      null,
    ]);
    expect(['499', '500', '6000', '6001'].map(readWaterGoal)).toEqual([null, 500, 6000, null]);
  });

  test('the stepper goes by fives and stays in range', () => {
    expect(['', '1', '23', '300'].map((text) => stepMinutes(text, 1))).toEqual([
      '5',
      '5',
      '25',
      '300',
    ]);
    expect(['5', '23', '25', '999'].map((text) => stepMinutes(text, -1))).toEqual([
      '1',
      '20',
      '20',
      '300',
    ]);
  });
});

describe('units', () => {
  test('165 lb is stored to the gram', () => {
    expect(readWeight({ text: '165' }, 'imperial')).toBe(74.843);
    expect(['imperial', 'metric'].map((units) => showWeight(74.843, units).text)).toEqual([
      '165',
      '74.8',
    ]);
  });

  test.each(['metric', 'imperial'])(
    'any %s weight in the stated range reopens as typed',
    (units) => {
      const { min, max } = weightRange(units);
      const property = fc.property(
        fc.integer({ min: Math.round(min * 100), max: Math.round(max * 100) }),
        (hundredths) => {
          const text = String(hundredths / 100);
          expect(showWeight(readWeight({ text }, units), units).text).toBe(text);
        },
      );
      fc.assert(property, { seed: 2, numRuns: 500 });
    },
  );

  test('5 ft 9 in stays so, and 182 cm shows as 6 ft 0 in', () => {
    const typed = { feet: '5', inches: '9' };
    expect(showHeight(readHeight({ ...BLANK_HEIGHT, ...typed }, 'imperial'))).toMatchObject(typed);
    expect(showHeight(182)).toMatchObject({ feet: '6', inches: '0' });
  });

  test('no height ever shows twelve inches', () => {
    const inches = Array.from({ length: 1101 }, (_, mm) =>
      Number(showHeight((1200 + mm) / 10).inches),
    );
    expect(Math.max(...inches)).toBeLessThan(12);
  });

  test('switching units changes no stored value', () => {
    const profile = { ...SAMPLE_PROFILE, heightCm: 182, weightKg: 72.55 };
    const form = inOtherUnits(formOfProfile(profile), 'imperial');
    expect(profile).toMatchObject(readProfileForm(form, TODAY, profile));
  });
});

describe('forms', () => {
  const faultsOf = (fields) =>
    readLogForm({ ...newLogForm(TODAY, 'metric', [effort('legs')]), ...fields }, TODAY, null)
      .faults;

  test('age is 13 to 100, but a profile that has aged past that stays valid', () => {
    const read = (birthYear, saved) =>
      readProfileForm(formOfProfile({ ...SAMPLE_PROFILE, birthYear }), TODAY, saved).birthYear;
    expect([1926, 1927, 2014, 2015].map((year) => read(year, null))).toEqual([
      null,
      1927,
      2014,
      null,
    ]);
    expect(read(1926, { birthYear: 1926 })).toBe(1926);
  });

  test('a note holds 500 code points', () => {
    expect(faultsOf({ note: '💪'.repeat(500) })).toEqual([]);
    expect(faultsOf({ note: '💪'.repeat(501) })).toEqual(['note']);
  });

  test('a session needs an entry', () => {
    expect(faultsOf({ entries: [] })).toEqual(['noEntries']);
  });

  test('no future date is taken, but a session that has one keeps it', () => {
    const ahead = session('2027-01-08', 'legs');
    expect(faultsOf({ date: ahead.date })).toEqual(['futureDate']);
    expect(readLogForm(formOfSession(ahead, 'metric'), TODAY, ahead).faults).toEqual([]);
  });
});
