import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { Ink } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; ink?: Ink };

/** Hidden from screen readers: the text or the control beside it carries the meaning. */
export function Icon({ name, size = 20, ink = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[ink]} />;
}

/** An icon loads the font itself if it has to, but is then blank for a moment. */
export function preloadIcons(): void {
  Ionicons.loadFont().catch(() => undefined);
}
