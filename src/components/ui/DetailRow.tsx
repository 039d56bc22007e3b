import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from './Text';

/** A label and its value in a `RowGroup`. A long value moves under the label. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text variant="small" weight="medium" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
