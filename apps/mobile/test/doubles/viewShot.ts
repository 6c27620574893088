import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

import { cacheFolder } from './storage';

const path = join(cacheFolder, 'snapshot.png');

// Android answers with a URL and iOS with a bare path, and each releases only its own form.
const uri = Platform.OS === 'android' ? `file://${path}` : path;

export const camera = { fails: false, captured: null };

beforeEach(() => {
  Object.assign(camera, { fails: false, captured: null });
});

export function captureRef(view, { format }) {
  // The real one can throw before it returns a promise.
  if (camera.fails) throw new Error('Capture failed');
  camera.captured = view.props;
  writeFileSync(path, format);
  return Promise.resolve(uri);
}

export function releaseCapture(released) {
  if (released === uri) rmSync(path, { force: true });
}
