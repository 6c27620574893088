import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useReminderUpkeep } from '../features/reminders/useReminderUpkeep';
import { CrashBoundary } from '../features/trouble/CrashBoundary';
import { useStored, useStoreDispatch } from '../hooks/store';
import { useFollowClock } from '../hooks/useFollowClock';
import { FailedStartScreen } from '../screens/FailedStartScreen';
import { selectStatus } from '../store/selectors/diary';
import { startUp } from '../store/thunks/lifecycle';
import { preloadIcons } from '../ui/Icon';
import { DiaryNavigation } from './DiaryNavigation';

function OpenDiary(): ReactElement {
  useFollowClock();
  useReminderUpkeep();
  return (
    <CrashBoundary>
      <DiaryNavigation />
    </CrashBoundary>
  );
}

/** Opens the diary behind the splash screen, then shows it or says why it cannot. */
export function Gate(): ReactElement | null {
  const dispatch = useStoreDispatch();
  const status = useStored(selectStatus);
  const isOpening = status === 'opening';

  useEffect(() => {
    if (!isOpening) return hideSplash();
    void dispatch(startUp());
    preloadIcons();
  }, [dispatch, isOpening]);

  if (isOpening) return null;
  return status === 'open' ? <OpenDiary /> : <FailedStartScreen failure={status} />;
}
