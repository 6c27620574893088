import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GLASS_ML } from '../../rules/water';
import { size, space } from '../../theme/scale';
import { Card } from '../../ui/Card';
import { Touchable } from '../../ui/Touchable';
import { useIsCramped } from '../../ui/useRoom';
import { AddWaterButton } from '../water/AddWaterButton';
import { WaterProgress } from '../water/WaterProgress';

type WaterCardProps = { onOpen: () => void };

export function WaterCard({ onOpen }: WaterCardProps): ReactElement {
  const isAcross = !useIsCramped();
  return (
    <Card variant="snug" style={[styles.card, isAcross && styles.across]}>
      <Touchable
        testID="home-water-open"
        onPress={onOpen}
        style={[styles.progress, isAcross && styles.filling]}
      >
        <WaterProgress testID="home-water" />
      </Touchable>
      <AddWaterButton amountMl={GLASS_ML} testID="home-water-add" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  across: { flexDirection: 'row', alignItems: 'center' },
  progress: { minHeight: size.touch, justifyContent: 'center' },
  filling: { flex: 1 },
});
