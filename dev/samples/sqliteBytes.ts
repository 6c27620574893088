import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database, type QueryResult } from 'node-sqlite3-wasm';

function withScratchFile<Result>(work: (path: string) => Result): Result {
  const folder = mkdtempSync(join(tmpdir(), 'restbeat-scratch-'));
  try {
    return work(join(folder, 'scratch.sqlite'));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function withDatabase<Result>(bytes: Buffer, work: (database: Database) => Result): Result {
  return withScratchFile((path) => {
    writeFileSync(path, bytes);
    const database = new Database(path);
    try {
      return work(database);
    } finally {
      database.close();
    }
  });
}

export function bytesOf(database: Database): Buffer {
  return withScratchFile((path) => {
    database.run('VACUUM INTO ?', path);
    return readFileSync(path);
  });
}

/** Every row of a database file, by table. */
export function tablesOf(bytes: Buffer): Record<string, QueryResult[]> {
  return withDatabase(bytes, (database) => {
    const tables = database.all("SELECT name FROM sqlite_schema WHERE type = 'table'") as {
      name: string;
    }[];
    return Object.fromEntries(
      tables.map(({ name }) => [name, database.all(`SELECT * FROM ${name} ORDER BY 1, 2`)]),
    );
  });
}

/** The file as it is after someone has run SQL on it in a tool that enforces nothing. */
export function tampered(bytes: Buffer, script: string): Buffer {
  return withDatabase(bytes, (database) => {
    database.exec(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON; ${script}`);
    return bytesOf(database);
  });
}
