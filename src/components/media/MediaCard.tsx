import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card, Column, Text, useColumnCount } from '../ui';

const MIN_CARD_WIDTH = 170;

/** Cards widen with the text size, so that their titles stay readable. */
export function useCardColumnCount(): number {
  const { fontScale } = useWindowDimensions();
  return useColumnCount(fontScale > 1.3 ? 2 * MIN_CARD_WIDTH : MIN_CARD_WIDTH);
}

type Props = PropsWithChildren<{
  picture: ReactNode;
  title: string;
  subtitle: string;
  onPress(): void;
}>;

/** A grid card with a picture above its title. */
export function MediaCard({
  picture,
  title,
  subtitle,
  onPress,
  children,
}: Props) {
  return (
    <Card onPress={onPress} style={styles.card}>
      {picture}
      <Column style={styles.text}>
        <Text variant="small" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  text: { padding: spacing.md, gap: spacing.xs / 2 },
});
