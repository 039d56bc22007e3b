import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InquiryRead } from '../../api/schema';
import { createStyles, radius, spacing } from '../../constants/theme';
import { formatDay, formatTime } from '../../utils/dateFormats';
import { getToday, splitInstant } from '../../utils/dates';
import { Avatar, Column, Icon, icons, Row, Text, Touchable } from '../ui';

type Props = {
  inquiry: InquiryRead;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress(): void;
  onLongPress?(): void;
};

function formatArrival(instant: string): string {
  const { date } = splitInstant(instant);
  return date === getToday() ? formatTime(instant) : formatDay(date);
}

export function InquiryRow({ inquiry, isSelected, ...pressProps }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, subject, read } = inquiry;
  const arrival = formatArrival(inquiry.receivedAt);
  const isSelecting = isSelected !== undefined;
  const detailColor = isSelected ? 'textBody' : 'textSecondary';
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[!read && t('inbox.unread'), name, subject, arrival]
        .filter(Boolean)
        .join(', ')}
      style={[styles.row, isSelected && styles.selected]}
      {...pressProps}
    >
      {!read && <View style={styles.unreadDot} />}
      {isSelecting ? (
        <View style={styles.checkbox}>
          <Icon
            icon={isSelected ? icons.SquareCheck : icons.Square}
            size={24}
            color={isSelected ? 'primaryText' : 'textSecondary'}
          />
        </View>
      ) : (
        <Avatar name={name} />
      )}
      <Column grow>
        <Row justify="space-between">
          <Text weight={read ? 'regular' : 'bold'} numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color={detailColor} style={styles.arrival}>
            {arrival}
          </Text>
        </Row>
        <Text
          variant="small"
          weight={read ? 'regular' : 'semibold'}
          numberOfLines={1}
        >
          {subject}
        </Text>
        <Text variant="small" color={detailColor} numberOfLines={1}>
          {inquiry.message.replace(/\s+/g, ' ')}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.primarySurface },
  unreadDot: {
    position: 'absolute',
    top: 28,
    left: 7,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryText,
  },
  checkbox: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arrival: { flexShrink: 0 },
}));
