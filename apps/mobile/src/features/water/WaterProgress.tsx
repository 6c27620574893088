import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { meetsGoal, totalWater } from '../../rules/water';
import { selectWater } from '../../store/selectors/diary';
import { IconTile } from '../../ui/IconTile';
import { Column, Line } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

type WaterProgressProps = { large?: boolean; testID: string };

export function WaterProgress({ large, testID }: WaterProgressProps): ReactElement {
  const { t } = useWords();
  const { entries, goalMl } = useStored(selectWater);
  const totalMl = totalWater(entries);
  return (
    <Line
      gap="md"
      accessible
      role="img"
      aria-label={t('water.progress', { total: totalMl, goal: goalMl })}
    >
      <IconTile icon="water" tone="water" large={large} />
      <Column fill gap="xs">
        <Line wrap testID={testID} style={styles.amounts}>
          <Text variant={large ? 'title' : 'strong'}>{t('amount.plain', { value: totalMl })} </Text>
          <Text ink="muted">{t('water.ofGoal', { value: goalMl })}</Text>
        </Line>
        <ProgressBar tone="water" share={totalMl / goalMl} />
        {large && (
          <Text ink="muted">
            {meetsGoal({ totalMl, goalMl })
              ? t('water.goalMet')
              : t('water.toGo', { value: goalMl - totalMl })}
          </Text>
        )}
      </Column>
    </Line>
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: 'baseline', gap: 0 } });
