import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { addWater } from '../../store/thunks/water';
import { Button } from '../../ui/Button';
import { useRecord } from '../badges/useRecord';

type AddWaterButtonProps = { amountMl: number; testID: string };

export function AddWaterButton({ amountMl, testID }: AddWaterButtonProps): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  return (
    <Button
      variant="secondary"
      testID={testID}
      label={t('amount.plusMl', { value: amountMl })}
      accessibilityHint={t('water.add', { value: amountMl })}
      onPress={() => void record('save', addWater({ amountMl }))}
    />
  );
}
