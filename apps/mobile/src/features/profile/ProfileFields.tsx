import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { estimateBody } from '../../rules/bodyFat';
import { SEXES } from '../../rules/profile';
import {
  birthYearRange,
  inOtherUnits,
  physiqueOf,
  type ProfileForm,
  type ProfileReading,
} from '../../rules/profileForm';
import { UNIT_SYSTEMS } from '../../rules/units';
import { selectToday } from '../../store/selectors/diary';
import { Field, NumberField } from '../../ui/Field';
import { Segmented } from '../../ui/Segmented';
import { EstimateTiles } from '../body/EstimateTiles';
import { WeightField } from '../forms/WeightField';
import { HeightField } from './HeightField';
import { WaterGoalField } from './WaterGoalField';

export type ProfileFieldsProps = {
  form: ProfileForm;
  reading: ProfileReading;
  hasTriedToSave: boolean;
  onChange: (change: Partial<ProfileForm>) => void;
};

export function ProfileFields({
  form,
  reading,
  hasTriedToSave,
  onChange,
}: ProfileFieldsProps): ReactElement {
  const { t } = useWords();
  const today = useStored(selectToday);
  const physique = physiqueOf(reading);
  const { units } = form;
  return (
    <>
      <Field label={t('profile.sex')} error={hasTriedToSave && !reading.sex && t('invalid.sex')}>
        <Segmented
          label={t('profile.sex')}
          options={SEXES.map((value) => ({
            value,
            label: t(`profile.${value}`),
            testID: `profile-sex-${value}`,
          }))}
          chosen={form.sex}
          onChoose={(sex) => onChange({ sex })}
        />
      </Field>
      <NumberField
        label={t('profile.birthYear')}
        testID="profile-birth-year"
        value={form.birthYear}
        fault={reading.birthYear === null && t('invalid.birthYear', birthYearRange(today))}
        hasTriedToSave={hasTriedToSave}
        onChangeText={(birthYear) => onChange({ birthYear })}
      />
      <Field label={t('profile.units')}>
        <Segmented
          label={t('profile.units')}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`profile.${value}`),
            testID: `profile-units-${value}`,
          }))}
          chosen={units}
          onChoose={(chosen) => onChange(inOtherUnits(form, chosen))}
        />
      </Field>
      <HeightField
        height={form.height}
        units={units}
        isValid={reading.heightCm !== null}
        hasTriedToSave={hasTriedToSave}
        onChange={(height) => onChange({ height })}
      />
      <WeightField
        label={t('profile.weight')}
        testID="profile-weight"
        weight={form.weight}
        units={units}
        isValid={reading.weightKg !== null}
        hasTriedToSave={hasTriedToSave}
        onChange={(weight) => onChange({ weight })}
      />
      <EstimateTiles figures={physique && estimateBody(physique, today)} units={units} />
      <WaterGoalField
        testID="profile-water-goal"
        value={form.waterGoal}
        hasTriedToSave={hasTriedToSave}
        onChangeText={(waterGoal) => onChange({ waterGoal })}
      />
    </>
  );
}
