import { removeDatabaseFile } from '../../device/databaseFiles';
import { readFlag, removeFlag, writeFlag, type Copy } from '../../device/flagStorage';
import { isSameData } from '../../rules/isSameData';
import type { Thunk } from '../state';

// Nothing here can list a folder, so each copy is written down in order to be found again.

async function readCopiesBesides(known?: Copy): Promise<Copy[]> {
  const copies = (await readFlag('copies')) ?? [];
  return copies.filter((copy) => !isSameData(copy, known));
}

export async function noteCopy(copy: Copy): Promise<void> {
  await writeFlag('copies', [...(await readCopiesBesides(copy)), copy]);
}

export function removeCopy(copy: Copy): Thunk {
  return async (_dispatch, _getState, { sharing }) => {
    if ('image' in copy) sharing.releaseImage(copy.image);
    else await removeDatabaseFile(copy.database);
    const others = await readCopiesBesides(copy);
    await (others.length > 0 ? writeFlag('copies', others) : removeFlag('copies'));
  };
}

export function removeAllCopies(): Thunk {
  return async (dispatch) => {
    for (const copy of await readCopiesBesides()) await dispatch(removeCopy(copy));
  };
}

/**
 * A shared copy stays until the next start or backup, since the receiving app may read it at its
 * leisure. One that cannot be removed then remains on the list.
 */
export function sweepCopies(): Thunk {
  return (dispatch) => dispatch(removeAllCopies()).catch(() => undefined);
}
