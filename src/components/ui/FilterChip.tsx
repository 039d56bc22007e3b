import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Chip, ChipScrollView } from './Chip';
import * as icons from './icons';
import { OptionSheet, type Option } from './OptionSheet';

type Props<T> = {
  label: string;
  options: Option<T>[];
  /** Undefined means no filter. */
  value: T | undefined;
  onChange(value: T | undefined): void;
};

export function FilterChip<T>({ label, options, value, onChange }: Props<T>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        isSelected={value !== undefined}
        trailingIcon={icons.ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: undefined, label: t('common.all') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

type BarProps = PropsWithChildren<{ search?: ReactNode; trailing?: ReactNode }>;

/** The search field and the row of filter chips above a list. */
export function FilterBar({ search, trailing, children }: BarProps) {
  return (
    <View style={styles.bar}>
      {search && <View style={styles.search}>{search}</View>}
      {children && (
        <View style={styles.row}>
          <View style={styles.chips}>
            <ChipScrollView>{children}</ChipScrollView>
          </View>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1 },
  trailing: { paddingRight: spacing.lg },
});
