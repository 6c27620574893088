import { useCallback } from 'react';

import { i18n } from '../i18n/i18n';
import type { Strings } from '../i18n/strings/strings';
import { LIMITS } from '../rules/limits';
import { causeOf } from '../store/causeOf';
import type { Thunk } from '../store/state';
import { showToast } from '../ui/toast/Toasts';
import { useStoreDispatch } from './store';

type Task = keyof Strings['failed'];

/** Gives undefined if the work failed, by which time the user has been told why. */
type Attempt = <Result>(task: Task, work: Thunk<Result>) => Promise<Result | undefined>;

export function reportFailure(task: Task, error: unknown): undefined {
  showToast({
    kind: 'failure',
    title: i18n.t(`failed.${task}`),
    detail: i18n.t(`cause.${causeOf(error)}`, LIMITS),
  });
}

export function useAttempt(): Attempt {
  const dispatch = useStoreDispatch();
  return useCallback<Attempt>(
    (task, work) => dispatch(work).catch((error: unknown) => reportFailure(task, error)),
    [dispatch],
  );
}
