import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { isCardio } from '../../rules/training';
import { selectEntries, selectHasFault, selectHasTriedToSave } from '../../store/selectors/log';
import { FieldError } from '../../ui/FieldError';
import { Section } from '../../ui/Section';
import { EntryCard } from './EntryCard';
import { GroupPicker } from './GroupPicker';

export function StrengthSection(): ReactElement {
  const { t } = useWords();
  const entries = useStored(selectEntries);
  const lacksEntries = useStored(
    (state) => selectHasTriedToSave(state) && selectHasFault(state, 'noEntries'),
  );
  return (
    <Section title={t('common.strength')}>
      <GroupPicker />
      {lacksEntries && <FieldError message={t('invalid.noEntries')} />}
      {entries
        .filter((entry) => !isCardio(entry))
        .map((entry) => (
          <EntryCard key={entry.subject} entry={entry} testID={`log-${entry.subject}`} />
        ))}
    </Section>
  );
}
