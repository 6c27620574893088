import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/scale';
import { Icon, type IconName } from './Icon';
import { IconTile, type IconTileProps } from './IconTile';
import { Column, Line } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsCramped } from './useRoom';

export type RowProps = Pick<TouchableProps, 'testID' | 'role' | 'aria-checked'> & {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: IconTileProps['tone'];
  onPress?: () => void;
  /** Stands where the chevron would. */
  end?: ReactNode;
  children?: ReactNode;
};

export function Row({
  title,
  subtitle,
  value,
  icon,
  tone,
  onPress,
  end,
  children,
  ...props
}: RowProps): ReactElement {
  const isCramped = useIsCramped();
  const content = (
    <>
      {icon && !isCramped && <IconTile icon={icon} tone={tone} />}
      <Column fill>
        <Line spread wrap style={styles.titleLine}>
          <Text variant="strong" ink={tone === 'danger' ? tone : 'text'} style={styles.shrinking}>
            {title}
          </Text>
          {value !== undefined && (
            <Text ink="muted" style={styles.shrinking}>
              {value}
            </Text>
          )}
        </Line>
        {subtitle !== undefined && <Text ink="muted">{subtitle}</Text>}
        {children}
      </Column>
      {end ?? (onPress && <Icon name="chevron-forward" size={18} ink="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...props} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    padding: space.md,
  },
  titleLine: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
});
