import type { ReactElement } from 'react';

import { WEIGHT_UNITS } from '../../i18n/phrases';
import { useWords } from '../../i18n/words';
import type { TypedWeight } from '../../rules/measureFields';
import { weightRange, type UnitSystem } from '../../rules/units';
import { NumberField, type NumberFieldProps } from '../../ui/Field';

type WeightFieldProps = Omit<NumberFieldProps, 'onChange'> & {
  weight: TypedWeight;
  units: UnitSystem;
  isValid: boolean;
  onChange: (weight: TypedWeight) => void;
};

export function WeightField({
  weight,
  units,
  isValid,
  onChange,
  ...field
}: WeightFieldProps): ReactElement {
  const { t } = useWords();
  const unit = t(`unit.${WEIGHT_UNITS[units]}`);
  return (
    <NumberField
      {...field}
      inputMode="decimal"
      unit={unit}
      value={weight.text}
      fault={!isValid && t('invalid.weight', { ...weightRange(units), unit })}
      onChangeText={(text) => onChange({ text })}
    />
  );
}
