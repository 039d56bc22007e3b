import { View } from 'react-native';

import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
} from '../../constants/theme';
import { Icon, type IconComponent } from './Icon';
import type { Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<T> = {
  /** An option with an icon shows the icon alone. */
  options: (Option<T> & { icon?: IconComponent })[];
  value: T;
  onChange(value: T): void;
};

export function SegmentedControl<T>({ options, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'textBody';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !option.icon && styles.wide]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon ? (
                <Icon icon={option.icon} size={18} color={color} />
              ) : (
                <Text
                  variant="small"
                  weight="semibold"
                  color={color}
                  align="center"
                >
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  control: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: spacing.xs,
  },
  wide: { flex: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primaryFill },
}));
