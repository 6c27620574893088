import { vetBackup } from '../../db/backup/backupRepo';
import { checkSize } from '../../db/backup/checkStructure';
import { createConnection } from '../../db/connection';
import { measureDiary, type DiarySize } from '../../db/sessionRepo';
import type { Sql } from '../../db/sql';
import type { PickedBackup } from '../../device/backupPicker';
import { localDay } from '../../rules/days';
import { selectProfile, selectStatus } from '../selectors/diary';
import type { Thunk } from '../state';
import { replaceDiary, type Restored } from '../transactions/replaceDiary';
import { commit, watchingForDamage } from './access';
import { noteCopy, removeCopy } from './copies';
import { changePreferences } from './preferences';

/** `current` is null when the diary on this phone cannot be opened. */
export type Comparison = { backup: DiarySize; current: DiarySize | null };

export type RestoreProgress = { stage: 'checking' | 'copying'; share: number };

/** How a restore talks to the user on its way. */
type RestoreDialogue = {
  onProgress: (progress: RestoreProgress) => void;
  confirm: (comparison: Comparison) => Promise<boolean>;
};

/** No transaction can cover deleting a file, so the restore is first tried in a scratch one. */
function clearUnreadableDiary(restoreInto: (sql: Sql) => Promise<unknown>): Thunk {
  return async (_dispatch, _getState, { db }) => {
    const name = 'rehearsal.db';
    const scratch = createConnection(name);
    await noteCopy({ database: { name } });
    await scratch.write(restoreInto).finally(scratch.destroy);
    await db.destroy();
  };
}

function restoreFrom(picked: PickedBackup, dialogue: RestoreDialogue): Thunk<Restored | null> {
  const onChecked = (share: number): void => dialogue.onProgress({ stage: 'checking', share });
  const onCopied = (share: number): void => dialogue.onProgress({ stage: 'copying', share });

  return async (dispatch, getState, { db, clock, alarmLimit }) => {
    checkSize(picked.bytes);
    onChecked(0);
    const today = localDay(clock.now());
    const file = await picked.open();
    try {
      await vetBackup(file, picked.bytes, today, onChecked);
      const current = selectStatus(getState()) === 'open' ? await db.read(measureDiary) : null;
      if (!(await dialogue.confirm({ backup: await measureDiary(file), current }))) return null;
      onCopied(0);
      const copyInto = (sql: Sql): Promise<Restored> =>
        replaceDiary(sql, file, today, alarmLimit, onCopied);
      if (!current) await dispatch(clearUnreadableDiary(copyInto));
      return await dispatch(commit(({ sql }) => copyInto(sql)));
    } finally {
      await file.closeAsync().catch(() => undefined);
    }
  };
}

/** Gives null if the user backs out. If it throws, the diary is as it was. */
export function restoreBackup(dialogue: RestoreDialogue): Thunk<Restored | null> {
  return async (dispatch, getState, { pickBackup, clock }) => {
    const picked = await pickBackup();
    if (!picked) return null;
    const copy = picked.copy && { database: picked.copy };
    const tidying = copy ? [removeCopy(copy)] : [];
    try {
      if (copy) await noteCopy(copy);
      const restored = await dispatch(watchingForDamage(restoreFrom(picked, dialogue)));
      if (restored) {
        const { language } = selectProfile(getState());
        tidying.push(changePreferences({ language, backupSettledAt: clock.now() }));
      }
      return restored;
    } finally {
      // Failing to tidy up must not make a finished restore look failed.
      await Promise.allSettled(tidying.map((step) => dispatch(step)));
    }
  };
}
