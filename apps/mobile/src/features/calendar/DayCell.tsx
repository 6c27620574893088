import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../i18n/words';
import type { Day } from '../../rules/days';
import type { Ink } from '../../theme/palette';
import { radius, size, space } from '../../theme/scale';
import { themedStyles } from '../../theme/usePalette';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { Dot, DOT_SIZE } from './Dot';

type DayCellProps = {
  day: Day;
  /** What was logged, in words. */
  logged: string;
  hasStrength: boolean;
  hasCardio: boolean;
  isToday: boolean;
  isChosen: boolean;
  isInMonth: boolean;
  isFuture: boolean;
  isInStreak: boolean;
  opensBand: boolean;
  closesBand: boolean;
  onChoose: (day: Day) => void;
};

function inkOf({ isChosen, isToday, isInMonth }: DayCellProps): Ink {
  if (isChosen) return 'onTone';
  if (isToday) return 'accent';
  return isInMonth ? 'text' : 'muted';
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { day, logged, isToday, isChosen, isInStreak } = props;
  const styles = useStyles();
  const { t, say, dates } = useWords();
  const facts = [isToday && t('common.today'), logged, isInStreak && t('calendar.inStreak')];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={say.list([
        dates.format(day, 'weekdayAndDate'),
        ...facts.flatMap((fact) => fact || []),
      ])}
      disabled={props.isFuture}
      testID={`day-${day}`}
      onPress={() => props.onChoose(day)}
      style={[
        styles.cell,
        isInStreak && styles.band,
        props.opensBand && styles.bandStart,
        props.closesBand && styles.bandEnd,
      ]}
    >
      <View style={[styles.number, isChosen && styles.chosen]}>
        <Text variant="control" ink={inkOf(props)} tight>
          {Number(day.slice(-2))}
        </Text>
      </View>
      <View style={styles.dots}>
        {props.hasStrength && <Dot kind="strength" />}
        {props.hasCardio && <Dot kind="cardio" />}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  cell: {
    flex: 1,
    minHeight: size.control,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.xs,
    paddingBottom: 6,
  },
  band: { backgroundColor: palette.soft('accent') },
  bandStart: { borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  bandEnd: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
  number: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center' },
  chosen: { borderRadius: radius.round, backgroundColor: palette.accent },
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE },
}));
