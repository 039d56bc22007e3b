import { screen } from '@testing-library/react-native';

import {
  openModule,
  press,
  renderApp,
  server,
  waitForSharedFile,
} from '../../support/app';
import { addUser, getCsvLines } from '../../support/people';

let admin;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
});

async function openAuditLog() {
  const adapters = await renderApp(admin);
  await openModule('Settings');
  await press('Audit log');
  return adapters;
}

async function exportLog(adapters) {
  await press('Export');
  await press('CSV file');
  return waitForSharedFile(adapters);
}

async function promoteUser(name) {
  const user = await addUser(admin, name);
  await admin.patch(`/users/${user.id}`, { role: 'content_editor' });
}

test('a role change shows the old and the new role by name', async () => {
  await promoteUser('Lata');

  await openAuditLog();

  expect(
    await screen.findByText('Role: Devotee → Content Editor'),
  ).toBeOnTheScreen();
});

test('a donation edit shows rupees and the campaign’s title', async () => {
  const campaign = await admin.post('/campaigns', { title: 'Gaushala' });
  const donation = await admin.post('/donations', {
    donorName: 'Anita',
    amount: 501_00,
    method: 'upi',
  });
  await admin.patch(`/donations/${donation.id}`, {
    amount: 1_00_001_00,
    campaignId: campaign.id,
  });

  await openAuditLog();

  expect(await screen.findByText('Amount: ₹501 → ₹1,00,001')).toBeOnTheScreen();
  expect(screen.getByText('Campaign: (empty) → Gaushala')).toBeOnTheScreen();
});

test('the record filter leaves one kind of record', async () => {
  await addUser(admin, 'Lata');
  await admin.post('/campaigns', { title: 'Gaushala' });
  await openAuditLog();

  await press('Record');
  await press('Campaigns', 'radio');

  expect(await screen.findByText('Campaign started')).toBeOnTheScreen();
  expect(screen.queryByText('User added')).toBeNull();
});

test('a user’s history holds only that user', async () => {
  await promoteUser('Kiran');
  await addUser(admin, 'Lata');
  await renderApp(admin);
  await openModule('Users');
  await press(/^Lata/);

  await press('History of this account');

  expect(await screen.findByText('User added')).toBeOnTheScreen();
  expect(screen.queryByText('User changed')).toBeNull();
});

test('the export says who changed what and when', async () => {
  await promoteUser('Lata');

  const file = await exportLog(await openAuditLog());

  expect(getCsvLines(file)[1]).toBe(
    '2027-01-10 09:30,Meera Joshi,User changed,Lata,Role: Devotee,Role: Content Editor',
  );
});

test('the log of the demo trust has no ids, codes or ISO times', async () => {
  await server.post('/dev/seed');

  const file = await exportLog(await openAuditLog());

  expect(file.content.toString()).not.toMatch(
    /[0-9a-f]{8}-[0-9a-f]{4}|[a-z]_[a-z]|\dT\d\d:|\[object|NaN|undefined/,
  );
});
