import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card, Column, Text } from '../ui';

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
