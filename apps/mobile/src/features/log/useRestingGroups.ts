import { useEffect, useState } from 'react';

import { useStored } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { addDays, type Day } from '../../rules/days';
import { restingGroups } from '../../rules/recovery';
import type { Group, Session } from '../../rules/training';
import { selectEdited } from '../../store/selectors/log';
import { readDay } from '../../store/thunks/history';

/** Reads once for each date, since no session can change while the form is open. */
export function useRestingGroups(date: Day): Group[] {
  const attempt = useAttempt();
  const editedId = useStored((state) => selectEdited(state)?.id);
  const [dayBefore = [], setDayBefore] = useState<Session[]>();
  useEffect(() => {
    void attempt('open', readDay(addDays(date, -1))).then(setDayBefore);
  }, [attempt, date]);

  // A session moved a day later does not conflict with itself.
  const others = dayBefore.filter(({ id }) => id !== editedId);
  return restingGroups(date, others);
}
