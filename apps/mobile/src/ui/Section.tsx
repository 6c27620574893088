import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '../theme/scale';
import { Column, Line } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SectionProps = {
  title: string;
  titleTestID?: string;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
};

export function Section({ title, titleTestID, link, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Line spread wrap style={link ? styles.headWithLink : styles.head}>
        <Text
          headingLevel={2}
          variant="label"
          ink="muted"
          testID={titleTestID}
          style={styles.title}
        >
          {title}
        </Text>
        {link && (
          <Touchable onPress={link.onPress} style={styles.link}>
            <Text variant="label" ink="accent">
              {link.label}
            </Text>
          </Touchable>
        )}
      </Line>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.sm, paddingBottom: space.md },
  headWithLink: { marginTop: -space.sm },
  title: { flexShrink: 1 },
  link: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
});
