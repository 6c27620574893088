import { useEffect, useState, type ReactElement } from 'react';

import { SaveBar } from '../features/log/SaveBar';
import { WorkoutForm } from '../features/log/WorkoutForm';
import { useStored, useStoreDispatch } from '../hooks/store';
import { useAttempt } from '../hooks/useAttempt';
import { useWords } from '../i18n/words';
import { logCleared } from '../store/slices/log';
import { openLog } from '../store/thunks/log';
import { BackHeader } from '../ui/headers';
import { Screen } from '../ui/Screen';
import type { StackProps } from './routes';

export function LogScreen({ navigation, route }: StackProps<'log'>): ReactElement {
  const { t } = useWords();
  const dispatch = useStoreDispatch();
  const attempt = useAttempt();
  // Read once, so that a reminder tapped in the middle of a log does not reset it.
  const [start] = useState(route.params ?? {});
  const status = useStored((state) => state.log?.status);
  const rejectedSaves = useStored((state) => state.log?.rejectedSaves);

  useEffect(() => {
    void attempt('open', openLog(start));
    return () => void dispatch(logCleared());
  }, [attempt, dispatch, start]);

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
