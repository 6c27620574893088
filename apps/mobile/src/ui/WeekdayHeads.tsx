import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../i18n/words';
import { EVERY_DAY } from '../rules/days';
import { space } from '../theme/scale';
import { Text } from './Text';

/** Seven initials across, Monday first. */
export function WeekdayHeads(): ReactElement {
  const { dates } = useWords();
  return (
    <View aria-hidden style={styles.heads}>
      {EVERY_DAY.map((weekday) => (
        <Text key={weekday} variant="label" ink="muted" centered tight style={styles.head}>
          {dates.weekdayInitial(weekday)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heads: { flexDirection: 'row', paddingVertical: space.xs },
  head: { flex: 1 },
});
