import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palette';
import { radius } from '../theme/scale';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';

export type IconTileProps = { icon: IconName; tone?: Tone | 'muted'; large?: boolean };

export function IconTile({ icon, tone = 'accent', large }: IconTileProps): ReactElement {
  const palette = usePalette();
  const colors =
    tone === 'muted'
      ? { backgroundColor: palette.raised, borderColor: palette.border }
      : { backgroundColor: palette.soft(tone), borderColor: palette.edge(tone) };
  return (
    <View style={[styles.tile, large && styles.large, colors]}>
      <Icon name={icon} ink={tone} size={large ? 28 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  large: { width: 56, height: 56, borderRadius: radius.round },
});
