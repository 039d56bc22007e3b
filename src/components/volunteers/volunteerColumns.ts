import { t } from 'i18next';

import type { VolunteerRead } from '../../api/schema';
import type { ExportColumn } from '../../exports/columns';
import { formatExportTime } from '../people/formatExportTime';

export function getVolunteerColumns(): ExportColumn<VolunteerRead>[] {
  return [
    { title: t('common.name'), getValue: row => row.name },
    {
      title: t('volunteers.area'),
      getValue: row => t(`volunteers.areas.${row.area}`),
    },
    { title: t('common.phone'), getValue: row => row.phone },
    { title: t('common.email'), getValue: row => row.email },
    {
      title: t('common.status'),
      getValue: row => t(`volunteers.statuses.${row.status}`),
    },
    { title: t('people.message'), getValue: row => row.message },
    {
      title: t('volunteers.appliedOn'),
      getValue: row => formatExportTime(row.createdAt),
    },
    { title: t('volunteers.reviewedBy'), getValue: row => row.reviewedByName },
    {
      title: t('volunteers.reviewedOn'),
      getValue: row => formatExportTime(row.reviewedAt),
    },
    { title: t('volunteers.reject.reason'), getValue: row => row.rejectReason },
  ];
}
