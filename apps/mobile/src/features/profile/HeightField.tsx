import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import type { TypedHeight } from '../../rules/measureFields';
import { HEIGHT, heightRange, toStored, type UnitSystem } from '../../rules/units';
import { Field, NumberField } from '../../ui/Field';
import { Grid } from '../../ui/Grid';
import { TextBox, type TextBoxProps } from '../../ui/TextBox';

type HeightFieldProps = {
  height: TypedHeight;
  units: UnitSystem;
  isValid: boolean;
  hasTriedToSave: boolean;
  onChange: (height: TypedHeight) => void;
};

const TEST_IDS = { cm: 'profile-height', feet: 'profile-height-ft', inches: 'profile-height-in' };

export function HeightField({
  height,
  units,
  isValid,
  hasTriedToSave,
  onChange,
}: HeightFieldProps): ReactElement {
  const { t, say } = useWords();
  const label = t('profile.height');
  const { min, max } = heightRange(units);
  const spoken = (shown: number): string => say.height(toStored(HEIGHT, units, shown), units);
  const fault = !isValid && t('invalid.height', { min: spoken(min), max: spoken(max) });

  const box = (part: keyof typeof TEST_IDS): TextBoxProps => ({
    label,
    unit: t(`unit.${part}`),
    testID: TEST_IDS[part],
    inputMode: part === 'feet' ? 'numeric' : 'decimal',
    value: height[part],
    onChangeText: (text) => onChange({ ...height, [part]: text, stored: undefined }),
  });

  if (units === 'metric')
    return <NumberField {...box('cm')} fault={fault} hasTriedToSave={hasTriedToSave} />;

  // Half of this height is not yet a wrong one, so its fault waits for Save.
  const error = hasTriedToSave && fault;
  return (
    <Field label={label} error={error}>
      <Grid gap="sm">
        <TextBox {...box('feet')} invalid={Boolean(error)} />
        <TextBox {...box('inches')} invalid={Boolean(error)} />
      </Grid>
    </Field>
  );
}
