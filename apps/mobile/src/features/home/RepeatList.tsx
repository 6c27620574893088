import { memo, useDeferredValue, type ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { totalKcalOf } from '../../rules/calories';
import { subjectsOf, totalMinutes, type Session } from '../../rules/training';
import { selectProfile, selectToday } from '../../store/selectors/diary';
import { selectRepeats } from '../../store/selectors/home';
import { Row } from '../../ui/Row';
import { RowList } from '../../ui/RowList';
import type { OpensLog } from '../sessions/SessionList';

type RepeatRowsProps = OpensLog & { repeats: Session[] };

const RepeatRows = memo(function RepeatRows({
  repeats,
  onLog,
}: RepeatRowsProps): ReactElement | null {
  const { t, say, dates } = useWords();
  const today = useStored(selectToday);
  const { weightKg } = useStored(selectProfile);
  if (repeats.length === 0) return null;
  return (
    <RowList>
      {repeats.map(({ id, date, entries }, index) => (
        <Row
          key={id}
          icon="repeat"
          testID={`home-repeat-${index}`}
          title={t(date === today ? 'home.repeatToday' : 'home.repeat', {
            day: dates.relative(date, today),
            subjects: say.subjects(subjectsOf(entries)),
          })}
          subtitle={t('home.repeatDetail', {
            minutes: totalMinutes(entries),
            kcal: totalKcalOf(entries, weightKg),
          })}
          onPress={() => onLog({ efforts: entries })}
        />
      ))}
    </RowList>
  );
});

export function RepeatList({ onLog }: OpensLog): ReactElement {
  // After a save, the advice above matters more and is drawn first.
  return <RepeatRows repeats={useDeferredValue(useStored(selectRepeats))} onLog={onLog} />;
}
