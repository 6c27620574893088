import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { LIMITS } from '../../rules/limits';
import { readWaterGoal } from '../../rules/water';
import { NumberField, type NumberFieldProps } from '../../ui/Field';

type WaterGoalFieldProps = Omit<NumberFieldProps, 'label'> & { value: string };

export function WaterGoalField(props: WaterGoalFieldProps): ReactElement {
  const { t } = useWords();
  return (
    <NumberField
      {...props}
      label={t('profile.waterGoal')}
      unit={t('unit.ml')}
      fault={readWaterGoal(props.value) === null && t('invalid.water', LIMITS.waterGoalMl)}
    />
  );
}
