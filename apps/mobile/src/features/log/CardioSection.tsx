import { memo, type ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { LIMITS } from '../../rules/limits';
import { hasRoomForCardio } from '../../rules/logForm';
import { addCardio } from '../../rules/prefill';
import { CARDIO_TYPES, isCardio } from '../../rules/training';
import { selectEntries } from '../../store/selectors/log';
import { Chip } from '../../ui/Chip';
import { Line } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { EntryCard } from './EntryCard';
import { useFormChange } from './useFormChange';

const CardioChips = memo(function CardioChips(): ReactElement {
  const { t, say } = useWords();
  const change = useFormChange();
  return (
    <Line wrap>
      {CARDIO_TYPES.map((type) => (
        <Chip
          key={type}
          variant="roomy"
          icon="add"
          label={t(`subject.${type}`)}
          aria-label={t('log.add', { subject: say.subject(type) })}
          testID={`log-add-${type}`}
          onPress={() =>
            change(({ entries }, last) => ({ entries: addCardio(entries, type, last) }))
          }
        />
      ))}
    </Line>
  );
});

export function CardioSection(): ReactElement {
  const { t } = useWords();
  const entries = useStored(selectEntries);
  return (
    <Section title={t('common.cardio')}>
      {entries.filter(isCardio).map((entry, index) => (
        <EntryCard key={entry.key} entry={entry} testID={`log-cardio-${index}`} />
      ))}
      {hasRoomForCardio(entries) ? (
        <CardioChips />
      ) : (
        <Text ink="muted">{t('log.cardioFull', { max: LIMITS.cardioPerSession })}</Text>
      )}
    </Section>
  );
}
