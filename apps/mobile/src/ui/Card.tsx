import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space } from '../theme/scale';
import { themedStyles } from '../theme/usePalette';
import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  variant?: 'padded' | 'snug' | 'flush' | 'dashed';
  onPress?: () => void;
};

export function Card({ variant = 'padded', onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: radius.card, borderWidth: 1, borderColor: palette.border },
  padded: { backgroundColor: palette.surface, padding: space.lg, gap: space.sm },
  snug: { backgroundColor: palette.surface, padding: space.md, gap: space.sm },
  flush: { backgroundColor: palette.surface, overflow: 'hidden' },
  dashed: { borderStyle: 'dashed', borderColor: palette.outline, padding: space.lg, gap: space.md },
}));
