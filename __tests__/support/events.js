import { openModule, press, renderApp, server } from './app';

export function createEvent(client, fields) {
  return client.post('/events', {
    title: 'Satsang',
    start: '2027-01-10T18:00:00+05:30',
    end: '2027-01-10T19:00:00+05:30',
    venue: 'Main hall',
    ...fields,
  });
}

/** Sends an RSVP as the devotee app does. */
export function submitRsvp(event, name, fields) {
  return server.post('/public/rsvps', {
    eventId: event.id,
    occurrenceDate: event.currentOccurrenceDate,
    name,
    phone: '098200 00000',
    ...fields,
  });
}

export async function openCalendar(client) {
  const adapters = await renderApp(client);
  await openModule('Events');
  return adapters;
}

export const selectDay = dayNumber =>
  press(new RegExp(`day ${dayNumber} January,`));

/** Opens the event "Satsang" on today's date. */
export async function openEvent(client) {
  const adapters = await openCalendar(client);
  await press(/Satsang/);
  return adapters;
}
