import { getDocumentAsync } from 'expo-document-picker';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { DatabaseFile } from './databaseFiles';

export type PickedBackup = {
  /** Some Android file providers do not tell. */
  bytes: number | null;
  /** Opens a copy, so the user's own file is never written to. */
  open: () => Promise<SQLiteDatabase>;
  /** Where that copy lies, if it needs deleting afterwards. */
  copy?: DatabaseFile;
};

/** Gives null if the user cancels. */
export type BackupPicker = () => Promise<PickedBackup | null>;

export const pickBackupFromFiles: BackupPicker = async () => {
  const { assets } = await getDocumentAsync({
    // A backup may have been renamed on its way here.
    type: '*/*',
    // On iOS the system has made a copy already, which a second one would leave behind.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  const picked = assets?.[0];
  if (!picked) return null;
  const lastSlash = picked.uri.lastIndexOf('/');
  const copy = { directory: picked.uri.slice(0, lastSlash), name: picked.uri.slice(lastSlash + 1) };
  return {
    bytes: picked.size ?? null,
    copy,
    open: () => openDatabaseAsync(copy.name, { useNewConnection: true }, copy.directory),
  };
};
