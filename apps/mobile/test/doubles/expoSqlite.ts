import { existsSync, rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

import { nodeSql } from '../../../../dev/samples/nodeSql';
import { databaseFolder } from './storage';

// expo-sqlite's interface over a real SQLite and real files.

export const defaultDatabaseDirectory = databaseFolder;

const connections = new Map();

/** A test can throw from `beforeStatement` to make one fail. */
export const sqliteHooks = { beforeStatement: null };

function pathOf(name, directory = databaseFolder) {
  return name === ':memory:' ? name : `${directory.replace('file://', '')}/${name}`;
}

export async function openDatabaseAsync(name, _options, directory) {
  const database = new Database(pathOf(name, directory));
  connections.set(database, pathOf(name, directory));
  const watched = Object.entries(nodeSql(database)).map(([method, run]) => [
    method,
    async (source, params) => {
      sqliteHooks.beforeStatement?.(source, database);
      return run(source, params);
    },
  ]);
  return {
    ...Object.fromEntries(watched),
    async closeAsync() {
      connections.delete(database);
      database.close();
    },
  };
}

export async function deleteDatabaseAsync(name, directory) {
  const path = pathOf(name, directory);
  if ([...connections.values()].includes(path)) throw new Error(`Database ${path} is open`);
  if (!existsSync(path)) throw new Error(`Database ${path} not found`);
  rmSync(path);
}

/** What the end of the process does. */
export function closeAllConnections() {
  for (const database of connections.keys()) database.close();
  connections.clear();
}

beforeEach(() => {
  closeAllConnections();
  sqliteHooks.beforeStatement = null;
});
