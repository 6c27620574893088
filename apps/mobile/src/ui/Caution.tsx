import type { ReactElement } from 'react';

import { radius, space } from '../theme/scale';
import { themedStyles } from '../theme/usePalette';
import { Icon } from './Icon';
import { Line } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type CautionProps = { message: string; testID?: string };

/** A warning that stops nothing. */
export function Caution({ message, testID }: CautionProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Line role="alert" gap="md" style={styles.caution}>
      <Icon name="alert-circle" ink="warning" />
      <Text testID={testID} style={styles.message}>
        {message}
      </Text>
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  caution: {
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.edge('warning'),
    backgroundColor: palette.soft('warning'),
  },
  message: { flex: 1 },
}));
