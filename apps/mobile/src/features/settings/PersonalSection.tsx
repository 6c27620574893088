import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { dotted } from '../../i18n/phrases';
import { useWords } from '../../i18n/words';
import { UNIT_SYSTEMS } from '../../rules/units';
import { selectProfile } from '../../store/selectors/diary';
import { changeProfile } from '../../store/thunks/profile';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Row } from '../../ui/Row';
import { RowList } from '../../ui/RowList';
import { Section } from '../../ui/Section';
import { WaterGoalRow } from '../profile/WaterGoalRow';
import { LanguageRow } from './LanguageRow';

type PersonalSectionProps = { onEditProfile: () => void };

export function PersonalSection({ onEditProfile }: PersonalSectionProps): ReactElement {
  const { t, say } = useWords();
  const attempt = useAttempt();
  const { sex, heightCm, weightKg, unitSystem } = useStored(selectProfile);
  return (
    <Section title={t('settings.you')}>
      <RowList>
        <Row
          icon="person"
          testID="settings-profile"
          title={t('profile.title')}
          subtitle={dotted(
            t(`profile.${sex}`),
            say.height(heightCm, unitSystem),
            say.weight(weightKg, unitSystem),
          )}
          onPress={onEditProfile}
        />
        <WaterGoalRow />
        <ChoiceRow
          icon="scale"
          testID="settings-units"
          label={t('profile.units')}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`profile.${value}`),
            detail: t(`profile.${value}Units`),
            testID: `units-${value}`,
          }))}
          chosen={unitSystem}
          onChoose={(chosen) => void attempt('save', changeProfile({ unitSystem: chosen }))}
        />
        <LanguageRow />
      </RowList>
    </Section>
  );
}
