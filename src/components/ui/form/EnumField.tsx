import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { createStyles } from '../../../constants/theme';
import { Button } from '../Button';
import type { Option } from '../OptionSheet';
import { Sheet } from '../Sheet';
import { Field, type FieldProps } from './Field';
import { SelectButton } from './SelectField';

type Props<Input extends FieldValues, Output> = FieldProps<
  Input,
  Output,
  string
> & { options: Option<string>[] };

/** Picks a value of a fixed set with the platform's picker: a dialog on Android, a wheel on iOS. */
export function EnumField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Input, Output>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value}
      onValueChange={value => field.onChange(value)}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.overlay}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <View>
        <View aria-hidden={!isWheel}>
          <SelectButton
            label={label}
            valueText={
              options.find(option => option.value === field.value)?.label
            }
            isInvalid={fieldState.invalid}
            onPress={() => setIsOpen(isWheel)}
          />
        </View>
        {!isWheel && picker}
      </View>
      <Sheet
        hasWheel
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {picker}
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  // The native control takes the taps over the styled button. TalkBack skips a view with opacity 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
  },
  wheelItem: { color: colors.textPrimary },
}));
