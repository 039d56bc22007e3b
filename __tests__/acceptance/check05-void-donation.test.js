import { screen, within } from '@testing-library/react-native';

import { fill, press, server } from '../support/app';
import {
  createDonation,
  createDonationWithReceipt,
  openDonation,
} from '../support/donations';

let admin;
let donation;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
  const { id: campaignId } = await admin.post('/campaigns', {
    title: 'Annadanam',
  });
  await createDonation(admin, {
    donorName: 'Ravi Rao',
    amount: 501_00,
    campaignId,
  });
  donation = await createDonationWithReceipt(admin, { campaignId });
});

test('the amount of a donation with a receipt cannot be edited', async () => {
  await openDonation(admin);

  expect(
    await screen.findByText(/with a receipt can’t be edited/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  await expect(
    admin.patch(`/donations/${donation.id}`, { amount: 1_00 }),
  ).rejects.toThrow('donation_has_receipt');
});

test('voiding it removes it from the campaign total', async () => {
  await openDonation(admin);

  await press('Void this donation');
  await fill('Reason for voiding', 'Entered twice');
  await press('Void donation');
  await screen.findByText(/^Voided on/);
  await press('Back');
  await press('Campaigns', 'tab');

  const card = await screen.findByRole('button', { name: 'Annadanam' });
  expect(await within(card).findByText('₹501')).toBeOnTheScreen();
});
