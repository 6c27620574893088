import { useState, type ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { LIMITS } from '../../rules/limits';
import { readWaterAmount } from '../../rules/water';
import { addWater } from '../../store/thunks/water';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/Field';
import { useRecord } from '../badges/useRecord';

export function CustomAmount(): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const [text, setText] = useState('');
  const [wasRejected, setWasRejected] = useState(false);
  const amountMl = readWaterAmount(text);

  async function add(): Promise<void> {
    setWasRejected(amountMl === null);
    if (amountMl === null) return;
    // Emptied at once, so that a double tap adds one entry.
    setText('');
    if (!(await record('save', addWater({ amountMl })))) setText(text);
  }

  return (
    <NumberField
      label={t('water.custom')}
      unit={t('unit.ml')}
      testID="water-custom"
      value={text}
      fault={amountMl === null && t('invalid.water', LIMITS.waterMl)}
      hasTriedToSave={wasRejected}
      onChangeText={setText}
      onSubmitEditing={text === '' ? undefined : () => void add()}
      beside={
        <Button label={t('water.addCustom')} testID="water-custom-add" onPress={() => void add()} />
      }
    />
  );
}
