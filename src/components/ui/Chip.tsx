import { ScrollView, View } from 'react-native';

import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
} from '../../constants/theme';
import { Icon, type IconComponent } from './Icon';
import type { Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'style'> & {
  label: string;
  isSelected?: boolean;
  trailingIcon?: IconComponent;
};

export function Chip({ label, isSelected, trailingIcon, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textBody';
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="small" weight="medium" color={color} numberOfLines={2}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

type ChoiceProps<T> = {
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
  /** Scrolls sideways inside the screen's gutters instead of wrapping. */
  isScrollable?: boolean;
};

export function ChoiceChips<T>({
  options,
  value,
  onChange,
  isScrollable,
}: ChoiceProps<T>) {
  const styles = useStyles();
  const chips = options.map(option => (
    <Chip
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <View role="radiogroup" style={!isScrollable && styles.wrapping}>
      {isScrollable ? <ChipScrollView>{chips}</ChipScrollView> : chips}
    </View>
  );
}

export function ChipScrollView({ children }: React.PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: 280,
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primarySurface,
  },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroll: { flexGrow: 0 },
  scrollContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
  },
}));
