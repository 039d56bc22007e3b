import { useState, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, spacing, useColors } from '../../../constants/theme';
import { Text } from '../Text';
import { Field, useControlStyles, type FieldProps } from './Field';

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  amount: { inputMode: 'decimal' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

type InputProps = TextInputProps & {
  kind?: keyof typeof KEYBOARDS;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
};

/** A bordered text input with the keyboard of its `kind`. */
export function Input({
  kind = 'text',
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      {...KEYBOARDS[kind]}
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={2}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        controlStyles.box,
        styles.input,
        props.multiline && styles.multiline,
        isFocused && controlStyles.focused,
        isInvalid && controlStyles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string
> &
  Omit<InputProps, 'value' | 'onChangeText' | 'ref'> & {
    /** Shows a counter of code points against this limit. */
    counterLimit?: number;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  counterLimit,
  ...inputProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error}
      accessory={
        counterLimit ? (
          <Counter text={field.value} limit={counterLimit} />
        ) : null
      }
    >
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}

function Counter({ text, limit }: { text: string; limit: number }) {
  const length = [...text.trim()].length;
  return (
    <Text
      variant="caption"
      color={length > limit ? 'errorText' : 'textSecondary'}
      isNumeric
    >
      {`${length} / ${limit}`}
    </Text>
  );
}

const useStyles = createStyles(colors => ({
  input: { fontSize: 16, color: colors.textPrimary },
  multiline: {
    minHeight: 88,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
}));
