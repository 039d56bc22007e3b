import { screen, waitFor } from '@testing-library/react-native';

import {
  openModule,
  press,
  renderApp,
  server,
  setConnected,
  setTime,
} from '../support/app';
import { failRequest, interceptRequests } from '../support/network';

let admin;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
  await admin.post('/donations', {
    donorName: 'Anita Deshpande',
    amount: 5001_00,
    method: 'upi',
  });
});

const listCacheKeys = adapters =>
  [...adapters.storage.values.keys()].filter(key => key.startsWith('cache:'));

async function syncLedger() {
  const adapters = await renderApp(admin);
  await openModule('Donations');
  await screen.findByText('Anita Deshpande');
  return adapters;
}

async function relaunchOffline(adapters, launchTime) {
  screen.unmount();
  if (launchTime) {
    await setTime(launchTime);
  }
  adapters.network.setConnected(false);
  await renderApp(null, { adapters });
}

test('a relaunch offline shows the synced ledger under the banner', async () => {
  await relaunchOffline(await syncLedger());

  await openModule('Donations');

  expect(await screen.findByText('Anita Deshpande')).toBeOnTheScreen();
  expect(screen.getByText(/Last synced: Today, 9:30 am/)).toBeOnTheScreen();
});

test('a cold start draws the cached dashboard while the server has not answered', async () => {
  const adapters = await syncLedger();
  screen.unmount();
  interceptRequests(
    request =>
      new Promise((_, reject) =>
        request.signal.addEventListener('abort', reject),
      ),
  );

  await renderApp(null, { adapters });

  expect(screen.getByText('₹5,001')).toBeOnTheScreen();
});

test('a screen that was never synced says so offline', async () => {
  await relaunchOffline(await syncLedger());

  await openModule('Settings');
  await press('Signed-in phones');

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test('storage holds no donor name and no token in the clear', async () => {
  const adapters = await syncLedger();

  const storedText = JSON.stringify([...adapters.storage.values]);

  expect(listCacheKeys(adapters)).not.toEqual([]);
  expect(storedText).not.toContain('Anita');
  expect(storedText).not.toContain(admin.token);
});

test('seven days without the server erase the cache', async () => {
  const adapters = await syncLedger();

  await relaunchOffline(adapters, '2027-01-17T09:31:00+05:30');

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
  expect(listCacheKeys(adapters)).toEqual([]);
});

test('changes made while offline appear on reconnecting', async () => {
  const adapters = await syncLedger();
  await setConnected(adapters, false);
  await admin.post('/donations', {
    donorName: 'Kiran Patel',
    amount: 100,
    method: 'upi',
  });

  await setConnected(adapters, true);

  expect(await screen.findByText('Kiran Patel')).toBeOnTheScreen();
});

test('a server that stops answering makes the app offline and keeps its data', async () => {
  await syncLedger();
  interceptRequests(failRequest);

  await admin.post('/donations', {
    donorName: 'Kiran Patel',
    amount: 100,
    method: 'upi',
  });

  expect(await screen.findByText('Offline.')).toBeOnTheScreen();
  expect(screen.getByText('Anita Deshpande')).toBeOnTheScreen();
});

test('a session revoked from another phone returns to sign-in and erases the cache', async () => {
  const adapters = await syncLedger();
  const otherPhone = await server.signIn('super_admin');

  await otherPhone.delete('/auth/sessions');

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  await waitFor(() => expect(listCacheKeys(adapters)).toEqual([]));
});

test('signing out leaves no secret, cache or file on the phone', async () => {
  const adapters = await syncLedger();
  await adapters.files.writeText('donations.csv', 'Anita');
  await openModule('Settings');

  await press('Sign out');
  await screen.findByText('Sign out of Nyas?');
  await press('Sign out');

  await waitFor(() => expect(adapters.keystore.values.size).toBe(0));
  expect(listCacheKeys(adapters)).toEqual([]);
  expect(adapters.files.contents.size).toBe(0);
});

test('another account on the same phone sees none of the previous cache', async () => {
  const adapters = await syncLedger();
  screen.unmount();
  adapters.network.setConnected(false);

  await renderApp(await server.signIn('super_admin', 'other@example.org'), {
    adapters,
  });

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test('a lost phone can be signed out from Settings', async () => {
  const lostPhone = await server.signIn('super_admin');
  await renderApp(admin);
  await openModule('Settings');
  await press('Signed-in phones');

  await press('Sign out Unnamed device');
  await press('Sign out');

  await screen.findByText('Signed out');
  await expect(lostPhone.get('/auth/me')).rejects.toThrow('401');
});

test('the language chosen in Settings applies at once and after a relaunch', async () => {
  const adapters = await renderApp(admin);
  await openModule('Settings');

  await press('Language');
  await press('हिन्दी', 'radio');

  await screen.findByRole('heading', { name: 'सेटिंग' });
  screen.unmount();
  await renderApp(null, { adapters });
  expect(await screen.findByText('जनवरी के दान')).toBeOnTheScreen();
});
