import type { ReactElement } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../i18n/words';
import type { Thunk } from '../../store/state';
import { Confirmation } from '../../ui/overlay/Confirmation';
import type { Closable } from '../../ui/overlay/Sheet';
import { hideToast, showToast } from '../../ui/toast/Toasts';

type EraseQuestionProps = Closable & { title: string; detail: string; erase: () => Thunk<boolean> };

export function EraseQuestion({ title, detail, erase, onClose }: EraseQuestionProps): ReactElement {
  const { t } = useWords();
  const attempt = useAttempt();

  async function confirm(): Promise<void> {
    onClose();
    // An Undo still on screen would bring a record back.
    hideToast();
    const isComplete = await attempt('erase', erase());
    if (isComplete === false) showToast({ kind: 'failure', title: t('failed.eraseLeftovers') });
  }

  return (
    <Confirmation
      title={title}
      detail={detail}
      confirmLabel={t('settings.eraseConfirm')}
      onCancel={onClose}
      onConfirm={() => void confirm()}
    />
  );
}
