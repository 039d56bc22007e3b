import { screen } from '@testing-library/react-native';
import { read, utils } from 'xlsx';

import {
  formatAxisAmount,
  getAxisTop,
} from '../../../src/components/reports/chartScale';
import {
  fill,
  openModule,
  press,
  renderApp,
  server,
  waitForSharedFile,
} from '../../support/app';

const READY_DONOR = {
  donorName: 'Gauri Kamath',
  donorTaxId: 'BBBPK2345C',
  donorAddress: '4 Temple Street, Udupi',
};

let admin;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
});

const addDonation = fields =>
  admin.post('/donations', {
    ...READY_DONOR,
    amount: 5001_00,
    method: 'upi',
    ...fields,
  });

async function openReports(rowName) {
  const adapters = await renderApp(admin);
  await openModule('Donations');
  await press('Reports', 'tab');
  if (rowName) {
    await press(rowName);
  }
  return adapters;
}

async function readSharedLines(adapters) {
  const { content } = await waitForSharedFile(adapters);
  return content.toString().trim().split('\r\n');
}

test('the chart gives each month beside the year before', async () => {
  await addDonation({ date: '2026-05-02' });
  await addDonation({ date: '2025-05-20', amount: 1100_00 });

  await openReports();

  expect(
    await screen.findByLabelText('May: ₹5,001. The year before: ₹1,100.'),
  ).toBeOnTheScreen();
});

test.each([
  [0, '1k'],
  [2_10_000_00, '3L'],
  [85_00_000_00, '1Cr'],
])('the axis for %i paise ends at %s', (amount, expectedLabel) => {
  expect(formatAxisAmount(getAxisTop(amount))).toBe(expectedLabel);
});

test('another tax year can be chosen', async () => {
  await addDonation({ date: '2024-05-20', amount: 1100_00 });
  await openReports();

  await press('Tax year 2026-27');
  await press('2024-25', 'radio');

  expect(await screen.findByLabelText(/^May: ₹1,100\./)).toBeOnTheScreen();
});

test('the method report exports amounts as numbers in a workbook', async () => {
  await addDonation({ amount: 501_50 });
  const adapters = await openReports();

  await press('Export by method');
  await press('Excel workbook');

  const workbook = read((await waitForSharedFile(adapters)).content);
  expect(utils.sheet_to_json(workbook.Sheets.Nyas)).toEqual([
    { Method: 'UPI', Donations: 1, Amount: 501.5 },
  ]);
});

test('the day exports each recorder’s methods', async () => {
  await addDonation({ method: 'cash', amount: 501_00 });
  await addDonation({ method: 'cash', date: '2027-01-09' });
  const adapters = await openReports('Day’s collection');
  await screen.findByText('Cash to count');

  await press('Export');
  await press('CSV file');

  expect((await readSharedLines(adapters)).slice(1)).toEqual([
    `2027-01-10,${admin.user.name},Cash,1,501.00`,
  ]);
});

test('the register exports a voided receipt outside the amount column', async () => {
  await admin.patch('/settings/receipt', {
    trustName: 'Trust',
    regNumber: 'E-1',
  });
  const { id } = await addDonation();
  await admin.post(`/donations/${id}/receipt`);
  await admin.post(`/donations/${id}/void`, { reason: 'Bounced' });
  const adapters = await openReports('Receipt register');

  await press('Export');
  await press('CSV file');

  expect((await readSharedLines(adapters))[1]).toBe(
    'TR-2027-00001,2027-01-10,2027-01-10,Gauri Kamath,UPI,0.00,Void,5001.00,Bounced',
  );
});

test('the statement is a CSV of numbered rows in the portal’s columns', async () => {
  await addDonation();
  await addDonation({ method: 'cheque' });
  await addDonation({ method: 'cash', amount: 101_00 });
  const adapters = await openReports('Yearly statement');

  await press('Export the statement (CSV)');

  const donor =
    'Permanent Account Number,BBBPK2345C,,,,Gauri Kamath,"4 Temple Street, Udupi",Others';
  expect((await readSharedLines(adapters)).slice(1)).toEqual([
    `1,,${donor},Electronic modes including account payee cheque/draft,10002.00`,
    `2,,${donor},Cash,101.00`,
  ]);
});

test('exporting the statement asks before leaving donors out', async () => {
  await addDonation();
  await addDonation({ donorName: 'Hema Rao', donorTaxId: null });
  await openReports('Yearly statement');

  await press('Export the statement (CSV)');

  expect(await screen.findByText('Leave out 1 donor?')).toBeOnTheScreen();
});

test('a donor without an address is one tap from being ready', async () => {
  await addDonation({ donorAddress: null });
  await openReports('Yearly statement');

  await press(/No address/);
  await fill('Address', 'Udupi');
  await press('Save');

  expect(await screen.findByText('1 of 1 donor ready')).toBeOnTheScreen();
});
