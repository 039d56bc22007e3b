import { screen } from '@testing-library/react-native';

import {
  fill,
  openModule,
  press,
  renderApp,
  server,
  setConnected,
} from '../../support/app';

let admin;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
});

async function openCampaigns() {
  const adapters = await renderApp(admin);
  await openModule('Donations');
  await press('Campaigns', 'tab');
  return adapters;
}

test('a new campaign appears in the list with its target', async () => {
  await openCampaigns();

  await press('New campaign');
  await fill('Title', 'Annadanam');
  await fill('Target (₹)', '10,00,000');
  await press('Save');

  expect(await screen.findByText('of ₹10,00,000')).toBeOnTheScreen();
});

test('a target of zero is refused at its field', async () => {
  await openCampaigns();
  await press('New campaign');
  await fill('Title', 'Annadanam');
  await fill(/^Target/, '0');

  await press('Save');

  expect(
    await screen.findByText('Enter an amount above zero.'),
  ).toBeOnTheScreen();
});

test('a refused form shows the reason and keeps what was typed', async () => {
  await admin.post('/campaigns', { title: 'Annadanam' });
  await openCampaigns();

  await press('New campaign');
  await fill('Title', 'annadanam');
  await press('Save');

  expect(
    await screen.findByText(/already a campaign called/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('annadanam');
});

test('closing a changed form asks before discarding it', async () => {
  await openCampaigns();
  await press('New campaign');
  await fill('Title', 'Roof');

  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a donation from another phone raises the progress without a refresh', async () => {
  const campaign = await admin.post('/campaigns', {
    title: 'Roof',
    target: 1000_00,
  });
  await openCampaigns();
  await screen.findByText('0%');

  await admin.post('/donations', {
    donorName: 'Anita',
    amount: 500_00,
    method: 'upi',
    campaignId: campaign.id,
  });

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test('a campaign cannot be started offline', async () => {
  await admin.post('/campaigns', { title: 'Roof' });
  const adapters = await openCampaigns();
  await screen.findByText('Roof');

  await setConnected(adapters, false);

  expect(screen.getByRole('button', { name: 'New campaign' })).toBeDisabled();
});
