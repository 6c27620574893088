import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { RowList } from '../RowList';
import type { ChoiceProps } from '../Segmented';
import { Sheet, type Closable } from './Sheet';

export function ChoiceSheet<Value>({
  label,
  options,
  chosen,
  onChoose,
  onClose,
}: ChoiceProps<Value> & Closable): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <RowList>
          {options.map(({ value, label: name, detail, testID }) => (
            <Row
              key={String(value)}
              role="radio"
              aria-checked={value === chosen}
              testID={testID}
              title={name}
              subtitle={detail}
              end={
                value === chosen ? (
                  <Icon name="checkmark-circle" size={24} ink="accent" />
                ) : (
                  <Icon name="ellipse-outline" size={24} ink="muted" />
                )
              }
              onPress={() => {
                onClose();
                onChoose(value);
              }}
            />
          ))}
        </RowList>
      </View>
    </Sheet>
  );
}
