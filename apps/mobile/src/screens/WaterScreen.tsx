import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AddWaterButton } from '../features/water/AddWaterButton';
import { CustomAmount } from '../features/water/CustomAmount';
import { WaterEntries } from '../features/water/WaterEntries';
import { WaterProgress } from '../features/water/WaterProgress';
import { useWords } from '../i18n/words';
import { BOTTLE_ML, GLASS_ML } from '../rules/water';
import { Card } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { BackHeader } from '../ui/headers';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';

export function WaterScreen(): ReactElement {
  const { t } = useWords();
  // The app's only gestures are here. With their root here too, Home starts without the library.
  return (
    <GestureHandlerRootView>
      <Screen header={<BackHeader title={t('water.title')} />}>
        <Card>
          <WaterProgress large testID="water-total" />
        </Card>
        <Grid>
          {[GLASS_ML, BOTTLE_ML].map((amountMl) => (
            <AddWaterButton key={amountMl} amountMl={amountMl} testID={`water-add-${amountMl}`} />
          ))}
        </Grid>
        <CustomAmount />
        <Section title={t('water.entries')}>
          <WaterEntries />
        </Section>
      </Screen>
    </GestureHandlerRootView>
  );
}
