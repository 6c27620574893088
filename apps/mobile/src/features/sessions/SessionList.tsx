import type { ReactElement } from 'react';

import { dotted } from '../../i18n/phrases';
import { useWords } from '../../i18n/words';
import { subjectsOf, totalMinutes, type Session } from '../../rules/training';
import type { LogStart } from '../../store/slices/log';
import { Row } from '../../ui/Row';
import { RowList } from '../../ui/RowList';
import { Text } from '../../ui/Text';
import { workoutTitle } from './sessionWords';
import { subjectLook } from './subjectLook';

export type OpensLog = { onLog: (start?: LogStart) => void };

type SessionListProps = OpensLog & { sessions: readonly Session[]; testID: string };

/** Each session opens for editing. */
export function SessionList({ sessions, onLog, testID }: SessionListProps): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <RowList>
      {sessions.map(({ id, entries, totalKcal, note }, index) => {
        const [mainSubject] = subjectsOf(entries);
        return (
          <Row
            key={id}
            {...(mainSubject && subjectLook(mainSubject))}
            testID={`${testID}-${index}`}
            title={workoutTitle(words, entries)}
            subtitle={dotted(
              t('amount.minutes', { value: totalMinutes(entries) }),
              t('amount.kcal', { value: totalKcal }),
            )}
            onPress={() => onLog({ sessionId: id })}
          >
            {note !== null && (
              <Text variant="caption" ink="muted" numberOfLines={2}>
                {note}
              </Text>
            )}
          </Row>
        );
      })}
    </RowList>
  );
}
