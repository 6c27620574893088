import { useState, type ReactElement } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { i18n } from '../../i18n/i18n';
import { adoptReminders } from '../../store/thunks/reminders';
import { restoreBackup, type RestoreProgress } from '../../store/thunks/restore';
import { showToast } from '../../ui/toast/Toasts';
import { RestoreMeter, RestoreQuestion, type RestoreQuestionProps } from './RestoreDialogs';

/** Pick, check, ask, restore. Render `dialog` wherever `start` is used. */
export function useRestore(): { start: () => void; dialog: ReactElement | null } {
  const attempt = useAttempt();
  const [step, setStep] = useState<RestoreProgress | RestoreQuestionProps | null>(null);

  async function restore(): Promise<void> {
    const restored = await attempt(
      'restore',
      restoreBackup({
        onProgress: setStep,
        confirm: (comparison) => new Promise((answer) => setStep({ ...comparison, answer })),
      }),
    );
    setStep(null);
    if (!restored) return;
    // The language is now the restored diary's, not the one that this screen was drawn in.
    const toast = { kind: 'done', title: i18n.t('backup.restored') } as const;
    showToast(toast);
    await attempt('reminder', adoptReminders());
    // Only now, or it could expire behind the permission prompt.
    if (restored.waterReminderThinned)
      showToast({ ...toast, detail: i18n.t('backup.waterThinned') });
  }

  return {
    start: () => void restore(),
    dialog: step && ('answer' in step ? <RestoreQuestion {...step} /> : <RestoreMeter {...step} />),
  };
}
