import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '../theme/scale';
import { themedStyles } from '../theme/usePalette';
import { Row, type RowProps } from './Row';

type SwitchRowProps = RowProps & { isOn: boolean; onToggle: (isOn: boolean) => void };

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({ isOn, onToggle, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      end={
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: palette.thumb },
}));
