import type { View } from 'react-native';

import type { Thunk } from '../state';
import { noteCopy } from './copies';

export function shareText(text: string): Thunk {
  return (_dispatch, _getState, { sharing }) => sharing.shareText(text);
}

export function shareCard(card: View, fallbackText: string): Thunk {
  return async (_dispatch, _getState, { sharing }) => {
    let image: string;
    try {
      image = await sharing.captureImage(card);
    } catch {
      return sharing.shareText(fallbackText);
    }
    await noteCopy({ image });
    return sharing.shareImage(image);
  };
}
