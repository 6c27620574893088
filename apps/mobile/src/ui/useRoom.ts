import { useWindowDimensions } from 'react-native';

import { size } from '../theme/scale';

/** The screen's width as text sees it: at twice the text size there is half the room. */
function useRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, size.column) / fontScale;
}

/** True on the smallest phones, and on others with larger text. */
export function useIsNarrow(): boolean {
  return useRoom() < 370;
}

/** True when large text leaves too little room for things to stand side by side. */
export function useIsCramped(): boolean {
  return useRoom() < 300;
}
