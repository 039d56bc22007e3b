import { useTranslation } from 'react-i18next';

import {
  useRevokeOtherSessions,
  useRevokeSession,
  useSessions,
} from '../../api/account';
import type { SessionRead } from '../../api/schema';
import {
  Badge,
  BottomBar,
  Button,
  IconButton,
  icons,
  IconTile,
  ListRow,
  QueryList,
  runAction,
  Screen,
  useConfirm,
} from '../../components/ui';
import { formatTimeAgo } from '../../utils/dateFormats';

export function SessionsScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const sessions = useSessions();
  const revokeSession = useRevokeSession();
  const revokeOtherSessions = useRevokeOtherSessions();

  async function confirmRevoke(title: string, revoke: () => Promise<void>) {
    const question = {
      title,
      message: t('settings.sessions.revokeMessage'),
      confirmLabel: t('settings.signOut.action'),
    };
    if (await confirm({ ...question, isDestructive: true })) {
      await runAction(revoke(), t('settings.sessions.revoked'));
    }
  }

  function renderSession({
    id,
    deviceName,
    lastSeenAt,
    isCurrent,
  }: SessionRead) {
    const name = deviceName ?? t('settings.sessions.unknownDevice');
    const revokeTitle = t('settings.sessions.revokeTitle', { name });
    return (
      <ListRow
        leading={<IconTile icon={icons.Smartphone} />}
        title={name}
        subtitle={t('settings.sessions.lastSeen', {
          time: formatTimeAgo(lastSeenAt),
        })}
        trailing={
          isCurrent && (
            <Badge label={t('settings.sessions.current')} tone="success" />
          )
        }
        actions={
          !isCurrent && (
            <IconButton
              icon={icons.LogOut}
              label={revokeTitle}
              requiresOnline
              onPress={() =>
                confirmRevoke(revokeTitle, () => revokeSession.mutateAsync(id))
              }
            />
          )
        }
      />
    );
  }

  return (
    <Screen title={t('settings.sessions.title')} fill="surface">
      <QueryList
        query={sessions}
        getKey={session => session.id}
        renderItem={renderSession}
        empty={{ icon: icons.Smartphone, title: t('settings.sessions.empty') }}
      />
      {sessions.data?.some(session => !session.isCurrent) && (
        <BottomBar>
          <Button
            grow
            variant="neutral"
            label={t('settings.sessions.revokeOthers')}
            requiresOnline
            onPress={() =>
              confirmRevoke(t('settings.sessions.revokeOthers'), () =>
                revokeOtherSessions.mutateAsync(),
              )
            }
          />
        </BottomBar>
      )}
    </Screen>
  );
}
