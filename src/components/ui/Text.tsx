import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { useColors, type ColorName } from '../../constants/theme';

type Props = TextProps & {
  variant?: keyof typeof variants;
  color?: ColorName;
  weight?: keyof typeof weights;
  align?: keyof typeof alignments;
  /** Gives digits equal widths, for amounts and counts. */
  isNumeric?: boolean;
};

// Large type is legible already, and would not fit a phone at twice its size.
const MAX_SCALE_BY_VARIANT: Partial<Record<keyof typeof variants, number>> = {
  display: 1.3,
  headline: 1.4,
  title: 1.5,
  heading: 1.6,
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isNumeric,
  style,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      // Unlike View, Text does not map aria-live.
      accessibilityLiveRegion={
        props['aria-live'] === 'polite' ? 'polite' : undefined
      }
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? 2}
      style={[
        styles.base,
        variants[variant],
        { color: colors[color] },
        weight && weights[weight],
        align && alignments[align],
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

// Line heights leave room for Devanagari's marks above and below the line.
const variants = StyleSheet.create({
  display: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
  headline: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 30, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 21 },
  caption: { fontSize: 12, lineHeight: 18 },
});

const weights = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});

const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
});
