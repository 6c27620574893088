import { copyDiaryTo } from '../../db/backup/backupRepo';
import { databasePath, removeDatabaseFile } from '../../device/databaseFiles';
import { localDay } from '../../rules/days';
import type { Thunk } from '../state';
import { noteCopy, sweepCopies } from './copies';
import { changePreferences } from './preferences';

export function backUp(): Thunk {
  return async (dispatch, _getState, { db, clock, sharing }) => {
    const now = clock.now();
    const name = `restbeat-${localDay(now)}.sqlite`;
    // Its turn comes after every write already asked for.
    await db.read(async (sql) => {
      await dispatch(sweepCopies());
      await noteCopy({ database: { name } });
      await removeDatabaseFile({ name });
      await copyDiaryTo(sql, databasePath(name));
    });
    await sharing.shareDatabase(name);
    await dispatch(changePreferences({ backupPreparedAt: now, backupSettledAt: now }));
  };
}

export function dismissBackupOffer(): Thunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(changePreferences({ backupSettledAt: clock.now() }));
}
