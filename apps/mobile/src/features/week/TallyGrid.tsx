import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWords } from '../../i18n/words';
import type { TallyLine, WeekPulse } from '../../rules/week';
import { radius, space } from '../../theme/scale';
import { themedStyles } from '../../theme/usePalette';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsCramped } from '../../ui/useRoom';
import { WeekdayHeads } from '../../ui/WeekdayHeads';
import { tallyName } from './weekWords';

export type WeekProps = { week: WeekPulse };

type GridLineProps = { name?: string; count?: number; children: ReactNode };

function GridLine({ name, count, children }: GridLineProps): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <>
      {isCramped && name !== undefined && <Text>{name}</Text>}
      <Line gap="xs">
        {!isCramped && (
          <Text fitted style={styles.name}>
            {name}
          </Text>
        )}
        <Column fill>{children}</Column>
        <Text variant="control" tight fitted style={styles.count}>
          {count}
        </Text>
      </Line>
    </>
  );
}

function Tally({ week, line }: WeekProps & { line: TallyLine }): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t, say, dates } = words;
  const name = tallyName(words, line);
  const weekdays = say.list(
    line.days.map((day) => dates.format(day, 'weekday')),
    'and',
  );
  const story =
    line.count > 0
      ? say.list([t('week.times', { count: line.count }), weekdays])
      : t('week.notTrained');
  const conflictDays = week.conflicts
    .filter(({ groups }) => groups.some((group) => group === line.name))
    .map(({ day }) => day);
  const filled = line.name === 'cardio' ? styles.cardio : styles.strength;

  return (
    <View accessible role="img" aria-label={say.labelled(name, story)}>
      <GridLine name={name} count={line.count}>
        <View style={styles.cells}>
          {week.days.map((day) => (
            <View key={day} style={[styles.cell, line.days.includes(day) && filled]}>
              {conflictDays.includes(day) && <Icon name="alert" size={16} ink="onTone" />}
            </View>
          ))}
        </View>
      </GridLine>
    </View>
  );
}

export function TallyGrid({ week }: WeekProps): ReactElement {
  return (
    <Card variant="snug">
      <GridLine>
        <WeekdayHeads />
      </GridLine>
      {week.tally.map((line) => (
        <Tally key={line.name} week={week} line={line} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  name: { width: '27%' },
  count: { width: 26, textAlign: 'right' },
  cells: { flexDirection: 'row' },
  cell: {
    flex: 1,
    height: 22,
    marginHorizontal: space.xs / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: palette.raised,
  },
  strength: { backgroundColor: palette.accent },
  cardio: { backgroundColor: palette.water },
}));
