import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { selectRevision } from '../store/selectors/diary';
import type { Thunk } from '../store/state';
import { useStored, useStoreDispatch } from './store';

/**
 * Reads from the diary while the screen is in view, and again after each write. The last answer
 * stays until the next arrives, so paging does not flicker.
 */
export function useDiaryQuery<Argument extends string | number | undefined, Result>(
  read: (argument: Argument) => Thunk<Result>,
  argument: Argument,
): Result | undefined {
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const revision = useStored((state) => (isFocused ? selectRevision(state) : null));
  const [outcome, setOutcome] = useState<{ result?: Result; error?: Error }>({});

  useEffect(() => {
    if (revision === null) return;
    // Reads are answered in order, so an old answer cannot overtake a newer one.
    dispatch(read(argument)).then(
      (result) => setOutcome({ result }),
      (error: Error) => setOutcome({ error }),
    );
  }, [dispatch, read, argument, revision]);

  if (outcome.error) throw outcome.error;
  return outcome.result;
}
