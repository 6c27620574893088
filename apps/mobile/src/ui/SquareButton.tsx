import type { ReactElement } from 'react';

import type { Ink } from '../theme/palette';
import { radius, size } from '../theme/scale';
import { themedStyles } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type SquareButtonProps = TouchableProps & {
  icon: IconName;
  label: string;
  ink?: Ink;
  bare?: boolean;
};

export function SquareButton({
  icon,
  label,
  ink,
  bare,
  ...props
}: SquareButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.square, !bare && styles.framed]}>
      <Icon name={icon} ink={ink} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  square: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  framed: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
}));
