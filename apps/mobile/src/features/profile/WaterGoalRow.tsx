import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { readWaterGoal } from '../../rules/water';
import { selectProfile } from '../../store/selectors/diary';
import { changeProfile } from '../../store/thunks/profile';
import type { Closable } from '../../ui/overlay/Sheet';
import { useDisclosure } from '../../ui/overlay/useDisclosure';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { ProfileChangeSheet } from './ProfileChangeSheet';
import { WaterGoalField } from './WaterGoalField';

function WaterGoalSheet({ goalMl, onClose }: Closable & { goalMl: number }): ReactElement {
  const { t } = useWords();
  return (
    <ProfileChangeSheet
      title={t('water.title')}
      initialText={String(goalMl)}
      onClose={onClose}
      changeOf={(text) => {
        const waterGoalMl = readWaterGoal(text);
        return waterGoalMl === null ? null : changeProfile({ waterGoalMl });
      }}
    >
      {(field) => (
        <>
          <WaterGoalField {...field} />
          <Text ink="muted">{t('water.goalFromToday')}</Text>
        </>
      )}
    </ProfileChangeSheet>
  );
}

export function WaterGoalRow(): ReactElement {
  const { t } = useWords();
  const { waterGoalMl } = useStored(selectProfile);
  const sheet = useDisclosure();
  return (
    <>
      <Row
        icon="water"
        tone="water"
        testID="settings-water-goal"
        title={t('profile.waterGoal')}
        value={t('amount.ml', { value: waterGoalMl })}
        onPress={sheet.open}
      />
      {sheet.isOpen && <WaterGoalSheet goalMl={waterGoalMl} onClose={sheet.close} />}
    </>
  );
}
