import { t } from 'i18next';

import { getRsvpSource, type RsvpFilter } from '../../api/rsvps';
import type { RsvpRead } from '../../api/schema';
import type { ExportSpec } from '../../exports/writeExport';
import { formatDateTime } from '../../utils/dateFormats';
import { splitInstant } from '../../utils/dates';
import { formatPhone } from '../../utils/phones';
import type { TableColumns } from '../ui';
import { countSeats, RsvpStatusBadge } from './AttendeeRow';

export function getAttendeeColumns(): TableColumns<RsvpRead> {
  return [
    { title: t('common.name'), width: 150, render: rsvp => rsvp.name },
    {
      title: t('rsvps.seats'),
      width: 64,
      isNumeric: true,
      render: rsvp => String(countSeats(rsvp)),
    },
    {
      title: t('common.status'),
      width: 112,
      render: rsvp => <RsvpStatusBadge status={rsvp.status} />,
    },
    {
      title: t('common.phone'),
      width: 144,
      render: rsvp => formatPhone(rsvp.phone),
    },
    { title: t('common.email'), width: 232, render: rsvp => rsvp.email ?? '' },
    {
      title: t('rsvps.signedUp'),
      width: 172,
      render: rsvp => formatDateTime(rsvp.createdAt),
    },
  ];
}

export function getAttendeeExport(
  filter: RsvpFilter,
): Omit<ExportSpec<RsvpRead>, 'format'> & { description: string } {
  const isFiltered = Boolean(filter.status || filter.search);
  return {
    description: t(isFiltered ? 'rsvps.exportFiltered' : 'rsvps.exportAll'),
    fileName: ['attendees', filter.occurrenceDate, filter.status]
      .filter(Boolean)
      .join('_'),
    rows: getRsvpSource(filter),
    columns: [
      { title: t('common.name'), getValue: rsvp => rsvp.name },
      { title: t('common.phone'), getValue: rsvp => rsvp.phone },
      { title: t('common.email'), getValue: rsvp => rsvp.email },
      { title: t('rsvps.guests'), getValue: rsvp => rsvp.guests },
      { title: t('rsvps.seats'), getValue: countSeats },
      {
        title: t('common.status'),
        getValue: rsvp => t(`rsvps.statuses.${rsvp.status}`),
      },
      {
        title: t('rsvps.signedUp'),
        getValue(rsvp) {
          const { date, time } = splitInstant(rsvp.createdAt);
          return `${date} ${time}`;
        },
      },
    ],
  };
}
