import { memo, type ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../i18n/words';
import { selectEdited, selectHasChanges, selectLog } from '../../store/selectors/log';
import { discardDraft } from '../../store/thunks/log';
import { Section } from '../../ui/Section';
import { LeaveGuard } from '../forms/LeaveGuard';
import { CardioSection } from './CardioSection';
import { DateChoice } from './DateChoice';
import { DeleteWorkout } from './DeleteWorkout';
import { DraftQuestion } from './DraftQuestion';
import { NoteField } from './NoteField';
import { SessionWeight } from './SessionWeight';
import { StrengthSection } from './StrengthSection';

function UnsavedChangesGuard(): ReactElement {
  const attempt = useAttempt();
  const isUnsaved = useStored(
    (state) => selectLog(state).status === 'editing' && selectHasChanges(state),
  );
  return <LeaveGuard when={isUnsaved} onDiscard={() => void attempt('delete', discardDraft())} />;
}

/** Each part selects its own share of the form, so a keystroke redraws only that part. */
export const WorkoutForm = memo(function WorkoutForm(): ReactElement {
  const { t } = useWords();
  const edited = useStored(selectEdited);
  return (
    <>
      <DateChoice />
      <StrengthSection />
      <CardioSection />
      <Section title={t('log.optional')}>
        <SessionWeight />
        <NoteField />
      </Section>
      {edited && <DeleteWorkout />}
      <DraftQuestion />
      <UnsavedChangesGuard />
    </>
  );
});
