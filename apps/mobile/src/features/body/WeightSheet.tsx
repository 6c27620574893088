import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { readWeight, showWeight } from '../../rules/measureFields';
import { selectEstimate, selectProfile } from '../../store/selectors/diary';
import { weighIn } from '../../store/thunks/profile';
import type { Closable } from '../../ui/overlay/Sheet';
import { WeightField } from '../forms/WeightField';
import { ProfileChangeSheet } from '../profile/ProfileChangeSheet';

export function WeightSheet({ onClose }: Closable): ReactElement {
  const { t } = useWords();
  const units = useStored(selectProfile).unitSystem;
  const latest = showWeight(useStored(selectEstimate).weightKg, units);
  return (
    <ProfileChangeSheet
      title={t('body.updateWeight')}
      onClose={onClose}
      changeOf={(text) => {
        const weightKg = readWeight({ text }, units);
        return weightKg === null ? null : weighIn(weightKg);
      }}
    >
      {({ value: text, onChangeText, ...field }) => (
        <WeightField
          {...field}
          label={t('log.weight')}
          placeholder={latest.text}
          weight={{ text }}
          units={units}
          isValid={readWeight({ text }, units) !== null}
          onChange={(typed) => onChangeText(typed.text)}
        />
      )}
    </ProfileChangeSheet>
  );
}
