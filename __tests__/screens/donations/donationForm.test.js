import { screen } from '@testing-library/react-native';

import {
  fill,
  pickDate,
  press,
  renderApp,
  server,
  setTime,
} from '../../support/app';
import { failRequest, interceptRequests } from '../../support/network';

let admin;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
});

async function openForm({ amount = '5001', donor = 'Anita Deshpande' } = {}) {
  await renderApp(admin);
  await press('Add donation');
  await fill('Amount', amount);
  await fill('Donor', donor);
}

async function saveAndListDonations() {
  await press('Save');
  await screen.findByText(/ saved$/);
  return (await admin.get('/donations')).items;
}

test('the amount is shown in words as it is typed', async () => {
  await openForm({ amount: '१,००,००१' });

  expect(screen.getByText('One lakh one rupees')).toBeOnTheScreen();
});

test('an amount over the limit names the limit', async () => {
  await openForm({ amount: '10,00,00,000.01' });

  expect(
    screen.getByText('One donation can be at most ₹10,00,00,000.'),
  ).toBeOnTheScreen();
});

test('an empty form marks the amount and the donor together', async () => {
  await openForm({ amount: '', donor: '' });

  await press('Save');

  expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);
});

test('the default date is the Indian one on a phone in Los Angeles', async () => {
  await setTime('2027-01-01T00:10:00+05:30');
  await openForm();

  expect(await saveAndListDonations()).toMatchObject([
    { date: '2027-01-01', amount: 5001_00 },
  ]);
});

test('a picked date is saved unchanged', async () => {
  await openForm();
  await pickDate('Date', '2026-12-31');

  expect(await saveAndListDonations()).toMatchObject([{ date: '2026-12-31' }]);
});

test('choosing a suggestion records the donation for that donor', async () => {
  const { donorId } = await admin.post('/donations', {
    donorName: 'Anita Deshpande',
    amount: 100,
    method: 'upi',
  });
  await openForm({ donor: 'anita d' });

  await press(/Anita Deshpande/);

  expect(await saveAndListDonations()).toMatchObject([
    { donorId },
    { donorId },
  ]);
});

test('an invalid PAN is refused at its field', async () => {
  await openForm();
  await press('Add “Anita Deshpande” as a new donor');
  await fill('Tax ID', 'ABCDE1234F');

  await press('Save');

  expect(await screen.findByText(/isn’t a valid PAN/)).toBeOnTheScreen();
});

test('cash at the legal limit is recorded only after an acknowledgement', async () => {
  await openForm({ amount: '2,00,000' });
  await press('Cash', 'radio');
  await press('Save');
  await screen.findByText('Over the cash limit');
  expect((await admin.get('/donations')).items).toEqual([]);

  await press('Record it anyway');

  expect(await screen.findByText('₹2,00,000 saved')).toBeOnTheScreen();
});

test('a donation box drops the typed donor and offers no receipt', async () => {
  await openForm();
  await press('Donation box, paper receipt, corpus');
  await press('Donation box collection', 'switch');

  expect(screen.queryByText('Save and generate receipt')).toBeNull();
  expect(await saveAndListDonations()).toMatchObject([
    { isDonationBox: true, donorId: null },
  ]);
});

test('"Add another" opens an empty form', async () => {
  await openForm();
  await saveAndListDonations();

  await press('Add another');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
});

test('a retry after a lost answer leaves one donation', async () => {
  await openForm();
  interceptRequests(async (request, send) => {
    const response = await send();
    return response.status === 201 ? failRequest() : response;
  });
  await press('Save');

  await press('Try again');

  await screen.findByText('₹5,001 saved');
  expect((await admin.get('/donations')).items).toHaveLength(1);
});
