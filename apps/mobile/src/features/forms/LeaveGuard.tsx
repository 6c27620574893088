import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Confirmation } from '../../ui/overlay/Confirmation';

type LeaveGuardProps = { when: boolean; onDiscard?: () => void };

/** Asks before the screen is left, whether by its button, a swipe or Android's back. */
export function LeaveGuard({ when, onDiscard }: LeaveGuardProps): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeldBack(data.action));

  if (!heldBack) return null;
  return (
    <Confirmation
      title={t('leaving.title')}
      detail={t('leaving.detail')}
      confirmLabel={t('leaving.discard')}
      cancelLabel={t('leaving.stay')}
      onCancel={() => setHeldBack(null)}
      onConfirm={() => {
        setHeldBack(null);
        onDiscard?.();
        navigation.dispatch(heldBack);
      }}
    />
  );
}
