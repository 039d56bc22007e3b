import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  radius,
  spacing,
  TOUCH_TARGET,
  useColors,
  type ColorName,
} from '../../constants/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primaryFill', text: 'onFill' },
  tinted: { fill: 'primarySurface', text: 'primaryText' },
  neutral: { fill: 'surfaceMuted', text: 'textPrimary' },
  destructive: { fill: 'errorFill', text: 'onFill' },
  link: { fill: null, text: 'primaryText' },
} as const satisfies Record<
  string,
  { fill: ColorName | null; text: ColorName }
>;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  isLoading?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  grow?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { fill, text } = VARIANTS[variant];
  const isSmall = size === 'small' || variant === 'link';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        fill ? { backgroundColor: colors[fill] } : styles.link,
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} size={isSmall ? 16 : 20} color={text} />
      )}
      <Text
        variant={isSmall ? 'small' : 'body'}
        weight="semibold"
        color={text}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  small: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
  link: { paddingHorizontal: 0 },
  // With flexShrink too, Yoga gives a lone growing button a basis of 0 and never wraps it.
  grow: { flexGrow: 1 },
});
