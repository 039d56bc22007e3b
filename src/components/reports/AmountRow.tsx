import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatRupees } from '../../utils/numbers';
import { Column, Icon, icons, Row, Text, Touchable } from '../ui';

type Props = {
  label: string;
  amount: number;
  detail: string;
  leading: ReactNode;
  onPress?(): void;
};

/** A labelled total in a `RowGroup`. The amount moves under a label that leaves it no room. */
export function AmountRow({ label, amount, detail, leading, onPress }: Props) {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column grow>
        <Row justify="space-between" wrap style={styles.heading}>
          <Text weight="medium">{label}</Text>
          <Text weight="semibold" isNumeric>
            {formatRupees(amount)}
          </Text>
        </Row>
        <Row justify="space-between">
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
          {onPress && (
            <Icon icon={icons.ChevronRight} size={16} color="textSecondary" />
          )}
        </Row>
      </Column>
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { rowGap: 0 },
});
