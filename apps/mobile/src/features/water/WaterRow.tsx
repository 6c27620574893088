import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useWords } from '../../i18n/words';
import { localTime } from '../../rules/days';
import type { WaterEntry } from '../../rules/water';
import { addWater, removeWater } from '../../store/thunks/water';
import { themedStyles } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SquareButton } from '../../ui/SquareButton';
import { useRecord } from '../badges/useRecord';

const SWIPE_WIDTH = 120;

export const WaterRow = memo(function WaterRow(entry: WaterEntry): ReactElement {
  const styles = useStyles();
  const { t, dates } = useWords();
  const record = useRecord();
  const swipeable = useRef<SwipeableMethods>(null);
  const value = entry.amountMl;
  const time = dates.time(localTime(entry.createdAt));

  async function remove(): Promise<void> {
    const isRemoved = await record('delete', removeWater(entry), {
      title: t('water.removed', { value }),
      action: { label: t('water.undo'), onPress: () => void record('save', addWater(entry)) },
    });
    if (!isRemoved) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableWillOpen={() => void remove()}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon name="trash" ink="onTone" />
        </View>
      )}
      childrenContainerStyle={styles.front}
    >
      <Row
        icon="water"
        tone="water"
        testID="water-entry"
        title={t('amount.ml', { value })}
        value={time}
        end={
          <SquareButton
            bare
            icon="trash-outline"
            ink="muted"
            label={t('water.remove', { value, time })}
            onPress={() => void remove()}
          />
        }
      />
    </Swipeable>
  );
});

const useStyles = themedStyles((palette) => ({
  front: { backgroundColor: palette.surface },
  behind: {
    width: SWIPE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.danger,
  },
}));
