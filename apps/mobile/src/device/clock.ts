import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

export type Clock = {
  now: () => number;
  timeZone: () => string | null;
  /** Calls back whenever time may have passed unseen. Returns a way to stop. */
  onWake: (listener: () => void) => () => void;
};

export const phoneClock: Clock = {
  now: () => Date.now(),
  timeZone: () => getCalendars()[0].timeZone,
  onWake(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
