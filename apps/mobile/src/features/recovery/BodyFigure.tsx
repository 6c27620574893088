import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import type { Sex } from '../../rules/profile';
import type { Group } from '../../rules/training';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

const GROUP_OF_PART: Record<Slug, Group | null> = {
  chest: 'chest',
  'upper-back': 'back',
  'lower-back': 'back',
  trapezius: 'back',
  quadriceps: 'legs',
  hamstring: 'legs',
  gluteal: 'legs',
  adductors: 'legs',
  calves: 'legs',
  tibialis: 'legs',
  deltoids: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearm: 'arms',
  abs: 'core',
  obliques: 'core',
  head: null,
  hair: null,
  neck: null,
  hands: null,
  knees: null,
  ankles: null,
  feet: null,
};

/** The library's figure at a scale of 1. */
const FULL_HEIGHT = 400;

/** Each group's tone is a prop of its own, so the many paths redraw only when one changes. */
type BodyFigureProps = Partial<Record<Group, Tone>> & { sex: Sex; height: number };

/** Front and back. It is hidden from screen readers, since the library labels it in English. */
export const BodyFigure = memo(function BodyFigure({
  sex,
  height,
  ...tones
}: BodyFigureProps): ReactElement {
  const palette = usePalette();
  const parts = Object.entries(GROUP_OF_PART).map(([slug, group]) => ({
    slug: slug as Slug,
    color: palette[(group && tones[group]) ?? 'silhouette'],
  }));
  return (
    <View aria-hidden style={styles.pair}>
      {(['front', 'back'] as const).map((side) => (
        <Body
          key={side}
          side={side}
          gender={sex}
          data={parts}
          scale={height / FULL_HEIGHT}
          border="none"
        />
      ))}
    </View>
  );
});

/** The paths are slow to draw. With this one, the words around them do not wait. */
export function DeferredBodyFigure(props: BodyFigureProps): ReactElement {
  const drawn = useDeferredValue<BodyFigureProps | null>(props, null);
  return (
    <View style={{ height: props.height, width: props.height }}>
      {drawn && <BodyFigure {...drawn} />}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', pointerEvents: 'none' } });
