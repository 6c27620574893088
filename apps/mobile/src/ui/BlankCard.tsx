import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';

type BlankCardProps = { title: string; detail?: string; icon?: IconName; action?: ButtonProps };

/** Stands where records will be, and says how to make the first. */
export function BlankCard({ title, detail, icon, action }: BlankCardProps): ReactElement {
  return (
    <Card variant="dashed">
      <Column gap="sm" centered>
        {icon && <IconTile icon={icon} tone="muted" large />}
        <Text variant="strong" centered>
          {title}
        </Text>
        {detail !== undefined && (
          <Text ink="muted" centered>
            {detail}
          </Text>
        )}
      </Column>
      {action && <Button variant="secondary" icon="add" {...action} />}
    </Card>
  );
}
