import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../theme/scale';
import { themedStyles } from '../theme/usePalette';
import { Scroller, type ScrollerProps } from './Scroller';

type ScreenProps = Pick<ScrollerProps, 'rejectedSaves' | 'readOnly' | 'children'> & {
  /** Stays put above the scrolling content. */
  header?: ReactNode;
  /** Stays put below it, and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar keeps clear of the home indicator for the screens above it. */
  aboveTabs?: boolean;
};

export function Screen({ header, footer, aboveTabs, ...scroller }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = aboveTabs ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the room kept for it can go.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header && <View style={styles.column}>{header}</View>}
      <Scroller
        {...scroller}
        contentContainerStyle={[
          styles.column,
          styles.content,
          !header && styles.headless,
          !footer && { paddingBottom: space.lg + bottomInset },
        ]}
      />
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.actions]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  headless: { paddingTop: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.surface },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
