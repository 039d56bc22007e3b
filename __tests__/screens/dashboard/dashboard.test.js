import { screen } from '@testing-library/react-native';

import {
  fill,
  press,
  renderApp,
  server,
  waitUntilGone,
} from '../../support/app';

const DONATION = { donorName: 'Anita', amount: 501_00, method: 'upi' };

test("the summary gives this month's total and today's", async () => {
  const admin = await server.signIn('super_admin');
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-10']) {
    await admin.post('/donations', { ...DONATION, date });
  }

  await renderApp(admin);

  expect(await screen.findByText('₹1,002')).toBeOnTheScreen();
  expect(screen.getByText('₹501 today')).toBeOnTheScreen();
});

test('the checklist disappears when its three steps are done', async () => {
  const admin = await server.signIn('super_admin');
  await renderApp(admin);
  await screen.findByText('0 of 3 done');

  await admin.patch('/settings/receipt', {
    trustName: 'Seva Trust',
    regNumber: 'E-1',
  });
  await admin.post('/users', {
    email: 'gopal@example.org',
    name: 'Gopal',
    role: 'moderator',
  });
  await admin.post('/donations', DONATION);

  await waitUntilGone('Set up your trust');
  expect(screen.getByText('Donations in January')).toBeOnTheScreen();
});

test("a Content Editor's dashboard has events and no donations or queues", async () => {
  await renderApp(await server.signIn('content_editor'));

  expect(await screen.findByText('Coming up')).toBeOnTheScreen();
  expect(screen.queryByText(/Donations|Waiting for you/)).toBeNull();
});

test('a queue card opens its module', async () => {
  await renderApp(await server.signIn('moderator'));

  await press('New registrations: 0');

  expect(
    await screen.findByRole('heading', { name: 'Registrations' }),
  ).toBeOnTheScreen();
});

test('the testimonials card opens the testimonials tab', async () => {
  await renderApp(await server.signIn('super_admin'));

  await press('Pending testimonials: 0');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a queue card selects its queue in a module that was left on another tab', async () => {
  await renderApp(await server.signIn('moderator'));
  await press('Pending volunteers: 0');
  await press(/^Approved/, 'tab');
  await press('Home', 'tab');

  await press('Pending volunteers: 0');

  expect(await screen.findByText('No applications waiting')).toBeOnTheScreen();
});

test('the donations card clears the search on which the ledger was left', async () => {
  const admin = await server.signIn('super_admin');
  await admin.post('/donations', DONATION);
  await renderApp(admin);
  await press('Donations', 'tab');
  await screen.findByText('Anita');
  await fill('Donor, receipt number or reference', 'Ravi');
  await waitUntilGone('Anita');
  await press('Home', 'tab');

  await press(/₹501 today/);

  expect(await screen.findByText('Anita')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('the tab bar keeps the tab on which a module was left', async () => {
  await renderApp(await server.signIn('moderator'));
  await press('Pending volunteers: 0');
  await press(/^Approved/, 'tab');
  await press('Home', 'tab');

  await press('Volunteers', 'tab');

  expect(screen.getByRole('tab', { name: /^Approved/ })).toBeSelected();
});

test("the checklist's staff step adds a user with a staff role", async () => {
  await renderApp(await server.signIn('super_admin'));
  await press(/^Add your staff/);
  await fill('E-mail', 'gopal@example.org');
  await fill('Name', 'Gopal');

  await press('Save');

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
});
