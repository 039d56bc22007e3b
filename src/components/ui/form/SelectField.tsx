import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import { ChoiceChips } from '../Chip';
import { Icon, type IconComponent } from '../Icon';
import * as icons from '../icons';
import { OptionSheet, type Option } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useControlStyles, type FieldProps } from './Field';

type ButtonProps = {
  label: string;
  valueText?: string;
  icon?: IconComponent;
  isInvalid?: boolean;
  onPress(): void;
};

/** Looks like an input, and opens a picker. */
export function SelectButton({
  label,
  valueText,
  icon = icons.ChevronDown,
  isInvalid,
  onPress,
}: ButtonProps) {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const text = valueText ?? t('common.choose');
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[
        controlStyles.box,
        styles.button,
        isInvalid && controlStyles.invalid,
      ]}
    >
      <Text
        color={valueText ? 'textPrimary' : 'textSecondary'}
        numberOfLines={2}
      >
        {text}
      </Text>
      <Icon icon={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

export type ChoiceFieldProps<Input extends FieldValues, Output> = FieldProps<
  Input,
  Output,
  string | null
> & {
  options: Option<string | null>[];
};

/** Picks one of a list of records, such as campaigns, in a sheet. */
export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: string | null = field.value;
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <SelectButton
        label={label}
        valueText={options.find(option => option.value === value)?.label}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** Picks one of a few short options with one tap. */
export function ChipsField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <ChoiceChips<string | null>
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
