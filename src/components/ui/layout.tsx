import type { PropsWithChildren } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import {
  createStyles,
  MAX_CONTENT_WIDTH,
  spacing,
} from '../../constants/theme';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
};

export function Column({
  gap,
  align,
  justify,
  grow,
  style,
  ...props
}: StackProps) {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && layoutStyles.grow, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[layoutStyles.row, wrap && layoutStyles.wrap, style]}
      {...props}
    />
  );
}

/** The scrolling body of a detail screen: gutters, gaps, and a readable width on tablets. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.content, contentContainerStyle]}
      {...props}
    />
  );
}

/** The buttons at the foot of a screen. */
export function BottomBar({ children }: PropsWithChildren) {
  return (
    <View style={useStyles().bottomBar}>
      <Row gap="md" align="stretch" wrap style={layoutStyles.bottomBarContent}>
        {children}
      </Row>
    </View>
  );
}

/** Returns how many columns of at least `minColumnWidth` fit the window. */
export function useColumnCount(minColumnWidth: number): number {
  return Math.max(
    1,
    Math.floor((useWindowDimensions().width - spacing.lg) / minColumnWidth),
  );
}

const centered = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

export const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  content: { ...centered, padding: spacing.lg, gap: spacing.md },
  bottomBarContent: {
    ...centered,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

const useStyles = createStyles(colors => ({
  bottomBar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
