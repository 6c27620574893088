import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { LIMITS, noteLength } from '../../rules/limits';
import { selectForm, selectHasFault } from '../../store/selectors/log';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { TextBox } from '../../ui/TextBox';
import { useFormChange } from './useFormChange';

/** A note that is too long is never cut: the user decides what goes. */
export function NoteField(): ReactElement {
  const { t } = useWords();
  const change = useFormChange();
  const note = useStored((state) => selectForm(state).note);
  const isTooLong = useStored((state) => selectHasFault(state, 'note'));
  return (
    <Field label={t('log.note')} error={isTooLong && t('invalid.note', { max: LIMITS.noteLength })}>
      <TextBox
        multiline
        label={t('log.note')}
        placeholder={t('log.notePlaceholder')}
        testID="log-note"
        value={note}
        invalid={isTooLong}
        onChangeText={(text) => change(() => ({ note: text }))}
      />
      <Text variant="caption" ink={isTooLong ? 'danger' : 'muted'} style={styles.count}>
        {noteLength(note.trim())} / {LIMITS.noteLength}
      </Text>
    </Field>
  );
}

const styles = StyleSheet.create({ count: { textAlign: 'right' } });
