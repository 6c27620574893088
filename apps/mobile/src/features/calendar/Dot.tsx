import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '../../theme/scale';
import { themedStyles } from '../../theme/usePalette';

export const DOT_SIZE = 7;

export type DotProps = { kind: 'strength' | 'cardio' | 'streak' };

/** Strength is solid and cardio a ring, so they differ by more than colour. */
export function Dot({ kind }: DotProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, styles[kind]]} />;
}

const useStyles = themedStyles((palette) => ({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.round },
  strength: { backgroundColor: palette.accent },
  cardio: { borderWidth: 1.5, borderColor: palette.water },
  streak: {
    width: 18,
    height: 11,
    borderWidth: 1,
    borderColor: palette.edge('accent'),
    backgroundColor: palette.soft('accent'),
  },
}));
