import type { Sql } from '../../db/sql';
import type { Day } from '../../rules/days';

/** One turn at the database. Everything done in it shares one reading of the clock. */
export type Visit = { sql: Sql; now: number; today: Day };
