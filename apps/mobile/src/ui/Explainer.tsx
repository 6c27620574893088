import type { ReactElement } from 'react';

import { Card } from './Card';
import { Text } from './Text';

type ExplainerProps = { title: string; text: string };

export function Explainer({ title, text }: ExplainerProps): ReactElement {
  return (
    <Card>
      <Text headingLevel={2} variant="strong">
        {title}
      </Text>
      <Text ink="muted">{text}</Text>
    </Card>
  );
}
