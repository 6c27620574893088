import { isDiskFull } from '../db/sql';
import { Refusal, type RefusalCause } from '../rules/refusal';

/** Why a thunk failed, as far as the user can be told. */
export function causeOf(error: unknown): RefusalCause | 'diskFull' | 'unknown' {
  if (error instanceof Refusal) return error.reason;
  return isDiskFull(error) ? 'diskFull' : 'unknown';
}
