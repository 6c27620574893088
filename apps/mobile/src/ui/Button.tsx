import type { ReactElement } from 'react';

import type { Ink } from '../theme/palette';
import { radius, size, space } from '../theme/scale';
import { themedStyles } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onTone',
  secondary: 'text',
  quiet: 'accent',
  destructive: 'onTone',
  quietDestructive: 'danger',
} satisfies Record<string, Ink>;

export type ButtonProps = TouchableProps & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof INKS;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[variant], style]}>
      {icon && <Icon name={icon} ink={INKS[variant]} />}
      <Text variant="strong" ink={INKS[variant]} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    minWidth: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.control },
  destructive: { backgroundColor: palette.danger },
  quiet: { minHeight: size.touch, paddingHorizontal: space.sm },
  quietDestructive: { borderWidth: 1, borderColor: palette.edge('danger') },
}));
