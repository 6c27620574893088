import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';

/**
 * Without a directory, a file is in the database folder. That folder's path is never stored,
 * because iOS moves it when the app is updated.
 */
export type DatabaseFile = { name: string; directory?: string };

export function databasePath(name: string): string {
  return `${String(defaultDatabaseDirectory)}/${name}`;
}

/** Takes with it any journal that a kill has left. A missing file counts as removed. */
export async function removeDatabaseFile({ name, directory }: DatabaseFile): Promise<void> {
  for (const file of [name, `${name}-journal`]) {
    try {
      await deleteDatabaseAsync(file, directory);
    } catch (error) {
      if (!/not found/.test(String(error))) throw error;
    }
  }
}
