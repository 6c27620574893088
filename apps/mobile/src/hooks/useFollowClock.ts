import { useEffect } from 'react';

import { followClock } from '../store/thunks/lifecycle';
import { useAttempt } from './useAttempt';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/**
 * Reads the clock on each minute and on each return to the app. One timer set for midnight would
 * miss a change of time zone, or of the clock itself.
 */
export function useFollowClock(): void {
  const { clock } = useServices();
  const attempt = useAttempt();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
      void attempt('open', followClock());
    }
    tick();
    const stopListening = clock.onWake(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [attempt, clock]);
}
