import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
} from '../../../constants/theme';
import { Column } from '../layout';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { FieldMessage, type FieldProps } from './Field';

type SwitchProps = Pick<TouchableProps, 'disabled' | 'requiresOnline'> &
  React.PropsWithChildren<{
    label: string;
    value: boolean;
    onChange(value: boolean): void;
  }>;

/** A toggle with a full-size touch target. `children` are part of the target. */
export function Switch({
  label,
  value,
  onChange,
  children,
  ...props
}: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
      {...props}
    >
      {children}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output, boolean>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Switch label={label} value={field.value} onChange={field.onChange}>
      <Column grow>
        <Text>{label}</Text>
        <FieldMessage hint={hint} error={fieldState.error} />
      </Column>
    </Switch>
  );
}

const useStyles = createStyles(colors => ({
  target: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: {
    width: TOUCH_TARGET,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primaryFill },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
}));
