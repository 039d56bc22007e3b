import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserRead } from '../../api/schema';
import { useUpdateUser } from '../../api/users';
import { useSession } from '../../session/AuthProvider';
import { runAction, Switch, useConfirm } from '../ui';
import { getUserName } from './getUserName';

export function ActiveSwitch({
  user,
  children,
}: PropsWithChildren<{ user: UserRead }>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const updateUser = useUpdateUser();
  const isSelf = useSession().account.id === user.id;
  const name = getUserName(user);

  const confirmDeactivation = () =>
    confirm({
      title: t('users.deactivate.title', { name }),
      message: t(
        isSelf ? 'users.deactivate.selfMessage' : 'users.deactivate.message',
      ),
      confirmLabel: t('users.deactivate.confirm'),
      isDestructive: true,
    });

  async function setActive(active: boolean) {
    if (active || (await confirmDeactivation())) {
      await runAction(
        updateUser.mutateAsync({ id: user.id, active }),
        t(active ? 'users.activated' : 'users.deactivated', { name }),
      );
    }
  }

  return (
    <Switch
      label={t('users.activeSwitch', { name })}
      value={user.active}
      onChange={setActive}
      requiresOnline
      disabled={updateUser.isPending && updateUser.variables.id === user.id}
    >
      {children}
    </Switch>
  );
}
