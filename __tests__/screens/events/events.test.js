import { screen, waitFor } from '@testing-library/react-native';

import {
  fill,
  pickDate,
  pickEnum,
  press,
  server,
  setConnected,
  waitForSharedFile,
  waitUntilGone,
} from '../../support/app';
import {
  createEvent,
  openCalendar,
  openEvent,
  selectDay,
  submitRsvp,
} from '../../support/events';

let editor;

beforeEach(async () => {
  editor = await server.signIn('content_editor');
});

const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

const expectLabel = async label =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();

describe('calendar', () => {
  test('a holiday is named on its day', async () => {
    await openCalendar(editor);

    await selectDay(26);

    await expectText('Republic Day');
  });

  test('an event of several days is on each of them', async () => {
    await createEvent(editor, { end: '2027-01-12T12:00:00+05:30' });
    await openCalendar(editor);

    await selectDay(12);

    await expectText('Day 3');
  });

  test('an event that ends at midnight is not on the next day', async () => {
    await createEvent(editor, { end: '2027-01-11T00:00:00+05:30' });
    await openCalendar(editor);

    await expectLabel('Sunday 10 January, Today, 1 event');
    await expectLabel('Monday 11 January, 0 events');
  });

  test('a monthly event on the 31st is on the last day of February', async () => {
    await createEvent(editor, {
      start: '2027-01-31T18:00:00+05:30',
      end: '2027-01-31T19:00:00+05:30',
      repeat: 'monthly',
    });
    await openCalendar(editor);

    await press('Next month');

    await expectLabel('Sunday 28 February, 1 event');
  });

  test('the list finds an event of another month', async () => {
    await createEvent(editor, {
      title: 'Ram Navami',
      start: '2027-04-15T10:00:00+05:30',
      end: '2027-04-15T12:00:00+05:30',
    });
    await openCalendar(editor);
    await press('List view');

    await fill('Search all events', 'navami');

    await expectText('Thu 15 Apr · Main hall');
  });

  test('an event cannot be started offline', async () => {
    await createEvent(editor);
    const adapters = await openCalendar(editor);
    await screen.findByText('Main hall');

    await setConnected(adapters, false);

    expect(screen.getByRole('button', { name: 'New event' })).toBeDisabled();
  });

  test('a listed event opens offline', async () => {
    await createEvent(editor, { description: 'Bring a mat' });
    const adapters = await openCalendar(editor);
    await screen.findByText('Main hall');
    await setConnected(adapters, false);

    await press(/Satsang/);

    await expectText('Bring a mat');
  });
});

describe('form', () => {
  async function startEvent() {
    await openCalendar(editor);
    await selectDay(12);
    await press('New event');
    await fill('Title', 'Hanuman Chalisa');
  }

  test('a capacity of 0 is refused with the minimum', async () => {
    await startEvent();
    await fill('Capacity', '0');

    await press('Save');

    await expectText('Enter 1 or more.');
  });

  test('a new series opens with its repeat and end date', async () => {
    await startEvent();
    await pickEnum('Repeat', 'weekly');
    await pickDate('Repeat until', '2027-03-30');

    await press('Save');

    await expectText('Every Tuesday · until 30 Mar 2027');
  });

  test('moving the start keeps the duration', async () => {
    await startEvent();
    await pickDate('Start time', '23:30');

    await press('Save');

    await expectText('Tue 12 Jan, 11:30 pm to Wed 13 Jan, 12:30 am');
  });

  test('an end before the start is refused at the field', async () => {
    await startEvent();
    await pickDate('End time', '17:00');

    await press('Save');

    await expectText('The end must be after the start.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Hanuman Chalisa',
    );
  });

  test('a single event moves to its new date with its attendees', async () => {
    await submitRsvp(await createEvent(editor), 'Pooja Menon');
    await openEvent(editor);
    await press('Edit event');
    await pickDate('Start date', '2027-01-20');

    await press('Save');

    await expectText('Wed 20 Jan, 6:00 pm to 7:00 pm');
    await expectText('Pooja Menon');
  });

  test('a schedule that drops RSVPs is saved after a question that names them', async () => {
    const event = await createEvent(editor, { repeat: 'weekly' });
    await submitRsvp(event, 'Pooja Menon');
    await openEvent(editor);
    await press('Edit event');
    await press('All dates');
    await pickDate('First date', '2027-01-11');
    await press('Save');

    await expectText(/leaves out 1 RSVP \(Pooja Menon\)/);
    await press('Change the schedule');

    await expectText('Every Monday');
  });
});

