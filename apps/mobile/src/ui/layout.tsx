import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../theme/scale';

type LayoutProps = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
};

type ColumnProps = LayoutProps & { centered?: boolean };
type LineProps = LayoutProps & { spread?: boolean; wrap?: boolean };

export function Column({ gap, fill, centered, style, ...props }: ColumnProps): ReactElement {
  return (
    <View
      {...props}
      style={[gap && gaps[gap], fill && styles.fill, centered && styles.centered, style]}
    />
  );
}

export function Line({ gap = 'sm', spread, wrap, style, ...props }: LineProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.line, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
