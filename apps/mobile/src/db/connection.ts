import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { removeDatabaseFile } from '../device/databaseFiles';
import { readFormat, upgradeFormat } from './format';
import { createQueue } from './queue';
import { atomically, type Sql } from './sql';

type Access = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

export type Connection = {
  read: Access;
  /** Runs its work in one transaction. */
  write: Access;
  /** Deletes the file. The next read or write starts a blank diary. */
  destroy: () => Promise<void>;
};

async function openDiaryFile(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  try {
    // Foreign keys come on afterwards: a migration that rebuilds a table must not cascade.
    await upgradeFormat(database, await readFormat(database));
    await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/**
 * The diary's one connection, opened on first use. Reads wait in the same queue as writes, since a
 * query issued during a transaction would become part of it.
 */
export function createConnection(name = 'restbeat.db'): Connection {
  const enqueue = createQueue();
  let database: SQLiteDatabase | undefined;
  const read: Access = (work) =>
    enqueue(async () => work((database ??= await openDiaryFile(name))));

  return {
    read,
    write: (work) => read((sql) => atomically(sql, () => work(sql))),
    destroy: () =>
      enqueue(async () => {
        await database?.closeAsync();
        database = undefined;
        await removeDatabaseFile({ name });
      }),
  };
}
