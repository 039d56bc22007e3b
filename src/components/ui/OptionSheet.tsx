import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Icon } from './Icon';
import * as icons from './icons';
import { Text } from './Text';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

export type Option<T> = { value: T; label: string };

type Props<T> = SheetProps & {
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
};

/** Picks one option and closes. `children` appear under the options. */
export function OptionSheet<T>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: Props<T>) {
  return (
    <Sheet hasFullWidthRows {...sheetProps}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          >
            <Text
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'primaryText' : 'textPrimary'}
            >
              {option.label}
            </Text>
            {isSelected && <Icon icon={icons.Check} color="primaryText" />}
          </Touchable>
        );
      })}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
