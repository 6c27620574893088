import { isDamage, type Sql } from '../../db/sql';
import type { Clock } from '../../device/clock';
import { localDay } from '../../rules/days';
import { openingFailed, pulsePartRead, pulseRead } from '../slices/diary';
import type { Thunk } from '../state';
import { readPulse, type Pulse } from '../transactions/readPulse';
import type { Visit } from '../transactions/visit';

type Work<Result> = (visit: Visit) => Promise<Result>;

function visitNow(sql: Sql, clock: Clock): Visit {
  const now = clock.now();
  return { sql, now, today: localDay(now) };
}

export function query<Result>(work: Work<Result>): Thunk<Result> {
  return (_dispatch, _getState, { db, clock }) => db.read((sql) => work(visitNow(sql, clock)));
}

export async function rereadPulse(visit: Visit): Promise<ReturnType<typeof pulseRead>> {
  return pulseRead({ today: visit.today, pulse: await readPulse(visit) });
}

/**
 * Does the work and rereads the pulse in one transaction, and only then updates the store. Work
 * that touches one part of the pulse can name that part.
 */
export function commit<Result>(work: Work<Result>, readPart?: Work<Partial<Pulse>>): Thunk<Result> {
  return async (dispatch, getState, { db, clock }) => {
    const { result, update } = await db.write(async (sql) => {
      const visit = visitNow(sql, clock);
      const isPartEnough = readPart && visit.today === getState().diary.today;
      return {
        result: await work(visit),
        update: isPartEnough ? pulsePartRead(await readPart(visit)) : await rereadPulse(visit),
      };
    });
    dispatch(update);
    return result;
  };
}

/**
 * For work on the whole diary. One that opened but is damaged further in can be neither erased nor
 * replaced in place, so it counts as unreadable, and that screen offers the ways out.
 */
export function watchingForDamage<Result>(work: Thunk<Result>): Thunk<Result> {
  return (dispatch) =>
    dispatch(work).catch((error: unknown) => {
      if (isDamage(error)) dispatch(openingFailed('unreadable'));
      throw error;
    });
}
