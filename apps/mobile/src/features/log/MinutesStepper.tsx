import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useWords } from '../../i18n/words';
import { stepMinutes, type TypedEntry } from '../../rules/logForm';
import { Line } from '../../ui/layout';
import { SquareButton } from '../../ui/SquareButton';
import { TextBox } from '../../ui/TextBox';

type MinutesStepperProps = {
  entry: TypedEntry;
  invalid: boolean;
  testID: string;
  style: StyleProp<ViewStyle>;
  onChange: (minutes: string) => void;
};

export function MinutesStepper({
  entry,
  invalid,
  testID,
  style,
  onChange,
}: MinutesStepperProps): ReactElement {
  const { t, say } = useWords();
  const subject = say.subject(entry.subject);
  return (
    <Line gap="xs" style={style}>
      <SquareButton
        icon="remove"
        label={t('log.fewerMinutes', { subject })}
        onPress={() => onChange(stepMinutes(entry.minutes, -1))}
      />
      <TextBox
        variant="counter"
        inputMode="numeric"
        testID={`${testID}-minutes`}
        label={t('log.minutesOf', { subject })}
        unit={t('unit.minutes')}
        value={entry.minutes}
        invalid={invalid}
        onChangeText={onChange}
      />
      <SquareButton
        icon="add"
        label={t('log.moreMinutes', { subject })}
        testID={`${testID}-more`}
        onPress={() => onChange(stepMinutes(entry.minutes, 1))}
      />
    </Line>
  );
}
