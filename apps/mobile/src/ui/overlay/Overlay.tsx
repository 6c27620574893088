import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '../../theme/scale';
import { themedStyles } from '../../theme/usePalette';
import { Entrance } from '../Entrance';
import { hideToast } from '../toast/Toasts';
import { useAnnouncement } from '../useAnnouncement';
import { Portal } from './OverlayHost';

type OverlayProps = {
  variant: 'sheet' | 'dialog';
  label: string;
  /** Without it, the overlay cannot be dismissed. */
  onDismiss?: () => void;
  children: ReactNode;
};

/** Shown for as long as it is mounted. */
export function Overlay({ variant, label, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSheet = variant === 'sheet';
  useAnnouncement(label);
  // This runs before the portal has drawn anything, so a field in the overlay keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // A banner left standing would cover it.
  useLayoutEffect(() => hideToast(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // The newest listener hears first, so Android's back button closes this before any screen.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss?.();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
  // A tap on a reminder can bring another screen forward.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', () => onDismiss?.()), [screen, onDismiss]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          isSheet && styles.atBottom,
          { paddingTop: insets.top + space.lg },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <Entrance
          motion={isSheet ? 'rise' : 'settle'}
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[
            styles.panel,
            styles[variant],
            isSheet ? { paddingBottom: insets.bottom } : { marginBottom: insets.bottom + space.lg },
          ]}
        >
          {children}
        </Entrance>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.scrim,
  },
  atBottom: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.ground,
  },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: {
    width: '90%',
    maxWidth: 400,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
}));
