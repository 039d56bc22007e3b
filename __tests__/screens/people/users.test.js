import { screen, waitFor } from '@testing-library/react-native';
import { read } from 'xlsx';

import {
  fill,
  openModule,
  pickEnum,
  press,
  renderApp,
  server,
  setConnected,
  waitForSharedFile,
  waitUntilGone,
} from '../../support/app';
import { addUser, addUsers, getCsvLines } from '../../support/people';

let admin;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
});

async function openUsers(options) {
  const adapters = await renderApp(admin, options);
  await openModule('Users');
  await screen.findAllByRole('switch');
  return adapters;
}

async function exportUsers(adapters, formatLabel) {
  await press('Export');
  await press(formatLabel);
  return waitForSharedFile(adapters);
}

describe('the directory', () => {
  test('a search for a typed phone number leaves its user', async () => {
    await addUser(admin, 'Lata', { phone: '9820012345' });
    await addUser(admin, 'Kiran');
    await openUsers();

    await fill('Name, e-mail or phone', '098200 12345');

    await screen.findByText('1 user');
    expect(await screen.findByText('Lata')).toBeOnTheScreen();
    expect(screen.queryByText('Kiran')).toBeNull();
  });

  test('the role filter leaves the users of that role', async () => {
    await addUser(admin, 'Lata', { role: 'moderator' });
    await addUser(admin, 'Kiran');
    await openUsers();

    await press('Role');
    await press('Moderator', 'radio');

    expect(await screen.findByText('Lata')).toBeOnTheScreen();
    expect(screen.queryByText('Kiran')).toBeNull();
  });

  test('the chosen view survives a relaunch', async () => {
    const adapters = await openUsers();
    await press('Table view', 'radio');
    screen.unmount();

    await openUsers({ adapters });

    expect(screen.getByRole('radio', { name: 'Table view' })).toBeChecked();
  });

  test('the toggle deactivates a user after a confirmation', async () => {
    const user = await addUser(admin, 'Lata');
    await openUsers();

    await press('Active: Lata', 'switch');
    await press('Deactivate');

    await screen.findByText('Lata deactivated');
    expect((await admin.get(`/users/${user.id}`)).active).toBe(false);
  });

  test('the only Super Admin cannot deactivate themselves', async () => {
    await openUsers();

    await press('Active: Meera Joshi', 'switch');
    await press('Deactivate');

    expect(await screen.findByText(/at least one active/)).toBeOnTheScreen();
  });

  test('a user who was never opened has a detail offline', async () => {
    await addUser(admin, 'Lata', { phone: '9820012345' });
    await setConnected(await openUsers(), false);

    await press(/^Lata/);

    expect(await screen.findByText('+91 98200 12345')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('a user is added by e-mail with a role', async () => {
    await openUsers();

    await press('Add user');
    await fill('E-mail', 'lata@example.org');
    await fill('Name', 'Lata');
    await pickEnum('Role', 'moderator');
    await press('Save');

    await screen.findByText('lata@example.org');
    expect(screen.getByText('Moderator')).toBeOnTheScreen();
  });

  test('an invalid address is refused at its field', async () => {
    await openUsers();

    await press('Add user');
    await fill('E-mail', 'lata@');
    await fill('Name', 'Lata');
    await press('Save');

    expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
  });

  test('a known address leads to its profile', async () => {
    await addUser(admin, 'Lata', { email: 'lata@example.org' });
    await openUsers();
    await press('Add user');
    await fill('E-mail', 'lata@example.org');
    await fill('Name', 'Lata Iyer');

    await press('Save');
    await press('Open the profile');

    expect(await screen.findByText('Send an e-mail')).toBeOnTheScreen();
  });

  test('an edit keeps a role that another Super Admin set meanwhile', async () => {
    const user = await addUser(admin, 'Lata', { role: 'moderator' });
    await openUsers();
    await press(/^Lata/);
    await press('Edit');
    await fill('Name', 'Lata Iyer');
    await admin.patch(`/users/${user.id}`, { role: 'devotee' });

    await press('Save');

    await screen.findByText('Changes saved');
    expect(await admin.get(`/users/${user.id}`)).toMatchObject({
      name: 'Lata Iyer',
      role: 'devotee',
    });
  });
});

describe('the app of a changed user', () => {
  test('returns to sign-in after a deactivation', async () => {
    const moderator = await server.signIn('moderator');
    await renderApp(moderator);

    await admin.patch(`/users/${moderator.user.id}`, { active: false });

    expect(await screen.findByText('Sign in to Nyas')).toBeOnTheScreen();
  });

  test('drops the open module and its drawer item after a demotion', async () => {
    const otherAdmin = await server.signIn('super_admin', 'other@example.org');
    await openUsers();

    await otherAdmin.patch(`/users/${admin.user.id}`, { role: 'moderator' });

    await screen.findByRole('tab', { name: 'Volunteers' });
    expect(screen.queryByText('other@example.org')).toBeNull();
    await press('More', 'tab');
    await screen.findByRole('menuitem', { name: 'Volunteers' });
    expect(screen.queryByRole('menuitem', { name: 'Users' })).toBeNull();
  });
});

describe('the export', () => {
  test('a CSV keeps a formula, a phone number and Hindi as text', async () => {
    await addUser(admin, '=1+1', { phone: '9820000000' });
    await addUser(admin, 'परीक्षण दाता');

    const file = await exportUsers(await openUsers(), 'CSV file');

    expect(getCsvLines(file)).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^'=1\+1,.+,'\+919820000000,/),
        expect.stringMatching(/^परीक्षण दाता,/),
      ]),
    );
  });

  test('a workbook holds a formula and a phone number as string cells', async () => {
    await addUser(admin, '=1+1', { phone: '9820000000' });

    const file = await exportUsers(await openUsers(), 'Excel workbook');

    const cells = Object.values(read(file.content).Sheets.Nyas);
    expect(cells).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ t: 's', v: '=1+1' }),
        expect.objectContaining({ t: 's', v: '+919820000000' }),
      ]),
    );
  });

  test('covers the whole directory while a search applies', async () => {
    await addUser(admin, 'Lata');
    const adapters = await openUsers();
    await fill('Name, e-mail or phone', 'Meera');
    await waitUntilGone('Lata');

    expect(getCsvLines(await exportUsers(adapters, 'CSV file'))).toHaveLength(
      3,
    );
  });

  test('a fully cached directory exports offline', async () => {
    const adapters = await openUsers();
    await setConnected(adapters, false);

    const file = await exportUsers(adapters, 'CSV file');

    expect([file.name, getCsvLines(file).length]).toEqual(['users.csv', 2]);
  });

  test('a partly cached directory says so offline', async () => {
    await addUsers(admin, 120);
    const adapters = await openUsers();
    await setConnected(adapters, false);

    await press('Export');
    await press('CSV file');
    await screen.findByText(/only \d+ rows are on this phone/);
    await press('Export these rows');

    await waitFor(() =>
      expect(adapters.files.shared[0]?.name).toBe('users-partial.csv'),
    );
  });
});
