import { useEffect, useState, type ReactElement } from 'react';

import { SaveBar } from '../features/log/SaveBar';
import { WorkoutForm } from '../features/log/WorkoutForm';
import { useStored } from '../hooks/store';
import { useAttempt } from '../hooks/useAttempt';
import { useWords } from '../i18n/words';
import { selectLogStage } from '../store/selectors/log';
import { openLog } from '../store/thunks/log';
import { BackHeader } from '../ui/headers';
import { Screen } from '../ui/Screen';
import type { StackProps } from './routes';

export function LogScreen({ navigation, route }: StackProps<'log'>): ReactElement {
  const { t } = useWords();
  const attempt = useAttempt();
  // Read once, so that a reminder tapped in the middle of a log does not reset it.
  const [start] = useState({ ...route.params });
  const status = useStored((state) => selectLogStage(state, start));
  const rejectedSaves = useStored(({ log }) => log?.rejectedSaves);

  useEffect(() => {
    void attempt('open', openLog(start));
  }, [attempt, start]);

  useEffect(() => {
    if (status === 'saved') navigation.popTo('tabs', { screen: 'home' });
    if (status === 'deleted') navigation.goBack();
  }, [navigation, status]);

  return (
    <Screen
      header={<BackHeader title={t(start.sessionId ? 'log.editTitle' : 'common.logWorkout')} />}
      footer={status && <SaveBar />}
      rejectedSaves={rejectedSaves}
    >
      {status && <WorkoutForm />}
    </Screen>
  );
}
