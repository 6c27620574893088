import { UPPER_GROUPS, type Effort } from './training';

/** Counts of entries. Core and cardio are on neither side. */
export type Balance = { upper: number; lower: number };

const FEWEST_A_SIDE = 2;

export function balanceOf(entries: readonly Effort[]): Balance {
  return {
    upper: entries.filter(({ subject }) => UPPER_GROUPS.some((group) => group === subject)).length,
    lower: entries.filter(({ subject }) => subject === 'legs').length,
  };
}

/** What each side lacks for a balanced week: two entries, and at least half of the other side's. */
export function balanceShortfall({ upper, lower }: Balance): Balance {
  const lacking = (side: number, other: number): number =>
    Math.max(FEWEST_A_SIDE, Math.ceil(other / 2), side) - side;
  return { upper: lacking(upper, lower), lower: lacking(lower, upper) };
}
