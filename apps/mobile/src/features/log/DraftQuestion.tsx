import type { ReactElement } from 'react';

import { useStored, useStoreDispatch } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../i18n/words';
import { selectToday } from '../../store/selectors/diary';
import { selectLog } from '../../store/selectors/log';
import { discardDraft, resumeDraft } from '../../store/thunks/log';
import { Confirmation } from '../../ui/overlay/Confirmation';
import { Row } from '../../ui/Row';
import { RowList } from '../../ui/RowList';
import { workoutTitle } from '../sessions/sessionWords';

export function DraftQuestion(): ReactElement | null {
  const words = useWords();
  const { t, dates } = words;
  const dispatch = useStoreDispatch();
  const attempt = useAttempt();
  const today = useStored(selectToday);
  const draft = useStored((state) => selectLog(state).waitingDraft);
  if (!draft) return null;
  return (
    <Confirmation
      title={t('log.draftTitle')}
      detail={t('log.draftDetail')}
      confirmLabel={t('log.draftReplace')}
      cancelLabel={t('log.draftResume')}
      onConfirm={() => void attempt('delete', discardDraft())}
      onCancel={() => dispatch(resumeDraft(draft))}
    >
      <RowList>
        <Row
          icon="create"
          title={dates.near(draft.date, today, 'weekdayAndDate')}
          subtitle={workoutTitle(words, draft.entries) || undefined}
        />
      </RowList>
    </Confirmation>
  );
}
