import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { estimateBody } from '../../rules/bodyFat';
import { showWeight } from '../../rules/measureFields';
import { selectProfile, selectToday } from '../../store/selectors/diary';
import {
  selectFallbackWeight,
  selectForm,
  selectHasFault,
  selectHasTriedToSave,
  selectReading,
} from '../../store/selectors/log';
import { RowList } from '../../ui/RowList';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { estimateSummary } from '../body/estimateWords';
import { WeightField } from '../forms/WeightField';
import { useFormChange } from './useFormChange';

export function SessionWeight(): ReactElement {
  const words = useWords();
  const { t } = words;
  const change = useFormChange();
  const profile = useStored(selectProfile);
  const today = useStored(selectToday);
  const weight = useStored((state) => selectForm(state).weight);
  const units = useStored((state) => selectForm(state).units);
  const updatesProfile = useStored((state) => selectForm(state).updatesProfile);
  const weightKg = useStored((state) => selectReading(state).workout.weightKg);
  const fallbackKg = useStored(selectFallbackWeight);
  const isValid = useStored((state) => !selectHasFault(state, 'weight'));
  const hasTriedToSave = useStored(selectHasTriedToSave);

  return (
    <>
      <WeightField
        label={t('log.weight')}
        testID="log-weight"
        placeholder={showWeight(fallbackKg, units).text}
        weight={weight}
        units={units}
        isValid={isValid}
        hasTriedToSave={hasTriedToSave}
        onChange={(typed) => change(() => ({ weight: typed }))}
      />
      {weightKg !== null && (
        <>
          <Text ink="muted" testID="log-estimate">
            {estimateSummary(words, estimateBody({ ...profile, weightKg }, today))}
          </Text>
          <RowList>
            <SwitchRow
              title={t('log.updatesProfile')}
              isOn={updatesProfile}
              onToggle={(isOn) => change(() => ({ updatesProfile: isOn }))}
            />
          </RowList>
        </>
      )}
    </>
  );
}
