import { Children, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radius, spacing } from '../../constants/theme';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}>;

/** A pressable card is one control for screen readers, so put no button inside it. */
export function Card({ onPress, label, style, children }: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={[styles.card, styles.group]}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.separated}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)',
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
  group: { overflow: 'hidden' },
  separated: { borderTopWidth: 1, borderTopColor: colors.surfaceMuted },
}));
