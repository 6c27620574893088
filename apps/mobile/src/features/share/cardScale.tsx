import type { ReactElement, ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import type { Ink } from '../../theme/palette';
import { typeface } from '../../theme/scale';
import { Text } from '../../ui/Text';

/**
 * The card is designed 360 units wide and laid out at three screen pixels to the unit. Captured as
 * it stands, it is 1080 pixels wide on every phone, with no resampling.
 */
export function units(count: number): number {
  return (count * 3) / PixelRatio.get();
}

export const CARD_SIZE = { width: units(360), height: units(450) };

type CardTextProps = { variant: keyof typeof typeface; ink?: Ink; children: ReactNode };

/** A picture does not follow the phone's text size. */
export function CardText(props: CardTextProps): ReactElement {
  const { fontSize, lineHeight } = typeface[props.variant];
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={{ fontSize: units(fontSize), lineHeight: units(lineHeight) }}
    />
  );
}
