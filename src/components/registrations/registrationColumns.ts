import { t } from 'i18next';

import type { RegistrationRead } from '../../api/schema';
import type { ExportColumn } from '../../exports/columns';
import { formatExportTime } from '../people/formatExportTime';

export function getRegistrationColumns(): ExportColumn<RegistrationRead>[] {
  return [
    { title: t('common.name'), getValue: row => row.name },
    { title: t('common.phone'), getValue: row => row.phone },
    { title: t('registrations.age'), getValue: row => row.age },
    {
      title: t('registrations.programme'),
      getValue: row => t(`registrations.programmes.${row.programme}`),
    },
    { title: t('registrations.session'), getValue: row => row.sessionLabel },
    {
      title: t('common.status'),
      getValue: row => t(`registrations.statuses.${row.status}`),
    },
    {
      title: t('registrations.registeredOn'),
      getValue: row => formatExportTime(row.createdAt),
    },
  ];
}
