import { useState, type ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { readWeight, showWeight } from '../../rules/measureFields';
import { selectProfile } from '../../store/selectors/diary';
import type { Closable } from '../../ui/overlay/Sheet';
import { WeightField } from '../forms/WeightField';
import { ProfileChangeSheet } from '../profile/ProfileChangeSheet';

export function WeightSheet({ onClose }: Closable): ReactElement {
  const { t } = useWords();
  const profile = useStored(selectProfile);
  const units = profile.unitSystem;
  const [weight, setWeight] = useState(showWeight(profile.weightKg, units));
  const weightKg = readWeight(weight, units);
  return (
    <ProfileChangeSheet
      title={t('body.updateWeight')}
      change={weightKg === null ? null : { weightKg }}
      onClose={onClose}
    >
      {(field) => (
        <WeightField
          {...field}
          label={t('log.weight')}
          weight={weight}
          units={units}
          isValid={weightKg !== null}
          onChange={setWeight}
        />
      )}
    </ProfileChangeSheet>
  );
}
