import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../constants/theme';
import { Text } from './Text';

type Props = { title: string; trailing?: ReactNode };

/** The heading of a block in a scrolling screen, with an optional link button. */
export function SectionHeader({ title, trailing }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.section]}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

/** The band above a group of list rows. */
export function ListSectionHeader({ title, trailing }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.band]}>
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color="textSecondary"
        style={styles.bandTitle}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  section: { marginTop: spacing.xs },
  // A 44 dp button must not make the heading taller than its neighbours.
  trailing: { marginVertical: -spacing.sm },
  band: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  bandTitle: { textTransform: 'uppercase' },
}));
