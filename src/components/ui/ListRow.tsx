import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { Icon, IconTile, type IconComponent } from './Icon';
import * as icons from './icons';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type PressProps = Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'disabled' | 'requiresOnline' | 'aria-label'
>;

type ListRowProps = PropsWithChildren<
  PressProps & {
    title: string;
    subtitle?: string | null;
    leading?: ReactNode;
    /** Read as part of the row: an amount, a badge. */
    trailing?: ReactNode;
    /** Controls beside the row, which screen readers reach separately. */
    actions?: ReactNode;
  }
>;

/** `children` appear under the subtitle. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  children,
  ...pressProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <Column style={styles.titles}>
          <Text weight="medium" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {pressProps.onPress ? (
        <Touchable style={styles.content} {...pressProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

type ActionRowProps = PressProps & {
  icon: IconComponent;
  label: string;
  subtitle?: string | null;
  tone?: Tone;
  /** Shows that the row opens another screen. */
  hasChevron?: boolean;
};

/** A command or a link in a `RowGroup` or a sheet. */
export function ActionRow({
  icon,
  label,
  subtitle,
  tone = 'primary',
  hasChevron,
  ...pressProps
}: ActionRowProps) {
  return (
    <Touchable aria-label={label} style={styles.action} {...pressProps}>
      <IconTile icon={icon} tone={tone} size={36} isRound />
      <Column grow>
        <Text
          weight="medium"
          color={tone === 'error' ? 'errorText' : 'textPrimary'}
        >
          {label}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {hasChevron && <Icon icon={icons.ChevronRight} color="textSecondary" />}
    </Touchable>
  );
}

const rowLayout = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
} as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { ...rowLayout, flex: 1 },
  action: rowLayout,
  // Large text moves `trailing` under the titles instead of squeezing them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
});
