import { useCallback } from 'react';

import { reportFailure } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../../ui/toast/Toasts';

export function useSystemSettings(): () => void {
  const { openSystemSettings } = useServices();
  return useCallback(
    () => void openSystemSettings().catch((error) => reportFailure('open', error)),
    [openSystemSettings],
  );
}

export function usePermissionBanner(): () => void {
  const openSettings = useSystemSettings();
  return useCallback(() => {
    showToast({
      kind: 'banner',
      title: i18n.t('cause.notificationsDenied'),
      detail: i18n.t('reminders.blockedDetail'),
      action: { label: i18n.t('reminders.openSettings'), onPress: openSettings },
    });
  }, [openSettings]);
}
