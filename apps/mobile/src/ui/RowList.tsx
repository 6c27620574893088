import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme/usePalette';
import { Card } from './Card';

type RowListProps = { children: ReactNode };

/** A card of rows with hairlines between them. */
export function RowList({ children }: RowListProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="flush">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
}));
