import { roundTo } from './arithmetic';
import { LIMITS, type Range } from './limits';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** A unit's size in the stored metric unit, and the decimals that a converted value shows. */
type Unit = { size: number; decimals: number };
type Measure = Record<UnitSystem, Unit>;

export const WEIGHT: Measure = {
  metric: { size: 1, decimals: 1 },
  imperial: { size: 0.45359237, decimals: 1 },
};

export const HEIGHT: Measure = {
  metric: { size: 1, decimals: 1 },
  imperial: { size: 2.54, decimals: 0 },
};

const STORED_DECIMALS = 3;

export function toStored(measure: Measure, units: UnitSystem, shown: number): number {
  return roundTo(shown * measure[units].size, STORED_DECIMALS);
}

/** The fewest decimals with which someone could have typed this value in these units. */
function typedDecimals(measure: Measure, units: UnitSystem, stored: number): number {
  const exact = stored / measure[units].size;
  const gives = (decimals: number): number => toStored(measure, units, roundTo(exact, decimals));
  return [0, 1, 2].find((decimals) => gives(decimals) === stored) ?? STORED_DECIMALS;
}

/** A value typed in these units comes back as typed; one typed in the others is rounded. */
export function toShown(measure: Measure, units: UnitSystem, stored: number): number {
  const here = typedDecimals(measure, units, stored);
  const elsewhere = typedDecimals(measure, units === 'metric' ? 'imperial' : 'metric', stored);
  const isConverted = here === STORED_DECIMALS && elsewhere < here;
  return roundTo(stored / measure[units].size, isConverted ? measure[units].decimals : here);
}

export function toFeetAndInches(totalInches: number): { feet: number; inches: number } {
  return { feet: Math.floor(totalInches / 12), inches: roundTo(totalInches % 12, STORED_DECIMALS) };
}

/** Rounded inwards, so that both ends are accepted when typed. */
function shownRange({ min, max }: Range, { size, decimals }: Unit): Range {
  const steps = 10 ** decimals;
  return {
    min: Math.ceil((min / size) * steps) / steps,
    max: Math.floor((max / size) * steps) / steps,
  };
}

export function weightRange(units: UnitSystem): Range {
  return shownRange(LIMITS.weightKg, WEIGHT[units]);
}

export function heightRange(units: UnitSystem): Range {
  return shownRange(LIMITS.heightCm, HEIGHT[units]);
}
