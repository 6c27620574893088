import type { ReactElement } from 'react';

import { BodyTrend } from '../features/body/BodyTrend';
import { EstimateList } from '../features/body/EstimateList';
import { EstimateTiles } from '../features/body/EstimateTiles';
import { WeightSheet } from '../features/body/WeightSheet';
import { useStored } from '../hooks/store';
import { useWords } from '../i18n/words';
import { selectEstimate, selectProfile } from '../store/selectors/diary';
import { Button } from '../ui/Button';
import { Explainer } from '../ui/Explainer';
import { BackHeader } from '../ui/headers';
import { useDisclosure } from '../ui/overlay/useDisclosure';
import { Screen } from '../ui/Screen';

export function BodyScreen(): ReactElement {
  const { t } = useWords();
  const estimate = useStored(selectEstimate);
  const { unitSystem } = useStored(selectProfile);
  const weighing = useDisclosure();
  return (
    <Screen
      header={<BackHeader title={t('body.title')} />}
      footer={
        <Button label={t('body.updateWeight')} testID="body-weight" onPress={weighing.open} />
      }
    >
      <EstimateTiles figures={estimate} units={unitSystem} />
      <BodyTrend />
      <Explainer title={t('body.aboutTitle')} text={t('body.about')} />
      <EstimateList />
      {weighing.isOpen && <WeightSheet onClose={weighing.close} />}
    </Screen>
  );
}
