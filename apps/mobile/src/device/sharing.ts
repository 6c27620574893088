import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { databasePath } from './databaseFiles';

/** A cancelled share is no failure, and its promise may never settle: block nothing on it. */
export type Sharing = {
  shareText: (message: string) => Promise<void>;
  /** Renders a view, pixel for pixel, to a temporary PNG, and gives its URI. */
  captureImage: (view: View) => Promise<string>;
  shareImage: (uri: string) => Promise<void>;
  releaseImage: (uri: string) => void;
  /** Shares a file from the database folder. */
  shareDatabase: (name: string) => Promise<void>;
};

async function shareFile(location: string, options: SharingOptions): Promise<void> {
  try {
    await shareAsync(location.startsWith('/') ? `file://${location}` : location, options);
  } catch (error) {
    // After a double tap Android rejects the second share, while the first is on screen.
    if ((error as { code?: string }).code !== 'ERR_SHARING_IN_PROGRESS') throw error;
  }
}

export const phoneSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  captureImage: (view) => captureRef(view, { format: 'png', result: 'tmpfile' }),
  shareImage: (uri) => shareFile(uri, { mimeType: 'image/png', UTI: 'public.png' }),
  releaseImage: (uri) => releaseCapture(uri),
  shareDatabase: (name) =>
    shareFile(databasePath(name), { mimeType: 'application/octet-stream', UTI: 'public.database' }),
};
