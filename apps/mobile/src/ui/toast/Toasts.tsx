import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../../theme/scale';
import { ToastCard, type Toast } from './ToastCard';

type ToastMessage = MessageOptions & { toast: Toast; serial: number };

const GLANCE_MS = 2500;
const READING_MS = 6000;

let shownCount = 0;

export function showToast(toast: Toast): void {
  // Undo belongs near the thumb, and must not cover the way back.
  const isAtBottom = toast.kind === 'done' && toast.action;
  if (isAtBottom) Keyboard.dismiss();
  const message: ToastMessage = {
    toast,
    serial: ++shownCount,
    message: toast.title,
    autoHide: toast.kind !== 'banner',
    duration: toast.action || toast.detail ? READING_MS : GLANCE_MS,
    position: isAtBottom ? 'bottom' : 'top',
  };
  showMessage(message);
}

export function hideToast(): void {
  hideMessage();
}

function PlacedToast({ message }: { message: ToastMessage }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { toast, serial, position } = message;
  return (
    <View
      style={[
        styles.place,
        position === 'top' ? { marginTop: top } : { marginBottom: bottom },
        !toast.action && styles.seeThrough,
      ]}
    >
      {/* A fresh key has the same words announced again. */}
      <ToastCard key={serial} {...toast} />
    </View>
  );
}

export function Toasts(): ReactElement {
  // With animation on, the library drops a message that arrives while another fades out.
  return <FlashMessage animated={false} MessageComponent={PlacedToast} />;
}

const styles = StyleSheet.create({
  place: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.sm },
  // Taps go through a toast that has nothing to tap.
  seeThrough: { pointerEvents: 'none' },
});
