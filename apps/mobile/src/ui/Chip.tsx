import type { ReactElement } from 'react';

import type { Ink } from '../theme/palette';
import { radius, size, space } from '../theme/scale';
import { themedStyles } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = TouchableProps & {
  label: string;
  /** Makes it a checkbox. */
  checked?: boolean;
  icon?: IconName;
  iconInk?: Ink;
  variant?: 'roomy' | 'cell' | 'pill' | 'seventh';
};

export function Chip({
  label,
  checked,
  icon,
  iconInk = 'muted',
  variant = 'cell',
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      {...props}
      style={[styles.chip, styles[variant], checked && styles.checked]}
    >
      {icon && <Icon name={icon} size={14} ink={iconInk} />}
      <Text
        variant="control"
        ink={checked === false && variant !== 'cell' ? 'muted' : 'text'}
        tight={variant === 'seventh'}
        centered
        fitted
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  label: { flexShrink: 1 },
  roomy: { paddingHorizontal: space.md },
  cell: { flexGrow: 1 },
  pill: { flexGrow: 1, borderRadius: radius.round, backgroundColor: palette.ground },
  seventh: { flex: 1, backgroundColor: palette.raised },
  checked: { borderColor: palette.accent, backgroundColor: palette.soft('accent') },
}));
