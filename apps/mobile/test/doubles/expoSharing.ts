import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { Platform } from 'react-native';

export const shareSheet = { files: [], isOpen: false };

beforeEach(() => {
  Object.assign(shareSheet, { files: [], isOpen: false });
});

export async function shareAsync(url, options) {
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
  if (shareSheet.isOpen && Platform.OS === 'android') {
    throw Object.assign(new Error('Another share is open'), { code: 'ERR_SHARING_IN_PROGRESS' });
  }
  shareSheet.files.push({
    ...options,
    name: basename(url),
    bytes: readFileSync(url.replace('file://', '')),
  });
}
