import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../ui/IconTile';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

type TroublePageProps = { title: string; detail: string; children: ReactNode };

/** What went wrong, above the ways out. */
export function TroublePage({ title, detail, children }: TroublePageProps): ReactElement {
  return (
    <Screen>
      <Column centered gap="md" style={styles.message}>
        <IconTile large icon="warning" tone="warning" />
        <Text headingLevel={1} variant="heading" centered>
          {title}
        </Text>
        <Text variant="reading" ink="muted" centered>
          {detail}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1, justifyContent: 'center' } });