describe('changes to a series', () => {
  async function openDailyEvent(dayNumber) {
    await createEvent(editor, { repeat: 'daily' });
    await openCalendar(editor);
    await selectDay(dayNumber);
    await press(/Main hall/);
  }

  async function cancel(actionLabel) {
    await press('More actions');
    await press(actionLabel);
    await press('Yes, cancel it');
    await screen.findByText('Event cancelled');
  }

  test('a cancelled date leaves the calendar and the others stay', async () => {
    await openDailyEvent(15);

    await cancel('Cancel this date');
    await press('Back');

    await expectLabel(/^Friday 15 January, 0 events/);
    await expectLabel('Saturday 16 January, 1 event');
  });

  test('cancelling later dates keeps the earlier ones', async () => {
    await openDailyEvent(12);

    await cancel('Cancel this and all later dates');
    await press('Back');

    await expectLabel('Saturday 16 January, 0 events');
    await expectLabel('Monday 11 January, 1 event');
  });

  test('a moved date is listed once, at its new time', async () => {
    await openDailyEvent(16);
    await press('Edit event');
    await press('This date only');
    await pickDate('Start time', '19:00');

    await press('Save');
    await screen.findByText('Changed for this date');
    await press('Back');

    await expectText('7:00 pm');
    await expectLabel('Saturday 16 January, 1 event');
  });

  test('a cancelled date can be found and restored', async () => {
    const event = await createEvent(editor, { repeat: 'daily' });
    await editor.post(`/events/${event.id}/occurrences/2027-01-10/cancel`);
    await openCalendar(editor);

    await press('Show 1 cancelled');
    await press(/Main hall/);
    await press('Restore');
    await press('Back');

    await expectLabel('Sunday 10 January, Today, 1 event');
  });

  test('deleting asks with the names of the RSVPs', async () => {
    const event = await createEvent(editor);
    for (const name of ['Asha', 'Divya', 'Harish', 'Pooja']) {
      await submitRsvp(event, name);
    }
    await openEvent(editor);
    await press('More actions');
    await press('Delete event');

    await expectText(/4 RSVPs \(Pooja, Harish, Divya and 1 more\)/);
    await press('Delete');

    await expectText('Nothing planned for this day');
  });

  test('an event deleted on another phone says so', async () => {
    const event = await createEvent(editor);
    await openEvent(editor);
    await screen.findByText('No RSVPs yet');

    await editor.delete(`/events/${event.id}`);

    await expectText('No longer here');
  });
});

describe('attendees', () => {
  let event;

  beforeEach(async () => {
    event = await createEvent(editor, { capacity: 2 });
    await submitRsvp(event, 'Arjun Bhatt', { guests: 1 });
  });

  test('an RSVP added by hand to a full event is waitlisted', async () => {
    await openEvent(editor);
    await press('Add RSVP');
    await fill('Name', 'Pooja Menon');
    await fill('Phone', '98200 11111');

    await press('Save');

    await expectText('Pooja Menon is on the waitlist');
  });

  test('cancelling an RSVP promotes the waitlist', async () => {
    await submitRsvp(event, 'Pooja Menon');
    await openEvent(editor);

    await press(/^Arjun Bhatt/);
    await press('Cancel RSVP');
    await screen.findByText('Cancel the RSVP of Arjun Bhatt?');
    await press('Cancel RSVP');

    await expectText('Moved up from the waitlist');
  });

  test('the status filter hides the other attendees', async () => {
    await submitRsvp(event, 'Pooja Menon');
    await openEvent(editor);
    await screen.findByText('Arjun Bhatt');

    await press('Waitlisted', 'radio');

    await waitUntilGone('Arjun Bhatt');
    await expectText('Pooja Menon');
  });

  test('the call button dials the attendee', async () => {
    const { device } = await openEvent(editor);

    await press('Call Arjun Bhatt');

    await waitFor(() =>
      expect(device.openUrl).toHaveBeenCalledWith('tel:+919820000000'),
    );
  });

  test('the table shows contact details', async () => {
    await openEvent(editor);

    await press('Table view');

    await expectText('+91 98200 00000');
  });

  test('the CSV export has a row for each RSVP', async () => {
    const adapters = await openEvent(editor);

    await press('Export');
    await press('CSV file');

    const file = await waitForSharedFile(adapters);
    expect(file.content.toString().trim().split('\r\n')).toEqual([
      'Name,Phone,E-mail,Guests,Seats,Status,Signed up',
      "Arjun Bhatt,'+919820000000,,1,2,Going,2027-01-10 09:30",
    ]);
  });
});
