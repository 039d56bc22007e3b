const QUEUES = {
  Volunteers: 'No applications waiting',
  Inbox: 'all caught up',
  Registrations: 'No registrations yet',
};

module.exports = [
  {
    name: 'users',
    async run({ press, fill, openModule, waitForText, capture, find }) {
      await openModule('Users');
      await waitForText('40 users');
      await capture('users-cards');
      await press('Grid view', 'radio');
      await capture('users-grid');
      await press('Table view', 'radio');
      await capture('users-table');
      await press('Card view', 'radio');
      await fill('Name, e-mail or phone', 'nobody');
      await waitForText('No matches');
      await capture('users-no-results');
      await fill('Name, e-mail or phone', 'admin@');
      await press(/admin@example/);
      await capture('users-detail');
      await press('Active: Meera Joshi', 'switch');
      await capture('users-deactivate');
      await press('Cancel');
      await press('Edit');
      await find('combobox', 'Role').selectOption('moderator');
      await press('Save');
      await waitForText('at least one active');
      await capture('users-last-admin');
    },
  },
  {
    name: 'user-form',
    async run({ press, fill, openModule, waitForText, capture }) {
      await openModule('Users');
      await press('Add user');
      await press('Save');
      await waitForText('Fill this in');
      await capture('users-form-errors');
      await fill('E-mail', 'editor@example.org');
      await fill('Name', 'Gopal');
      await press('Save');
      await waitForText('Already in the directory');
      await capture('users-form-existing');
    },
  },
  {
    name: 'volunteers',
    role: 'moderator',
    async run({ press, openModule, waitForText, capture, page }) {
      await waitForText('Pending volunteers');
      await capture('volunteers-moderator-dashboard');
      await openModule('Volunteers');
      await capture('volunteers-pending');
      await press(/Retired electrician/);
      await capture('volunteers-detail');
      await press(/^Reject /);
      await press('Reject application');
      await capture('volunteers-reject');
      await page.reload();
      await openModule('Volunteers');
      await press(/^Approved/, 'tab');
      await capture('volunteers-roster');
      await press(/^Rejected/, 'tab');
      await capture('volunteers-rejected');
      await press(/weekday afternoons/);
      await capture('volunteers-detail-rejected');
      await press('Back');
      await press('Add volunteer');
      await capture('volunteers-form');
    },
  },
  {
    name: 'inbox',
    role: 'moderator',
    async run({ press, openModule, waitForText, capture, page }) {
      await openModule('Inbox');
      await capture('inbox-open');
      await press('Select messages');
      await press(/Wheelchair access/, 'checkbox');
      await press(/Yoga for children/, 'checkbox');
      await capture('inbox-selection');
      await press('Stop selecting');
      await press(/Hall for a katha/);
      await capture('inbox-message');
      await press('Mark as unread');
      await press('Add message');
      await capture('inbox-form');
      await press('Close');
      await page.context().setOffline(true);
      await waitForText('Offline.');
      await capture('inbox-offline');
    },
  },
  {
    name: 'registrations',
    role: 'moderator',
    async run({ press, openModule, capture }) {
      await openModule('Registrations');
      await capture('registrations-all');
      await press('Session');
      await capture('registrations-sessions');
      await press('All', 'radio');
      await press('Add registration');
      await capture('registrations-form');
      await press('Close');
      await press(/^Confirmed/, 'tab');
      await capture('registrations-confirmed');
      await press(/^Change status/);
      await capture('registrations-status');
    },
  },
  {
    name: 'audit',
    async run({ press, openModule, capture }) {
      await openModule('Settings');
      await press('Audit log');
      await capture('audit-log');
      await press('Record');
      await capture('audit-filter');
      await press('Users', 'radio');
      await capture('audit-users');
    },
  },
  {
    name: 'empty',
    isEmpty: true,
    async run({ openModule, waitForText, capture }) {
      for (const [name, emptyText] of Object.entries(QUEUES)) {
        await openModule(name);
        await waitForText(emptyText);
        await capture(`${name.toLowerCase()}-empty`);
      }
    },
  },
];
