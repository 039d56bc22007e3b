import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOccurrence, type OccurrenceKey } from '../../api/events';
import {
  getAttendeeColumns,
  getAttendeeExport,
} from '../../components/rsvps/attendeeColumns';
import { AttendeeFilters } from '../../components/rsvps/AttendeeFilters';
import { AttendeeSheet } from '../../components/rsvps/AttendeeSheet';
import { useAttendees } from '../../components/rsvps/useAttendees';
import { DataTable, IconButton, icons, Screen } from '../../components/ui';
import { ExportButton } from '../../exports/ExportButton';

export function AttendeeTableScreen({
  route: { params },
}: StaticScreenProps<OccurrenceKey>) {
  const { t } = useTranslation();
  const occurrence = useOccurrence(params).data;
  const attendees = useAttendees(params, {
    acceptsRsvps: !occurrence?.cancelled,
  });

  return (
    <Screen
      title={occurrence?.title ?? t('rsvps.title')}
      fill="surface"
      actions={
        <>
          <ExportButton {...getAttendeeExport(attendees.filter)} />
          {attendees.addAction && (
            <IconButton
              icon={icons.Plus}
              variant="primary"
              requiresOnline
              {...attendees.addAction}
            />
          )}
        </>
      }
    >
      <AttendeeFilters {...attendees.filterProps} />
      <DataTable
        {...attendees.listProps}
        columns={getAttendeeColumns()}
        onOpen={attendees.selectRsvp}
      />
      <AttendeeSheet {...attendees.sheetProps} />
    </Screen>
  );
}
