import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../i18n/words';
import { space } from '../theme/scale';
import { Column, Line } from './layout';
import { SquareButton } from './SquareButton';
import { Text } from './Text';

type BackHeaderProps = { title: string };
type LargeHeaderProps = BackHeaderProps & { overline?: string; end?: ReactNode };

/** Opens a tab. */
export function LargeHeader({ title, overline, end }: LargeHeaderProps): ReactElement {
  return (
    <Line style={styles.large}>
      <Column fill>
        {overline !== undefined && (
          <Text variant="label" ink="muted">
            {overline}
          </Text>
        )}
        <Text headingLevel={1} variant="title">
          {title}
        </Text>
      </Column>
      {end}
    </Line>
  );
}

/** Tops a screen that was pushed. */
export function BackHeader({ title }: BackHeaderProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Line gap="xs" style={styles.back}>
      <SquareButton
        bare
        icon="chevron-back"
        label={t('common.back')}
        testID="back"
        onPress={() => navigation.goBack()}
      />
      <Text headingLevel={1} variant="heading" tight style={styles.title}>
        {title}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: 50 },
  back: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  title: { flex: 1 },
});
