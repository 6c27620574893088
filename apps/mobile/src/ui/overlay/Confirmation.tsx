import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { space } from '../../theme/scale';
import { Button } from '../Button';
import { Grid } from '../Grid';
import { Scroller } from '../Scroller';
import { Text } from '../Text';
import { Overlay } from './Overlay';

type ConfirmationProps = {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Dismissing cancels too, so this must be the choice that loses nothing. */
  onCancel: () => void;
  children?: ReactNode;
};

/** Asks before a step that destroys something. */
export function Confirmation({
  title,
  detail,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  const { t } = useWords();
  return (
    <Overlay variant="dialog" label={title} onDismiss={onCancel}>
      <Scroller contentContainerStyle={styles.content}>
        <Text headingLevel={2} variant="heading" tight>
          {title}
        </Text>
        <Text ink="muted">{detail}</Text>
        {children}
        <Grid gap="sm">
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            testID="cancel"
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            variant="destructive"
            label={confirmLabel}
            testID="confirm"
            onPress={onConfirm}
            style={styles.button}
          />
        </Grid>
      </Scroller>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
  button: { flexGrow: 1, marginTop: space.xs, paddingHorizontal: space.sm },
});
