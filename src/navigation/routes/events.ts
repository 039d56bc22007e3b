import { AttendeeTableScreen } from '../../screens/events/AttendeeTableScreen';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import { EventFormScreen } from '../../screens/events/EventFormScreen';
import { RsvpFormScreen } from '../../screens/events/RsvpFormScreen';

export const eventScreens = {
  AttendeeTable: AttendeeTableScreen,
  EventDetail: EventDetailScreen,
  EventForm: EventFormScreen,
  RsvpForm: RsvpFormScreen,
};
