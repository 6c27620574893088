import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Ink, Tone } from '../theme/palette';
import { radius, space } from '../theme/scale';
import { themedStyles, usePalette } from '../theme/usePalette';

type ProgressBarProps = {
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
  /** Colours the remainder, for a bar that shows two parts of a whole. */
  restTone?: Ink;
  /** Needed unless text beside the bar says the same. */
  label?: string;
};

export function ProgressBar({
  share,
  tone = 'accent',
  restTone,
  label,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, restTone && { backgroundColor: palette[restTone] }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: palette.control,
  },
  fill: { height: space.sm, borderRadius: radius.round },
}));
