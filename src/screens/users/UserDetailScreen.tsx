import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { UserRead } from '../../api/schema';
import { useUser } from '../../api/users';
import { ContactRows, ProfileCard } from '../../components/people/ProfileCard';
import {
  ActionRow,
  Card,
  Column,
  DetailRow,
  IconButton,
  icons,
  QueryScrollView,
  RowGroup,
  Screen,
  Text,
} from '../../components/ui';
import { ActiveSwitch } from '../../components/users/ActiveSwitch';
import { getUserName } from '../../components/users/getUserName';
import { formatLastSeen } from '../../components/users/userColumns';
import { UserBadges } from '../../components/users/UserItems';
import { formatDateTime } from '../../utils/dateFormats';

export function UserDetailScreen({
  route: { params },
}: StaticScreenProps<{ id: string; user?: UserRead }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUser(params.id, params.user);
  return (
    <Screen
      title={t('users.detailTitle')}
      actions={
        query.data && (
          <IconButton
            icon={icons.Pencil}
            label={t('common.edit')}
            requiresOnline
            onPress={() =>
              navigation.navigate('UserForm', { user: query.data })
            }
          />
        )
      }
    >
      <QueryScrollView query={query}>
        {user => (
          <>
            <ProfileCard name={getUserName(user)}>
              <UserBadges user={user} />
            </ProfileCard>
            <ContactRows person={user} />
            <Card>
              <ActiveSwitch user={user}>
                <Column grow>
                  <Text weight="medium">{t('users.active')}</Text>
                  <Text variant="small" color="textSecondary">
                    {t(
                      user.active
                        ? `users.roleHints.${user.role}`
                        : 'users.inactiveHint',
                    )}
                  </Text>
                </Column>
              </ActiveSwitch>
            </Card>
            <RowGroup>
              <DetailRow
                label={t('users.addedOn')}
                value={formatDateTime(user.createdAt)}
              />
              <DetailRow
                label={t('users.lastSeen')}
                value={formatLastSeen(user)}
              />
            </RowGroup>
            <RowGroup>
              <ActionRow
                icon={icons.History}
                label={t('users.history')}
                hasChevron
                onPress={() =>
                  navigation.navigate('AuditLog', { entityId: user.id })
                }
              />
              <ActionRow
                icon={icons.ListChecks}
                label={t('users.activity')}
                hasChevron
                onPress={() =>
                  navigation.navigate('AuditLog', { actorId: user.id })
                }
              />
            </RowGroup>
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
