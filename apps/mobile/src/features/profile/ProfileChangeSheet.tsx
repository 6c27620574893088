import { useState, type ReactElement, type ReactNode } from 'react';

import { useWords } from '../../i18n/words';
import type { BadgeKey } from '../../rules/badges';
import type { Thunk } from '../../store/state';
import { Button } from '../../ui/Button';
import type { NumberFieldProps } from '../../ui/Field';
import { Sheet, type Closable } from '../../ui/overlay/Sheet';
import { useRecord } from '../badges/useRecord';

type FieldWiring = Pick<
  NumberFieldProps,
  'autoFocus' | 'hasTriedToSave' | 'onSubmitEditing' | 'testID'
>;

type ProfileChangeSheetProps = Closable & {
  title: string;
  /** Null while the field holds nothing valid. */
  change: Thunk<BadgeKey[]> | null;
  children: (field: FieldWiring) => ReactNode;
};

/** Changes one figure of the profile. */
export function ProfileChangeSheet({
  title,
  change,
  onClose,
  children,
}: ProfileChangeSheetProps): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  function save(): void {
    setHasTriedToSave(true);
    if (change) void record('save', change).then((isSaved) => isSaved && onClose());
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} testID="sheet-save" onPress={save} />}
    >
      {children({ autoFocus: true, hasTriedToSave, onSubmitEditing: save, testID: 'sheet-field' })}
    </Sheet>
  );
}
