import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import { space } from '../../theme/scale';
import { Line } from '../layout';
import { Scroller } from '../Scroller';
import { SquareButton } from '../SquareButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';

export type Closable = { onClose: () => void };

type SheetProps = Closable & { title: string; footer?: ReactNode; children: ReactNode };

export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useWords();
  return (
    <Overlay variant="sheet" label={title} onDismiss={onClose}>
      <Line style={styles.header}>
        <Text headingLevel={2} variant="heading" tight style={styles.title}>
          {title}
        </Text>
        <SquareButton
          bare
          icon="close"
          ink="muted"
          label={t('common.close')}
          testID="close"
          onPress={onClose}
        />
      </Line>
      <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
      {footer && <View style={styles.content}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
