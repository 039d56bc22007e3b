import { screen } from '@testing-library/react-native';

import {
  fill,
  press,
  server,
  setConnected,
  waitForSharedFile,
  waitUntilGone,
} from '../../support/app';
import {
  createDonation,
  createDonationWithReceipt,
  openDonation,
  openLedger,
} from '../../support/donations';
import { extractPdfText } from '../../support/pdfText';

const PAN = 'AAAPD1234A';
const PHONE = '9820000000';

let admin;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
});

async function openDonors() {
  const adapters = await openLedger(admin);
  await press('Donors', 'tab');
  return adapters;
}

async function openDonor(name = /Anita Deshpande/) {
  const adapters = await openDonors();
  await press(name);
  await screen.findByText('Giving history');
  return adapters;
}

async function listDonorTotals() {
  const { items } = await admin.get('/donors');
  return items.map(donor => [donor.name, donor.totalAmount]);
}

test('a search by phone number finds the donor', async () => {
  await createDonation(admin, { donorPhone: PHONE });
  await createDonation(admin, { donorName: 'Ravi Rao' });
  await openDonors();
  await screen.findByText('Ravi Rao');

  await fill('Name, phone, e-mail or PAN', '98200 00');
  await waitUntilGone('Ravi Rao');

  expect(await screen.findByText('Anita Deshpande')).toBeOnTheScreen();
});

test('Call opens the dialler with the donor’s number', async () => {
  await createDonation(admin, { donorPhone: PHONE });
  const { device } = await openDonor();

  await press('Call Anita Deshpande');

  expect(device.openUrl).toHaveBeenCalledWith('tel:+919820000000');
});

test('added details show on the donor’s screen', async () => {
  await createDonation(admin);
  await openDonor();

  await press('Add the missing details');
  await fill('Tax ID', 'aaapd1234a');
  await press('Save');

  expect(await screen.findByText(PAN)).toBeOnTheScreen();
});

test('another donor’s PAN is refused with that donor’s name', async () => {
  await createDonation(admin);
  await createDonation(admin, { donorName: 'Ravi Rao', donorTaxId: PAN });
  await openDonor();

  await press('Edit');
  await fill('Tax ID', PAN);
  await press('Save');

  expect(await screen.findByText(/on record for Ravi Rao/)).toBeOnTheScreen();
});

test('a tax year’s statement can be shared', async () => {
  await createDonationWithReceipt(admin);
  const adapters = await openDonor();

  await press(/Tax year 2026-27/);
  await press('Share');

  const { content } = await waitForSharedFile(adapters);
  expect(extractPdfText(content)).toMatch(
    /Anita Deshpande.*TR-2027-00001.*Total ₹5,001.00/,
  );
});

describe('a likely duplicate', () => {
  beforeEach(async () => {
    await createDonation(admin, {
      donorPhone: PHONE,
      donorTaxId: PAN,
      amount: 500_00,
    });
    await createDonation(admin, {
      donorName: 'A. D.',
      donorPhone: PHONE,
      amount: 100_00,
    });
    await openDonor(/A\. D\./);
    await screen.findByText('Is this the same person?');
    await press(/Anita Deshpande/);
  });

  test('merges into the fuller record, which then opens', async () => {
    await press('Merge');
    await press('Merge donors');

    expect(await screen.findByText(PAN)).toBeOnTheScreen();
    await screen.findAllByText('₹600');
    expect(await listDonorTotals()).toEqual([['Anita Deshpande', 600_00]]);
  });

  test('is no longer suggested after “Different people”', async () => {
    await press('Different people');
    await screen.findByText('Giving history');

    await waitUntilGone('Is this the same person?');
    expect(await listDonorTotals()).toHaveLength(2);
  });
});

test('a donation moves to the chosen donor', async () => {
  await createDonation(admin, { amount: 500_00 });
  await createDonation(admin, { donorName: 'Ravi Rao', amount: 100_00 });
  await openDonation(admin);

  await press('Move to another donor');
  await press(/Ravi Rao/);
  await press('Move donation');
  await screen.findByText('Moved to Ravi Rao');

  expect(await listDonorTotals()).toEqual([
    ['Anita Deshpande', 0],
    ['Ravi Rao', 600_00],
  ]);
});

test('a move that passes the cash limit warns first', async () => {
  await createDonation(admin, { method: 'cash', amount: 1_00_000_00 });
  await createDonation(admin, {
    donorName: 'Ravi Rao',
    method: 'cash',
    amount: 1_00_000_00,
  });
  await openDonation(admin);

  await press('Move to another donor');
  await press(/Ravi Rao/);
  await press('Move donation');

  expect(
    await screen.findByText(/cash for the day comes to ₹2,00,000/),
  ).toBeOnTheScreen();
});

test('a voided donation links to its correction', async () => {
  const { id } = await createDonation(admin);
  await admin.post(`/donations/${id}/reenter`, {
    donorName: 'Ravi Rao',
    amount: 501_00,
    method: 'upi',
    voidReason: 'Wrong donor',
  });
  await openDonation(admin);

  await press('Corrected entry');

  expect(
    await screen.findByText('Voided entry that this replaces'),
  ).toBeOnTheScreen();
});

test('a listed donor opens offline', async () => {
  await createDonation(admin);
  const adapters = await openDonors();
  await screen.findByText('Anita Deshpande');
  await setConnected(adapters, false);

  await press(/Anita Deshpande/);

  expect(await screen.findByText('Giving history')).toBeOnTheScreen();
});
