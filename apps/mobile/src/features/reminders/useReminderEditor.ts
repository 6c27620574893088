import { startTransition, useOptimistic, useState } from 'react';

import { useStored, useStoreDispatch } from '../../hooks/store';
import { reportFailure } from '../../hooks/useAttempt';
import { isRefusal } from '../../rules/refusal';
import type { Reminder, ReminderKind, ReminderSettings } from '../../rules/reminders';
import { selectReminders } from '../../store/selectors/diary';
import { changeReminder } from '../../store/thunks/reminders';
import { hideToast } from '../../ui/toast/Toasts';
import { usePermissionBanner } from './usePermissionBanner';

export type ReminderChange = Partial<ReminderSettings>;

/** A change that waits because it would need more alarms than the phone keeps. */
export type Overflow = { resolveWith: (waterChange: ReminderChange) => void; abandon: () => void };

type ReminderEditor = {
  reminder: Reminder;
  change: (change: ReminderChange) => void;
  overflow: Overflow | null;
};

/** A change shows at once, and reverts if it cannot be carried out. */
export function useReminderEditor(kind: ReminderKind): ReminderEditor {
  const dispatch = useStoreDispatch();
  const showBanner = usePermissionBanner();
  const stored = useStored((state) => selectReminders(state)[kind]);
  const [reminder, showChange] = useOptimistic(stored, (before, change: ReminderChange) => ({
    ...before,
    ...change,
  }));
  const [waiting, setWaiting] = useState<ReminderChange | null>(null);

  function apply(change: ReminderChange, waterChange?: ReminderChange): void {
    setWaiting(null);
    hideToast();
    startTransition(async () => {
      showChange(change);
      try {
        if (waterChange && kind !== 'water') await dispatch(changeReminder('water', waterChange));
        await dispatch(
          changeReminder(kind, kind === 'water' ? { ...change, ...waterChange } : change),
        );
      } catch (error) {
        if (isRefusal(error, 'notificationsDenied')) showBanner();
        else if (isRefusal(error, 'tooManyAlarms')) setWaiting(change);
        else reportFailure('reminder', error);
      }
    });
  }

  return {
    reminder,
    change: (change) => apply(change),
    overflow: waiting && {
      resolveWith: (waterChange) => apply(waiting, waterChange),
      abandon: () => setWaiting(null),
    },
  };
}
