import { useAttempt } from '../../hooks/useAttempt';
import type { LogForm } from '../../rules/logForm';
import { changeForm } from '../../store/thunks/log';

export function useFormChange(): (change: (form: LogForm) => Partial<LogForm>) => void {
  const attempt = useAttempt();
  return (change) => void attempt('draft', changeForm(change));
}
