import { t } from 'i18next';

import type { UserRead } from '../../api/schema';
import type { ExportColumn } from '../../exports/columns';
import { formatTimeAgo } from '../../utils/dateFormats';
import { formatPhone } from '../../utils/phones';
import { formatExportTime } from '../people/formatExportTime';
import type { TableColumns } from '../ui';
import { ActiveSwitch } from './ActiveSwitch';
import { getUserName } from './getUserName';
import { RoleBadge } from './UserItems';

export function formatLastSeen(user: UserRead): string {
  return user.lastSeenAt ? formatTimeAgo(user.lastSeenAt) : t('users.never');
}

export function getUserTableColumns(): TableColumns<UserRead> {
  return [
    { title: t('common.name'), width: 150, render: getUserName },
    {
      title: t('users.role'),
      width: 128,
      render: user => <RoleBadge role={user.role} />,
    },
    {
      title: t('users.active'),
      width: 68,
      render: user => <ActiveSwitch user={user} />,
    },
    {
      title: t('common.phone'),
      width: 140,
      render: user => formatPhone(user.phone ?? ''),
    },
    { title: t('common.email'), width: 230, render: user => user.email },
    { title: t('users.lastSeen'), width: 128, render: formatLastSeen },
  ];
}

export function getUserExportColumns(): ExportColumn<UserRead>[] {
  return [
    { title: t('common.name'), getValue: user => user.name },
    { title: t('common.email'), getValue: user => user.email },
    { title: t('common.phone'), getValue: user => user.phone },
    {
      title: t('users.role'),
      getValue: user => t(`common.roles.${user.role}`),
    },
    {
      title: t('common.status'),
      getValue: user => t(user.active ? 'users.active' : 'users.inactive'),
    },
    {
      title: t('users.addedOn'),
      getValue: user => formatExportTime(user.createdAt),
    },
    {
      title: t('users.lastSeen'),
      getValue: user => formatExportTime(user.lastSeenAt),
    },
  ];
}
