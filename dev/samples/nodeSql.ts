import type { Sql } from '@restbeat/mobile/src/db/sql';
import type { BindValues, Database } from 'node-sqlite3-wasm';

/** Lets the app's repositories run in Node, on a real SQLite. */
export function nodeSql(database: Database): Sql {
  const later = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);
  return {
    execAsync: (source: string) => later(() => database.exec(source)),
    runAsync: (source: string, params?: BindValues) => later(() => database.run(source, params)),
    getFirstAsync: (source: string, params?: BindValues) =>
      later(() => database.get(source, params)),
    getAllAsync: (source: string, params?: BindValues) => later(() => database.all(source, params)),
  } as unknown as Sql;
}
