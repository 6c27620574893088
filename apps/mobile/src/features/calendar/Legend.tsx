import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { selectStreak } from '../../store/selectors/home';
import { space } from '../../theme/scale';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Dot, type DotProps } from './Dot';

function Key({ kind, label }: DotProps & { label: string }): ReactElement {
  return (
    <Line gap="xs">
      <Dot kind={kind} />
      <Text variant="caption" ink="muted">
        {label}
      </Text>
    </Line>
  );
}

export function Legend(): ReactElement {
  const { t } = useWords();
  const streak = useStored(selectStreak);
  return (
    <Line wrap gap="md" style={styles.legend}>
      <Key kind="strength" label={t('common.strength')} />
      <Key kind="cardio" label={t('common.cardio')} />
      {streak && <Key kind="streak" label={t('calendar.streak', { value: streak.length })} />}
    </Line>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: 0, padding: space.xs },
});
