import { useCallback } from 'react';

import { tapLightly } from '../../device/haptics';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../i18n/words';
import type { BadgeKey } from '../../rules/badges';
import type { Thunk } from '../../store/state';
import type { Toast } from '../../ui/toast/ToastCard';
import { showToast } from '../../ui/toast/Toasts';
import { EMBLEMS } from './emblems';

/** Gives false if nothing was written. */
type Recorder = (
  task: 'save' | 'delete',
  write: Thunk<BadgeKey[] | null>,
  acknowledgement?: Pick<Toast, 'title' | 'action'>,
) => Promise<boolean>;

/** Runs a write that can earn badges, and tells the user how it went. */
export function useRecord(): Recorder {
  const { t, say } = useWords();
  const attempt = useAttempt();
  return useCallback<Recorder>(
    async (task, write, acknowledgement) => {
      const earned = await attempt(task, write);
      if (!earned) return false;
      tapLightly();
      const [first] = earned;
      if (first) {
        showToast({
          ...acknowledgement,
          kind: 'done',
          emblem: EMBLEMS[first],
          title: t('badges.earned', { count: earned.length }),
          detail: say.list(earned.map((badge) => t(`badges.name.${badge}`))),
        });
      } else if (acknowledgement) {
        showToast({ ...acknowledgement, kind: 'done' });
      }
      return true;
    },
    [attempt, say, t],
  );
}
