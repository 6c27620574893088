import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '../theme/scale';
import { Icon } from './Icon';
import { Line } from './layout';
import { SquareButton } from './SquareButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type Step = { label: string; onPress: () => void; disabled?: boolean };

type PagerProps = { title: string; previous: Step; next: Step; jump?: Step; testID: string };

export function Pager({ title, previous, next, jump, testID }: PagerProps): ReactElement {
  useAnnouncement(title);
  const heading = (
    <Text tight variant="strong" centered style={styles.title}>
      {title}
    </Text>
  );
  return (
    <Line spread>
      <SquareButton icon="chevron-back" testID={`${testID}-previous`} {...previous} />
      {jump ? (
        <Touchable
          testID={`${testID}-jump`}
          accessibilityHint={jump.label}
          onPress={jump.onPress}
          style={styles.jump}
        >
          {heading}
          <Icon name="chevron-down" size={16} ink="muted" />
        </Touchable>
      ) : (
        heading
      )}
      <SquareButton icon="chevron-forward" testID={`${testID}-next`} {...next} />
    </Line>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  jump: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
  },
});
