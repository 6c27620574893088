import { useEffect } from 'react';

import { useStored } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { selectLanguage, selectRemindersBlocked } from '../../store/selectors/phone';
import { reconcileReminders } from '../../store/thunks/reminders';
import { hideToast } from '../../ui/toast/Toasts';
import { usePermissionBanner } from './usePermissionBanner';

/** Reconciles the alarms at start-up, on each return to the app, and when the language changes. */
export function useReminderUpkeep(): void {
  const { clock } = useServices();
  const attempt = useAttempt();
  const showBanner = usePermissionBanner();
  const language = useStored(selectLanguage);
  const isBlocked = useStored(selectRemindersBlocked);

  useEffect(() => {
    const reconcile = (): void => void attempt('reminder', reconcileReminders());
    reconcile();
    return clock.onWake(reconcile);
  }, [attempt, clock, language]);

  useEffect(() => {
    if (!isBlocked) return undefined;
    showBanner();
    return hideToast;
  }, [isBlocked, showBanner]);
}
