import { useState, type ReactElement, type ReactNode } from 'react';

import { useWords } from '../../i18n/words';
import type { BadgeKey } from '../../rules/badges';
import type { Thunk } from '../../store/state';
import { Button } from '../../ui/Button';
import type { NumberFieldProps } from '../../ui/Field';
import { Sheet, type Closable } from '../../ui/overlay/Sheet';
import { useRecord } from '../badges/useRecord';

type FieldWiring = Required<
  Pick<
    NumberFieldProps,
    'value' | 'onChangeText' | 'autoFocus' | 'hasTriedToSave' | 'onSubmitEditing' | 'testID'
  >
>;

type ChangeFormProps = Closable & {
  initialText?: string;
  /** Gives null while the text is not valid. */
  changeOf: (text: string) => Thunk<BadgeKey[]> | null;
  children: (field: FieldWiring) => ReactNode;
};

function ChangeForm({
  initialText = '',
  changeOf,
  onClose,
  children,
}: ChangeFormProps): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const [text, setText] = useState(initialText);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  function save(): void {
    const change = changeOf(text);
    setHasTriedToSave(true);
    if (change) void record('save', change).then((isSaved) => isSaved && onClose());
  }

  return (
    <>
      {children({
        value: text,
        onChangeText: setText,
        autoFocus: true,
        hasTriedToSave,
        onSubmitEditing: save,
        testID: 'sheet-field',
      })}
      <Button label={t('common.save')} testID="sheet-save" onPress={save} />
    </>
  );
}

/** Changes one figure of the profile. */
export function ProfileChangeSheet({
  title,
  ...form
}: ChangeFormProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} onClose={form.onClose}>
      <ChangeForm {...form} />
    </Sheet>
  );
}
