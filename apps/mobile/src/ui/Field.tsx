import { useState, type ReactElement, type ReactNode } from 'react';

import { FieldError } from './FieldError';
import { Column, Line } from './layout';
import { Text } from './Text';
import { TextBox, type TextBoxProps } from './TextBox';

type FieldProps = { label: string; error?: string | false; children: ReactNode };

/** A label above a control, and its error below. Screen readers get the control's own label. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  return (
    <Column gap="xs">
      <Text aria-hidden variant="control" ink="muted">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

export type NumberFieldProps = TextBoxProps & {
  /** What is wrong with the text, if anything. */
  fault?: string | false;
  /** Until then, a fault shows only once the user has typed something and moved on. */
  hasTriedToSave?: boolean;
  /** Stands to the right of the box. */
  beside?: ReactNode;
};

export function NumberField({
  fault,
  hasTriedToSave,
  beside,
  onChangeText,
  ...box
}: NumberFieldProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const error = (hasTriedToSave || (!isTyping && box.value !== '')) && fault;
  return (
    <Field label={box.label} error={error}>
      <Line>
        <Column fill>
          <TextBox
            inputMode="numeric"
            {...box}
            invalid={Boolean(error)}
            onChangeText={(text) => {
              setIsTyping(true);
              onChangeText?.(text);
            }}
            onBlur={() => setIsTyping(false)}
          />
        </Column>
        {beside}
      </Line>
    </Field>
  );
}
