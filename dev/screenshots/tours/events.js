const role = 'content_editor';

async function openEvent({ openModule, press, fill }, title) {
  await openModule('Events');
  await press('List view');
  await fill('Search all events', title);
  await press(new RegExp(`^${title} \\w{3} \\d`));
}

module.exports = [
  {
    name: 'calendar',
    role,
    async run({ openModule, press, fill, waitForText, capture }) {
      await openModule('Events');
      await press(/, [34] events/);
      await capture('events-month');
      await press('List view');
      await capture('events-list');
      await fill('Search all events', 'satsang');
      await waitForText(/Satsang bhavan · Every Sunday/);
      await capture('events-search');
    },
  },
  {
    name: 'attendees',
    role,
    async run(app) {
      const { press, waitForText, capture, page } = app;
      await openEvent(app, 'Community bhandara');
      await waitForText(/\d seats?$/);
      await capture('event-detail');
      await press('Going', 'radio');
      await page.mouse.wheel(0, 420);
      await capture('event-attendees');
      await press(/\d seats? Going Moved/);
      await capture('event-attendee-sheet');
      await press('Cancel RSVP');
      await capture('event-attendee-cancel');
      await press('Keep it');
      await press('Table view');
      await capture('event-table');
      await press('Add RSVP');
      await press('Save');
      await capture('event-rsvp-form');
      await press('Close');
      await press('Back');
      await page.context().setOffline(true);
      await waitForText('Offline.');
      await capture('event-offline');
    },
  },
  {
    name: 'series',
    role,
    async run(app) {
      const { press, waitForText, capture } = app;
      await openEvent(app, 'Hanuman Chalisa');
      await press('Edit event');
      await capture('event-edit-scope');
      await press('This date only');
      await capture('event-form-date');
      await press('Close');
      await press('Edit event');
      await press('All dates');
      await capture('event-form-series');
      await press('Close');
      await press('More actions');
      await capture('event-menu');
      await press('Delete all dates');
      await waitForText(/also deletes/);
      await capture('event-delete');
      await press('Keep it');
      await press('More actions');
      await press('Cancel this date');
      await press('Yes, cancel it');
      await waitForText(/off the calendar/);
      await capture('event-cancelled');
      await press('Restore');
      await waitForText('Back on the calendar');
    },
  },
  {
    name: 'empty',
    role,
    isEmpty: true,
    async run({ openModule, press, fill, waitForText, capture }) {
      await openModule('Events');
      await capture('events-empty');
      await press('New event');
      await press('Save');
      await capture('event-form-errors');
      await fill('Title', 'Bhajan sandhya');
      await press('Save');
      await waitForText('No RSVPs yet');
      await capture('event-without-rsvps');
    },
  },
];
