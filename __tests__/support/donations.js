import { openModule, press, renderApp } from './app';

export const TRUST_DETAILS = {
  trustName: 'Shri Ram Seva Trust',
  regNumber: 'E-1234',
};

export function createDonation(client, fields) {
  return client.post('/donations', {
    donorName: 'Anita Deshpande',
    amount: 5001_00,
    method: 'upi',
    ...fields,
  });
}

export async function createDonationWithReceipt(client, fields) {
  await client.patch('/settings/receipt', TRUST_DETAILS);
  const { id } = await createDonation(client, fields);
  return client.post(`/donations/${id}/receipt`);
}

export async function getNextSeq(client) {
  return (await client.get('/settings/receipt')).nextSeq;
}

export async function openLedger(client) {
  const adapters = await renderApp(client);
  await openModule('Donations');
  return adapters;
}

export async function openDonation(client, name = /Anita Deshpande/) {
  const adapters = await openLedger(client);
  await press(name);
  return adapters;
}
