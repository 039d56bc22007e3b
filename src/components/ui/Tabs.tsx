import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, spacing, TOUCH_TARGET } from '../../constants/theme';
import { formatNumber } from '../../utils/numbers';
import type { Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<T> = {
  tabs: (Option<T> & { count?: number })[];
  value: T;
  onChange(value: T): void;
};

export function Tabs<T>({ tabs, value, onChange }: Props<T>) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const scrollToTab = (x: number) =>
    scrollView.current?.scrollTo({
      x: Math.max(0, x - spacing.xxl),
      animated: false,
    });
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollView}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={String(tab.value)}
              role="tab"
              aria-selected={isSelected}
              onLayout={event =>
                isSelected && scrollToTab(event.nativeEvent.layout.x)
              }
              onPress={() => onChange(tab.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text
                variant="small"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primaryText' : 'textSecondary'}
              >
                {tab.count === undefined
                  ? tab.label
                  : `${tab.label} ${formatNumber(tab.count)}`}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primaryText },
}));
