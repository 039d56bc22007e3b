import { screen } from '@testing-library/react-native';

import {
  fill,
  openModule,
  pickDate,
  press,
  renderApp,
  server,
  setConnected,
  waitForSharedFile,
  waitUntilGone,
} from '../../support/app';
import { interceptRequests } from '../../support/network';

let admin;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
});

const addDonation = fields =>
  admin.post('/donations', {
    donorName: 'Anita',
    amount: 501_00,
    method: 'upi',
    ...fields,
  });

async function addDonations(count) {
  for (let index = 0; index < count; index += 1) {
    await addDonation({ amount: 100 });
  }
}

async function openLedger() {
  const adapters = await renderApp(admin);
  await openModule('Donations');
  return adapters;
}

async function exportCsv() {
  await press('Export');
  await press('CSV file');
}

test('an empty ledger offers to add a donation', async () => {
  await openLedger();

  expect(
    await screen.findByText('No donations in this period'),
  ).toBeOnTheScreen();
});

test('a voided donation stays in the ledger and leaves its total', async () => {
  await addDonation();
  const { id } = await addDonation({ donorName: 'Vikram', amount: 1100_00 });
  await admin.post(`/donations/${id}/void`, { reason: 'Entered twice' });

  await openLedger();

  expect(
    await screen.findByRole('button', { name: 'Vikram' }),
  ).toHaveTextContent(/Void/);
  expect(screen.getAllByText('₹501')).toHaveLength(2);
});

test('a donation added on another phone appears without a refresh', async () => {
  await openLedger();
  await screen.findByText('No donations in this period');

  await addDonation({ donorName: 'Kiran' });

  expect(await screen.findByText('Kiran')).toBeOnTheScreen();
});

test('a search finds a donation outside this month', async () => {
  await addDonation({ donorName: 'Lata', date: '2025-05-01' });
  await openLedger();

  await fill('Donor, receipt number or reference', 'lata');

  expect(await screen.findByText('Lata')).toBeOnTheScreen();
});

test('the method filter narrows the rows', async () => {
  await addDonation({ donorName: 'Lata', method: 'cash' });
  await addDonation();
  await openLedger();
  await screen.findByText('Anita');

  await press('Method');
  await press('Cash', 'radio');

  await waitUntilGone('Anita');
  expect(await screen.findByText('Lata')).toBeOnTheScreen();
});

test('a failed load shows its cause and loads on "Try again"', async () => {
  await addDonation();
  const restoreRequests = interceptRequests((request, send) =>
    request.url.includes('/donations')
      ? new Response('', { status: 504 })
      : send(),
  );
  await openLedger();
  await screen.findByText('The server is taking too long to answer.');
  restoreRequests();

  await press('Try again');

  expect(await screen.findByText('Anita')).toBeOnTheScreen();
});

test('the export holds the chosen date range only', async () => {
  await addDonation({ donorName: 'परीक्षण दाता', date: '2026-06-15' });
  await addDonation();
  const adapters = await openLedger();
  await press(/^Period/);
  await press('Choose dates', 'radio');
  await pickDate('From', '2026-06-01');
  await pickDate('To', '2026-06-30');
  await press('Apply');

  await exportCsv();

  const file = await waitForSharedFile(adapters);
  expect(file.name).toBe('donations_2026-06-01_2026-06-30.csv');
  expect(file.content.toString().trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^2026-06-15,परीक्षण दाता,501\.00,UPI,/),
  ]);
});

test('an offline export of an incomplete list gives its row count and is named partial', async () => {
  await addDonations(51);
  interceptRequests((request, send) =>
    request.url.includes('cursor=')
      ? new Response('', { status: 500 })
      : send(),
  );
  const adapters = await openLedger();
  await screen.findAllByText('Anita');
  await setConnected(adapters, false);

  await exportCsv();
  await screen.findByText(/only 50 rows are on this phone/);
  await press('Export these rows');

  expect((await waitForSharedFile(adapters)).name).toMatch(/-partial\.csv$/);
});

test('a listed donation opens offline', async () => {
  await addDonation({ paymentReference: 'UPI-4821' });
  const adapters = await openLedger();
  await screen.findByText('Anita');
  await setConnected(adapters, false);

  await press(/Anita/);

  expect(await screen.findByText('UPI · UPI-4821')).toBeOnTheScreen();
});

test('an empty period links to the donations outside it', async () => {
  await addDonation({ date: '2026-04-05' });
  await openLedger();

  await press('Show all donations');

  expect(await screen.findByText('Anita')).toBeOnTheScreen();
});
