import type { BackupPicker } from '@restbeat/mobile/src/device/backupPicker';
import { deserializeDatabaseAsync } from 'expo-sqlite';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    document.body.append(input);
    input.click();
  });
}

export const pickBackupInBrowser: BackupPicker = async () => {
  const file = await chooseFile();
  if (!file) return null;
  return {
    bytes: file.size,
    open: async () => deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer())),
  };
};
