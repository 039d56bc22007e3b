import { StyleSheet, View } from 'react-native';

import {
  radius,
  spacing,
  tones,
  useColors,
  type Tone,
} from '../../constants/theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}) {
  const backgroundColor = useColors()[tones[tone].surface];
  return (
    <View style={styles.wrapper}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Text variant="caption" weight="semibold" color={tones[tone].text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Renders nothing for zero. An urgent count is red. */
export function CountBadge({
  count,
  isUrgent,
}: {
  count: number;
  isUrgent?: boolean;
}) {
  const colors = useColors();
  if (count === 0) {
    return null;
  }
  const backgroundColor = isUrgent ? colors.errorFill : colors.surfaceMuted;
  return (
    <View
      style={[styles.count, isUrgent && styles.urgent, { backgroundColor }]}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={isUrgent ? 'onFill' : 'textBody'}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge as wide as its text in a parent that stretches its children.
  wrapper: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.badge,
  },
  urgent: { borderRadius: radius.pill },
});
