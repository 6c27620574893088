import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { LOGO } from '../theme/logo';
import { usePalette } from '../theme/usePalette';

type LogoProps = { size: number };

export function Logo({ size }: LogoProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO.viewBox}>
        <Path d={LOGO.moon} fill={palette.accent} />
        <Path
          d={LOGO.pulse}
          fill="none"
          stroke={palette.text}
          strokeWidth={LOGO.pulseWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
