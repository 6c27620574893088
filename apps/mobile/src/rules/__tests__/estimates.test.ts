import fc from 'fast-check';

import { effort } from '../../../test/workouts';
import { estimateBody, isOutsideTypicalRange } from '../bodyFat';
import { kcalOf, totalKcalOf } from '../calories';
import { INTENSITIES } from '../training';

describe('calories', () => {
  test.each([
    ['chest', [350, 500, 600]],
    ['walking', [280, 350, 430]],
    ['running', [700, 980, 1150]],
    ['cycling', [400, 680, 1000]],
    ['swimming', [580, 700, 980]],
    ['rowing', [480, 700, 850]],
    ['elliptical', [460, 500, 700]],
    ['jump_rope', [880, 1180, 1230]],
  ])('an hour of %s at 100 kg burns 100 times its METs', (subject, expected) => {
    expect(
      INTENSITIES.map((intensity) => kcalOf({ subject, intensity, minutes: 60 }, 100)),
    ).toEqual(expected);
  });

  test.each([
    ['walking light 45', 85, 179],
    ['cycling moderate 25', 81, 230],
  ])('%s minutes at %d kg is an exact tie, and rounds up to %d', (text, kg, kcal) => {
    expect(kcalOf(effort(text), kg)).toBe(kcal);
  });

  test('each entry is rounded before they are added', () => {
    expect(totalKcalOf(['chest', 'back', 'legs'].map(effort), 70)).toBe(351);
  });
});

describe('body fat', () => {
  const estimate = (sex, age, heightCm, weightKg) =>
    estimateBody({ sex, birthYear: 2027 - age, heightCm, weightKg }, '2027-01-07');

  test.each([
    ['male', 30, 180, 81, 25, 20.7],
    ['male', 25, 180, 81, 25, 19.6],
    ['female', 40, 150, 120, 53.3, 67.8],
  ])('%s, %d, %d cm, %d kg has BMI %d and %d%%', (sex, age, cm, kg, bmi, bodyFatPct) => {
    expect(estimate(sex, age, cm, kg)).toMatchObject({ bmi, bodyFatPct });
  });

  test('only results below 3% or above 60% are outside the typical range', () => {
    expect([2.9, 3, 60, 60.1].map(isOutsideTypicalRange)).toEqual([true, false, false, true]);
  });

  test('every allowed physique is within rounding of the formula', () => {
    const thousandths = (min, max) =>
      fc.integer({ min: min * 1000, max: max * 1000 }).map((count) => count / 1000);
    const property = fc.property(
      fc.integer({ min: 13, max: 100 }),
      thousandths(120, 230),
      thousandths(30, 300),
      (age, cm, kg) => {
        const exact = (1.2 * kg) / (cm / 100) ** 2 + 0.23 * age - 5.4;
        expect(Math.abs(estimate('female', age, cm, kg).bodyFatPct - exact)).toBeLessThan(0.050001);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
