import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';

import { useWords } from '../../i18n/words';
import { radius, size, space } from '../../theme/scale';
import { themedStyles } from '../../theme/usePalette';
import { Button } from '../Button';
import { Entrance } from '../Entrance';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Line } from '../layout';
import { SquareButton } from '../SquareButton';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

const MARKS = {
  done: { name: 'checkmark-circle', ink: 'ready' },
  failure: { name: 'alert-circle', ink: 'danger' },
  banner: { name: 'warning', ink: 'warning' },
} as const;

export type Toast = {
  /** A banner stays until it is closed. */
  kind: keyof typeof MARKS;
  title: string;
  detail?: string;
  /** Pops in, in place of the usual mark. */
  emblem?: IconName;
  action?: { label: string; onPress: () => void };
};

export function ToastCard({ kind, title, detail, emblem, action }: Toast): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const isBanner = kind === 'banner';
  useAnnouncement([title, detail].join('\n').trim());

  const button = action && (
    <Button
      variant={isBanner ? 'secondary' : 'quiet'}
      label={action.label}
      onPress={() => {
        hideMessage();
        action.onPress();
      }}
    />
  );
  return (
    <View role="alert" testID="toast" style={styles.toast}>
      <Line gap="md" style={styles.line}>
        {emblem ? (
          <Entrance motion="pop">
            <IconTile icon={emblem} large />
          </Entrance>
        ) : (
          <Icon {...MARKS[kind]} size={24} />
        )}
        <Column fill>
          <Text variant="strong">{title}</Text>
          {detail !== undefined && <Text ink="muted">{detail}</Text>}
        </Column>
        {isBanner ? (
          <SquareButton
            bare
            icon="close"
            ink="muted"
            label={t('common.close')}
            onPress={hideMessage}
          />
        ) : (
          button
        )}
      </Line>
      {isBanner && button}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  line: { minHeight: size.touch - space.sm },
}));
