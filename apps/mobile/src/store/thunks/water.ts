import { recordId } from '../../db/recordId';
import { dropWaterEntry, putWaterEntry } from '../../db/waterRepo';
import type { BadgeKey } from '../../rules/badges';
import type { WaterEntry } from '../../rules/water';
import type { Thunk } from '../state';
import { grantAwardsAround } from '../transactions/awards';
import { readWaterPart } from '../transactions/readPulse';
import { commit } from './access';

/** Given an id, it adds the entry at most once. Given a whole entry, it puts that one back. */
export function addWater(
  water: Pick<WaterEntry, 'amountMl'> & Partial<WaterEntry>,
): Thunk<BadgeKey[]> {
  return commit(async (visit) => {
    const entry = { id: recordId(), date: visit.today, createdAt: visit.now, ...water };
    await putWaterEntry(visit.sql, entry);
    return grantAwardsAround(visit, entry.date);
  }, readWaterPart);
}

export function removeWater(entry: WaterEntry): Thunk<BadgeKey[]> {
  return commit(async (visit) => {
    await dropWaterEntry(visit.sql, entry.id);
    return grantAwardsAround(visit, entry.date);
  }, readWaterPart);
}
