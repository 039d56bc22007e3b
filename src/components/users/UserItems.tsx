import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Role, UserRead } from '../../api/schema';
import { spacing, type Tone } from '../../constants/theme';
import {
  Avatar,
  Badge,
  Card,
  Column,
  ListRow,
  Row,
  Text,
  Touchable,
} from '../ui';
import { ActiveSwitch } from './ActiveSwitch';
import { getUserName } from './getUserName';

const ROLE_TONES: Record<Role, Tone> = {
  super_admin: 'primary',
  content_editor: 'success',
  moderator: 'warning',
  devotee: 'neutral',
};

export function RoleBadge({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.roles.${role}`)} tone={ROLE_TONES[role]} />;
}

export function UserBadges({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  return (
    <>
      <RoleBadge role={user.role} />
      {!user.active && <Badge label={t('users.inactive')} tone="error" />}
    </>
  );
}

type Props = { user: UserRead; onPress(): void };

export function UserRow({ user, onPress }: Props) {
  return (
    <ListRow
      leading={<Avatar name={getUserName(user)} />}
      title={getUserName(user)}
      subtitle={user.name ? user.email : null}
      actions={<ActiveSwitch user={user} />}
      onPress={onPress}
    >
      <Row gap="xs" wrap style={styles.badges}>
        <UserBadges user={user} />
      </Row>
    </ListRow>
  );
}

export function UserTile({ user, onPress }: Props) {
  return (
    <Card style={styles.tile}>
      <Touchable onPress={onPress} style={styles.tileContent}>
        <Column align="center" gap="sm">
          <Avatar name={getUserName(user)} size={56} />
          <Text
            variant="small"
            weight="semibold"
            align="center"
            numberOfLines={2}
          >
            {getUserName(user)}
          </Text>
          <Row gap="xs" justify="center" wrap>
            <UserBadges user={user} />
          </Row>
        </Column>
      </Touchable>
      <Column align="center">
        <ActiveSwitch user={user} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  tileContent: { flexGrow: 1 },
});
