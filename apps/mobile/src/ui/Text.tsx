import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { Ink } from '../theme/palette';
import { TIGHT_TEXT_SCALE, typeface } from '../theme/scale';
import { usePalette } from '../theme/usePalette';

type TextProps = NativeTextProps & {
  variant?: keyof typeof typeface;
  ink?: Ink;
  centered?: boolean;
  headingLevel?: 1 | 2;
  /** For a cell too narrow to follow the phone's text size all the way. */
  tight?: boolean;
  /** Shrinks to stay on one line, where wrapping would split a word. */
  fitted?: boolean;
};

export function Text({
  variant = 'body',
  ink = 'text',
  centered,
  headingLevel,
  tight,
  fitted,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : undefined}
      numberOfLines={fitted ? 1 : undefined}
      adjustsFontSizeToFit={fitted}
      {...props}
      style={[styles[variant], centered && styles.centered, { color: palette[ink] }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typeface, centered: { textAlign: 'center' } });
