import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { space } from '../theme/scale';

type ViewRef = RefObject<View | null>;

type ScrollerControls = {
  noteFocus: (field: ViewRef | null) => void;
  /** Returns a way to take the note back. */
  noteError: (error: ViewRef) => () => void;
};

export const ScrollerContext = createContext<ScrollerControls>({
  noteFocus: () => undefined,
  noteError: () => () => undefined,
});

export type ScrollerProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> & {
  /** Each time this rises, the topmost field error is brought into view. */
  rejectedSaves?: number;
  /** Content without controls gives a keyboard nothing to scroll by, so this takes the focus. */
  readOnly?: boolean;
};

type Extent = { top: number; bottom: number };

/** Enough to show the field that an error stands under. */
const ROOM_ABOVE_ERROR = 120;

function measureIn(content: ViewRef, view: ViewRef): Promise<Extent> {
  return new Promise((resolve) => {
    if (!content.current) return;
    view.current?.measureLayout(content.current, (_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    );
  });
}

/** Scrolls so that the keyboard never hides the focused field, and no error goes unseen. */
export function Scroller({
  contentContainerStyle,
  rejectedSaves = 0,
  readOnly,
  children,
}: ScrollerProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const focused = useRef<ViewRef>(null);
  const errors = useRef(new Set<ViewRef>());

  const controls = useMemo<ScrollerControls>(
    () => ({
      noteFocus(field) {
        focused.current = field;
      },
      noteError(error) {
        errors.current.add(error);
        return () => errors.current.delete(error);
      },
    }),
    [],
  );

  useEffect(() => {
    if (rejectedSaves === 0 || errors.current.size === 0) return;
    void Promise.all([...errors.current].map((error) => measureIn(content, error))).then(
      (found) => {
        const topmost = Math.min(...found.map(({ top }) => top));
        scrollView.current?.scrollTo({
          y: Math.max(0, topmost - ROOM_ABOVE_ERROR),
          animated: false,
        });
      },
    );
  }, [rejectedSaves]);

  async function revealFocused(visibleHeight: number): Promise<void> {
    if (!focused.current) return;
    const y = (await measureIn(content, focused.current)).bottom + space.md - visibleHeight;
    if (y > offset.current) scrollView.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={readOnly ? 0 : undefined}
      contentContainerStyle={styles.growing}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => void revealFocused(nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={[styles.growing, contentContainerStyle]}>
        <ScrollerContext value={controls}>{children}</ScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
