import { useAttempt } from '../../hooks/useAttempt';
import { changeForm, type FormChange } from '../../store/thunks/log';

export function useFormChange(): (change: FormChange) => void {
  const attempt = useAttempt();
  return (change) => void attempt('draft', changeForm(change));
}
