import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStored } from '../../hooks/store';
import { dotted } from '../../i18n/phrases';
import { useWords } from '../../i18n/words';
import { kcalOf } from '../../rules/calories';
import { LIMITS } from '../../rules/limits';
import { readEffort, withoutEntry, type TypedEntry } from '../../rules/logForm';
import { activityOf, INTENSITIES, isCardio } from '../../rules/training';
import { selectProfile } from '../../store/selectors/diary';
import { selectHasTriedToSave, selectLiveWeight } from '../../store/selectors/log';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { Column, Line } from '../../ui/layout';
import { Segmented } from '../../ui/Segmented';
import { SquareButton } from '../../ui/SquareButton';
import { Text } from '../../ui/Text';
import { useIsNarrow } from '../../ui/useRoom';
import { MinutesStepper } from './MinutesStepper';
import { useFormChange } from './useFormChange';

type EntryCardProps = { entry: TypedEntry; testID: string };

export const EntryCard = memo(function EntryCard({ entry, testID }: EntryCardProps): ReactElement {
  const { t, say } = useWords();
  const change = useFormChange();
  const isNarrow = useIsNarrow();
  const weightKg = useStored(selectLiveWeight);
  const isImperial = useStored((state) => selectProfile(state).unitSystem === 'imperial');
  const hasTriedToSave = useStored(selectHasTriedToSave);
  const effort = readEffort(entry);
  const showsFault = !effort && (hasTriedToSave || entry.minutes !== '');
  const subject = say.subject(entry.subject);
  const hint = `hint.${activityOf(entry.subject)}.${entry.intensity}` as const;

  function amend(fields: Partial<TypedEntry>): void {
    change(({ entries }) => ({
      entries: entries.map((other) => (other.key === entry.key ? { ...other, ...fields } : other)),
    }));
  }

  const stepper = (
    <MinutesStepper
      entry={entry}
      invalid={showsFault}
      testID={testID}
      style={!isNarrow && styles.stepperBeside}
      onChange={(minutes) => amend({ minutes })}
    />
  );
  // A group is removed with its chip.
  const remover = isCardio(entry) && (
    <SquareButton
      bare
      icon="trash-outline"
      ink="muted"
      label={t('log.remove', { subject })}
      onPress={() => change(({ entries }) => ({ entries: withoutEntry(entries, entry) }))}
    />
  );

  return (
    <Card variant="snug">
      <Line>
        <Column fill>
          <Text variant="strong">{t(`subject.${entry.subject}`)}</Text>
          <Text variant="caption" ink="muted" testID={`${testID}-kcal`}>
            {dotted(
              effort && t('amount.kcal', { value: kcalOf(effort, weightKg) }),
              t(hint, { context: isImperial ? 'imperial' : undefined }),
            )}
          </Text>
        </Column>
        {isNarrow ? remover : stepper}
      </Line>
      {isNarrow && stepper}
      {showsFault && <FieldError message={t('invalid.minutes', LIMITS.minutes)} />}
      <Line gap="xs">
        <Column fill>
          <Segmented
            label={t('log.intensityOf', { subject })}
            chosen={entry.intensity}
            options={INTENSITIES.map((value) => ({
              value,
              label: t(`intensity.${value}`),
              testID: `${testID}-${value}`,
            }))}
            onChoose={(intensity) => amend({ intensity })}
          />
        </Column>
        {!isNarrow && remover}
      </Line>
    </Card>
  );
});

const styles = StyleSheet.create({ stepperBeside: { width: 148 } });
