import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ReminderTap } from '../device/reminderInbox';
import { useRecord } from '../features/badges/useRecord';
import { useStored } from '../hooks/store';
import { useServices } from '../hooks/useServices';
import { useWords } from '../i18n/words';
import { GLASS_ML } from '../rules/water';
import type { StackRoutes } from '../screens/routes';
import { selectIsOnboarded } from '../store/selectors/diary';
import { addWater } from '../store/thunks/water';

/** It listens only once the navigator is ready, so that a tap which launched the app can land. */
export function useReminderTaps(
  navigator: NavigationContainerRef<StackRoutes>,
  isReady: boolean,
): void {
  const { t } = useWords();
  const { inbox } = useServices();
  const record = useRecord();
  const isOnboarded = useStored(selectIsOnboarded);
  const lastDelivery = useRef<string>(null);

  const follow = useEffectEvent(({ delivery, kind, addsGlass }: ReminderTap) => {
    if (!isOnboarded || delivery === lastDelivery.current) return;
    lastDelivery.current = delivery;
    navigator.navigate(kind === 'water' ? 'water' : 'log', undefined, { pop: true });
    if (!addsGlass) return;
    // As the entry's id, the delivery also guards against a tap replayed at the next launch.
    void record('save', addWater({ id: delivery, amountMl: GLASS_ML }), {
      title: t('water.added', { value: GLASS_ML }),
    });
  });

  useEffect(() => (isReady ? inbox.onTap((tap) => follow(tap)) : undefined), [inbox, isReady]);
}
