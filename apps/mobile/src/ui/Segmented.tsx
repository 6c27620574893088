import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, space } from '../theme/scale';
import { themedStyles } from '../theme/usePalette';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useRoom';

type Option<Value> = { value: Value; label: string; detail?: string; testID?: string };

export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  chosen: Value | null;
  onChoose: (value: Value) => void;
};

export function Segmented<Value>({
  label,
  options,
  chosen,
  onChoose,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const isAcross = !useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isAcross && styles.across]}>
      {options.map(({ value, label: name, testID }) => (
        <Touchable
          key={String(value)}
          role="radio"
          aria-checked={value === chosen}
          // VoiceOver does not read a group's own label.
          accessibilityHint={label}
          testID={testID}
          onPress={() => onChoose(value)}
          style={[styles.segment, isAcross && styles.equal]}
        >
          <View style={[styles.face, value === chosen && styles.chosen]}>
            <Text variant="control" ink={value === chosen ? 'text' : 'muted'} centered>
              {name}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const INSET = 3;

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: radius.control, backgroundColor: palette.raised },
  across: { flexDirection: 'row' },
  equal: { flex: 1 },
  segment: { minHeight: size.touch, padding: INSET },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control - INSET,
    borderWidth: 1,
    borderColor: palette.raised,
  },
  chosen: { backgroundColor: palette.chosen, borderColor: palette.silhouette },
}));
