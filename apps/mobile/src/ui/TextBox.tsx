import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useWords } from '../i18n/words';
import { radius, size, space, TIGHT_TEXT_SCALE, typeface } from '../theme/scale';
import { themedStyles, usePalette } from '../theme/usePalette';
import { ScrollerContext } from './Scroller';
import { Text } from './Text';

export type TextBoxProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  unit?: string;
  invalid?: boolean;
  /** A `counter` stands between the two buttons of a stepper, with its unit underneath. */
  variant?: 'field' | 'counter';
  onBlur?: () => void;
};

export function TextBox({
  label,
  unit,
  invalid,
  variant = 'field',
  autoFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useWords();
  const input = useRef<TextInput>(null);
  const box = useRef<View>(null);
  const { noteFocus } = useContext(ScrollerContext);
  const [isFocused, setIsFocused] = useState(false);
  const isCounter = variant === 'counter';

  useEffect(() => {
    // On iOS the input's own autoFocus does not select the contents.
    if (autoFocus) input.current?.focus();
  }, [autoFocus]);

  function followFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    noteFocus(hasFocus ? box : null);
    if (!hasFocus) onBlur?.();
  }

  return (
    <View
      ref={box}
      collapsable={false}
      style={[styles.box, styles[variant], isFocused && styles.focused, invalid && styles.invalid]}
    >
      <TextInput
        {...props}
        ref={input}
        maxFontSizeMultiplier={isCounter ? TIGHT_TEXT_SCALE : undefined}
        aria-label={unit && !isCounter ? `${label} (${unit})` : label}
        selectTextOnFocus={!props.multiline}
        // On iOS this gives a number pad the Done key that it lacks.
        returnKeyType={props.multiline ? 'default' : 'done'}
        inputAccessoryViewButtonLabel={t('common.done')}
        keyboardAppearance={palette.scheme}
        placeholderTextColor={palette.muted}
        onFocus={() => followFocus(true)}
        onBlur={() => followFocus(false)}
        style={[
          styles.input,
          isCounter ? styles.counterInput : styles.fieldInput,
          props.multiline && styles.multiline,
        ]}
      />
      {unit !== undefined && (
        <Text
          aria-hidden
          variant={isCounter ? 'caption' : 'body'}
          ink="muted"
          tight={isCounter}
          style={isCounter ? styles.unitBelow : styles.unitBeside}
        >
          {unit}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control, borderWidth: 1 },
  field: { borderColor: palette.silhouette, backgroundColor: palette.surface },
  counter: { flex: 1, borderColor: palette.surface },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  // The box shows the focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    color: palette.text,
    fontSize: typeface.strong.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  fieldInput: { minHeight: size.control - 2, paddingHorizontal: space.md },
  counterInput: {
    minHeight: size.touch,
    padding: 0,
    paddingBottom: space.lg,
    textAlign: 'center',
    fontWeight: '700',
  },
  multiline: {
    // A fixed height, so that a long text cannot grow down behind the keyboard.
    height: 112,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
  unitBeside: { paddingRight: space.md },
  unitBelow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
