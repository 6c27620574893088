import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/scale';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Line } from './layout';
import { Text } from './Text';
import { useIsNarrow } from './useRoom';

export type FigureTileProps = {
  label: string;
  value: string;
  icon?: IconName;
  detail?: string;
  warning?: string;
  onPress?: () => void;
  /** Goes on the value. */
  testID?: string;
};

export function FigureTile({
  label,
  value,
  icon,
  detail,
  warning,
  onPress,
  testID,
}: FigureTileProps): ReactElement {
  // Five digits and a unit do not fit half of a small phone.
  const isTooLong = useIsNarrow() && /\d\d,\d{3}/.test(value);
  return (
    <Card variant="snug" accessible onPress={onPress} style={styles.tile}>
      <Line>
        <Text variant="label" ink="muted" style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={18} ink="accent" />}
      </Line>
      <Text variant={isTooLong ? 'strong' : 'heading'} testID={testID}>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" ink="muted">
          {detail}
        </Text>
      )}
      {warning !== undefined && (
        <Text variant="caption" ink="warning">
          {warning}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.xs },
  label: { flex: 1 },
});
