import { screen } from '@testing-library/react-native';

import { fill, press, renderApp, server, setTime } from '../../support/app';
import { failRequest, interceptRequests } from '../../support/network';

beforeEach(() => server.signIn('super_admin'));

async function requestCode(email = 'admin@example.org') {
  await fill('E-mail', email);
  await press('Send code');
}

async function openCodeScreen(email) {
  await renderApp();
  await requestCode(email);
  await screen.findByLabelText('Sign-in code');
}

test('a pasted sentence signs in with the code in it', async () => {
  await openCodeScreen();

  await fill(
    'Sign-in code',
    `Your Nyas sign-in code is ${await server.readLastCode()}`,
  );

  expect(await screen.findByText('Namaste, Meera')).toBeOnTheScreen();
});

test('a wrong code says how many tries are left', async () => {
  await openCodeScreen();
  const code = await server.readLastCode();

  await fill('Sign-in code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/Tries left: 4/)).toBeOnTheScreen();
});

test('an address without a staff role is not granted access', async () => {
  await openCodeScreen('devotee@example.org');

  await fill('Sign-in code', await server.readLastCode());

  expect(await screen.findByText('Access not granted')).toBeOnTheScreen();
});

test('a new code can be sent after the countdown', async () => {
  await openCodeScreen();
  await setTime('2027-01-10T09:31:00+05:30');

  await press('Send a new code');

  await screen.findByText(/^Send a new code in/);
  expect(await server.get('/dev/mail')).toHaveLength(2);
});

test('an invalid address is explained', async () => {
  await renderApp();

  await requestCode('meera');

  expect(await screen.findByText(/like name@example.org/)).toBeOnTheScreen();
});

test('with mail down the code screen still opens and says why', async () => {
  await server.put('/dev/mail', { isAvailable: false });

  await openCodeScreen();

  expect(screen.getByText(/can create a code for you/)).toBeOnTheScreen();
});

test('an unreachable server shows the offline banner and offers a retry', async () => {
  await renderApp();
  interceptRequests(failRequest);

  await requestCode();

  expect(await screen.findByText('Offline.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('without a default address the app asks for a server, then signs in there', async () => {
  await renderApp(null, { config: { defaultServerAddress: '' } });

  await fill('Server address', ` ${server.address}/ `);
  await press('Connect');

  expect(
    await screen.findByText(`Server: ${server.address}`),
  ).toBeOnTheScreen();
});

test('a release build refuses a server without HTTPS', async () => {
  await renderApp(null, {
    config: { defaultServerAddress: '', requiresHttps: true },
  });

  await fill('Server address', server.address);
  await press('Connect');

  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
});
