import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/Text';

type FindingCardProps = { title: string; value: string; testID: string; children: ReactNode };

export function FindingCard({ title, value, testID, children }: FindingCardProps): ReactElement {
  return (
    <Card variant="snug" accessible>
      <Line spread wrap>
        <Text variant="strong">{title}</Text>
        <Text variant="strong" testID={testID}>
          {value}
        </Text>
      </Line>
      {children}
    </Card>
  );
}
