import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Preferences } from '../rules/preferences';
import type { DatabaseFile } from './databaseFiles';

/** A file made for sharing or restoring, which erasing has to find again. */
export type Copy = { image: string } | { database: DatabaseFile };

/** All that the app keeps outside the database. */
type Flags = { preferences: Partial<Preferences>; copies: Copy[] };

export async function readFlag<Key extends keyof Flags>(key: Key): Promise<Flags[Key] | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Flags[Key] | null;
}

export function writeFlag<Key extends keyof Flags>(key: Key, value: Flags[Key]): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeFlag(key: keyof Flags): Promise<void> {
  return AsyncStorage.removeItem(key);
}
