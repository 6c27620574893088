import { heightSchema, validOrNull, weightSchema } from './schemas';
import { readDecimal, readWholeNumber } from './typedNumbers';
import { HEIGHT, toFeetAndInches, toShown, toStored, WEIGHT, type UnitSystem } from './units';

// A field keeps the stored value behind its rounded text until the user types. That is why
// switching units, or saving an untouched field, changes nothing.

export type TypedWeight = { text: string; stored?: number };
export type TypedHeight = { cm: string; feet: string; inches: string; stored?: number };

export const BLANK_HEIGHT: TypedHeight = { cm: '', feet: '', inches: '' };

export function showWeight(kg: number | null, units: UnitSystem): TypedWeight {
  return kg === null ? { text: '' } : { text: String(toShown(WEIGHT, units, kg)), stored: kg };
}

export function showHeight(cm: number): TypedHeight {
  const { feet, inches } = toFeetAndInches(toShown(HEIGHT, 'imperial', cm));
  return {
    cm: String(toShown(HEIGHT, 'metric', cm)),
    feet: String(feet),
    inches: String(inches),
    stored: cm,
  };
}

/** In kg, or null if the text is no allowed weight. */
export function readWeight({ text, stored }: TypedWeight, units: UnitSystem): number | null {
  const typed = readDecimal(text);
  if (typed === null) return null;
  return stored ?? validOrNull(weightSchema, toStored(WEIGHT, units, typed));
}

function readInches(height: TypedHeight): number | null {
  const feet = readWholeNumber(height.feet.trim() || '0');
  const inches = readDecimal(height.inches.trim() || '0');
  return feet === null || inches === null ? null : feet * 12 + inches;
}

/** In cm, or null if the text is no allowed height. */
export function readHeight(height: TypedHeight, units: UnitSystem): number | null {
  const typed = units === 'metric' ? readDecimal(height.cm) : readInches(height);
  if (typed === null) return null;
  return height.stored ?? validOrNull(heightSchema, toStored(HEIGHT, units, typed));
}
