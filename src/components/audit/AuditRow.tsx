import { View } from 'react-native';

import type { AuditEntryRead } from '../../api/schema';
import { createStyles, radius, spacing } from '../../constants/theme';
import { formatTime } from '../../utils/dateFormats';
import {
  Column,
  icons,
  IconTile,
  Text,
  Touchable,
  type IconComponent,
} from '../ui';
import {
  describeAction,
  describeActor,
  describeChanges,
  describeRecord,
  type FieldChange,
} from './describeEntry';

export const AUDITED_ENTITIES = [
  'donation',
  'donor',
  'campaign',
  'import',
  'receipt_settings',
  'user',
  'volunteer',
  'broadcast',
  'topic',
  'impact_counter',
] as const;

const ENTITY_ICONS: Record<string, IconComponent> = {
  donation: icons.IndianRupee,
  donor: icons.Heart,
  campaign: icons.Target,
  import: icons.FileUp,
  receipt_settings: icons.ReceiptIndianRupee,
  user: icons.User,
  volunteer: icons.HandHeart,
  broadcast: icons.Bell,
  topic: icons.Tag,
  impact_counter: icons.Sparkles,
};
const DESTRUCTIVE_ACTIONS = ['cancelled', 'deleted', 'rejected', 'voided'];

type Props = { entry: AuditEntryRead; onPress?(): void };

export function AuditRow({ entry, onPress }: Props) {
  const styles = useStyles();
  const record = describeRecord(entry);
  const changes = describeChanges(entry);
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible style={styles.row} {...(onPress && { onPress })}>
      <IconTile
        icon={ENTITY_ICONS[entry.entity] ?? icons.History}
        tone={DESTRUCTIVE_ACTIONS.includes(entry.action) ? 'error' : 'primary'}
        isRound
      />
      <Column grow>
        <Text weight="semibold">{describeAction(entry)}</Text>
        {record !== '' && (
          <Text variant="small" color="textBody">
            {record}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {`${describeActor(entry)} · ${formatTime(entry.at)}`}
        </Text>
        {changes.length > 0 && (
          <View style={styles.changes}>
            {changes.map(change => (
              <ChangeLine key={change.label} {...change} />
            ))}
          </View>
        )}
      </Column>
    </Container>
  );
}

function ChangeLine({ label, oldText, newText }: FieldChange) {
  const hasBoth = oldText !== null && newText !== null;
  return (
    <Text variant="small" color="textSecondary">
      {`${label}: ${hasBoth ? `${oldText} → ` : ''}`}
      <Text variant="small" weight="medium">
        {newText ?? oldText}
      </Text>
    </Text>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  changes: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
