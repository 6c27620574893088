import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

const MOTIONS = {
  rise: { from: { transform: [{ translateY: 48 }] } },
  settle: { from: { transform: [{ scale: 0.94 }] } },
  pop: { from: { transform: [{ scale: 0.4 }] }, '70%': { transform: [{ scale: 1.2 }] } },
} satisfies Record<string, CSSAnimationKeyframes>;

type EntranceProps = ViewProps & { motion: keyof typeof MOTIONS };

/** A view that moves into place, unless the phone is set to reduce motion. */
export function Entrance({ motion, style, ...props }: EntranceProps): ReactElement {
  const animation = !useReducedMotion() && {
    animationName: MOTIONS[motion],
    animationDuration: motion === 'pop' ? 420 : 180,
    animationTimingFunction: 'ease-out' as const,
  };
  return <Animated.View {...props} style={[style, animation]} />;
}
