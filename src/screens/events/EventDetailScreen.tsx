import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEvent, useOccurrence, type OccurrenceKey } from '../../api/events';
import type { OccurrenceRead } from '../../api/schema';
import {
  EditEventButton,
  EventMenuButton,
} from '../../components/events/EventMenus';
import { EventOverview } from '../../components/events/EventOverview';
import { SeatCounts } from '../../components/events/SeatCounts';
import { getAttendeeExport } from '../../components/rsvps/attendeeColumns';
import { AttendeeFilters } from '../../components/rsvps/AttendeeFilters';
import { AttendeeRow } from '../../components/rsvps/AttendeeRow';
import { AttendeeSheet } from '../../components/rsvps/AttendeeSheet';
import { useAttendees } from '../../components/rsvps/useAttendees';
import {
  Button,
  Column,
  getVisibleData,
  IconButton,
  icons,
  QueryList,
  QueryView,
  Row,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { createStyles, spacing } from '../../constants/theme';
import { ExportButton } from '../../exports/ExportButton';

export function EventDetailScreen({
  route: { params },
}: StaticScreenProps<OccurrenceKey & { occurrence?: OccurrenceRead }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const occurrenceQuery = useOccurrence(params, params.occurrence);
  const loadedOccurrence = getVisibleData(occurrenceQuery);
  const event = useEvent(params.eventId).data;
  const { listProps, filter, addAction, ...attendees } = useAttendees(params, {
    acceptsRsvps: !loadedOccurrence?.cancelled,
  });
  const hasAttendees =
    listProps.isFiltered || listProps.query.data?.length !== 0;

  function refetch() {
    occurrenceQuery.refetch();
    return listProps.query.refetch();
  }

  const attendeeActions = (
    <Row>
      {addAction && <Button variant="link" requiresOnline {...addAction} />}
      <IconButton
        icon={icons.Table2}
        label={t('common.views.table')}
        onPress={() => navigation.navigate('AttendeeTable', params)}
      />
    </Row>
  );

  return (
    <Screen
      title={t('events.detailTitle')}
      fill="surface"
      actions={
        loadedOccurrence && (
          <>
            <EditEventButton occurrence={loadedOccurrence} event={event} />
            <ExportButton {...getAttendeeExport(filter)} />
            <EventMenuButton occurrence={loadedOccurrence} />
          </>
        )
      }
    >
      <QueryView query={occurrenceQuery}>
        {occurrence => (
          <QueryList
            {...listProps}
            query={{ ...listProps.query, refetch }}
            renderItem={rsvp => (
              <AttendeeRow
                rsvp={rsvp}
                onPress={() => attendees.selectRsvp(rsvp)}
              />
            )}
            header={
              <>
                <Column gap="md" style={styles.overview}>
                  <EventOverview occurrence={occurrence} event={event} />
                  <SeatCounts occurrence={occurrence} />
                </Column>
                <Column style={styles.heading}>
                  <SectionHeader
                    title={t('rsvps.title')}
                    trailing={hasAttendees && attendeeActions}
                  />
                </Column>
                {hasAttendees && <AttendeeFilters {...attendees.filterProps} />}
              </>
            }
          />
        )}
      </QueryView>
      <AttendeeSheet {...attendees.sheetProps} />
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  overview: { padding: spacing.lg, backgroundColor: colors.background },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
