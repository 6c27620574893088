import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { space } from '../theme/scale';
import { Column, Line } from './layout';
import { useIsCramped } from './useRoom';

type GridProps = { columns?: number; gap?: keyof typeof space; children: ReactNode };

/** Equal cells. With large text it halves the number of columns. */
export function Grid({ columns = 2, gap = 'md', children }: GridProps): ReactElement {
  const across = useIsCramped() ? Math.floor(columns / 2) : columns;
  const cells = Children.toArray(children);
  return (
    <Column gap={gap}>
      {Array.from({ length: Math.ceil(cells.length / across) }, (_, row) => (
        <Line key={row} gap={gap} style={styles.row}>
          {Array.from({ length: across }, (_, column) => (
            <View key={column} style={styles.cell}>
              {cells[row * across + column]}
            </View>
          ))}
        </Line>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' }, cell: { flex: 1 } });
