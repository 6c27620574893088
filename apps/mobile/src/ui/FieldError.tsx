import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/scale';
import { Icon } from './Icon';
import { ScrollerContext } from './Scroller';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps): ReactElement {
  const view = useRef<View>(null);
  const { noteError } = useContext(ScrollerContext);
  useAnnouncement(message);
  useEffect(() => noteError(view), [noteError]);
  return (
    <View ref={view} role="alert" collapsable={false} style={styles.error}>
      <Icon name="alert-circle" size={18} ink="danger" />
      <Text ink="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.xs },
  message: { flex: 1 },
});
