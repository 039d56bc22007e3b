// Renders the phone's component tree against this worker's server, and acts as a user does.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import App from '../../App';
import { createClient } from '../../dev/testServer';
import { saveSession } from '../../src/session/storedSession';
import { createFakeAdapters } from './fakeAdapters';

const START_TIME = '2027-01-10T09:30:00+05:30';
const serverAddress =
  process.env.TEST_SERVER_ADDRESSES.split(' ')[process.env.JEST_WORKER_ID - 1];

/** An anonymous client. `await server.signIn(role)` returns a signed-in one. */
export const server = createClient(serverAddress);

let currentTime;

/** Stops the clocks of the server and the phone at `instant`. */
export async function setTime(instant) {
  currentTime = new Date(instant);
  await server.put('/dev/clock', { now: instant });
}

beforeEach(async () => {
  await server.post('/dev/reset');
  await setTime(START_TIME);
});

/** Launches the app, signed in as `client` if given. Pass earlier `adapters` for a relaunch. */
export async function renderApp(
  client,
  { adapters = createFakeAdapters(), config } = {},
) {
  adapters.device.getNow = () => currentTime;
  if (client) {
    await saveSession(adapters, {
      serverAddress,
      token: client.token,
      account: client.user,
    });
  }
  render(
    <App
      adapters={adapters}
      config={{
        defaultServerAddress: serverAddress,
        requiresHttps: false,
        ...config,
      }}
    />,
  );
  await screen.findAllByRole('heading');
  return adapters;
}

/** Presses a control once it is enabled. Of several with one name, the last is on top. */
export async function press(name, role = 'button') {
  const control = await waitFor(() => {
    const lastControl = screen.getAllByRole(role, { name }).at(-1);
    expect(lastControl).toBeEnabled();
    return lastControl;
  });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function fill(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

/** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
export async function pickDate(label, value) {
  await press(new RegExp(`^${label}:`));
  await fill('Date picker', value);
}

/** Sets an `EnumField` to `value`. */
export async function pickEnum(label, value) {
  await press(new RegExp(`^${label}:`));
  fireEvent(
    (await screen.findAllByLabelText(label)).at(-1),
    'valueChange',
    value,
  );
  await press('Done');
}

export async function openModule(name) {
  await press('More', 'tab');
  await press(new RegExp(`^${name}`), 'menuitem');
}

export function setConnected(adapters, isConnected) {
  return act(async () => adapters.network.setConnected(isConnected));
}

export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

/** Resolves to the first file that reaches the share sheet. */
export async function waitForSharedFile(adapters) {
  await waitFor(() => expect(adapters.files.shared).not.toEqual([]));
  return adapters.files.shared[0];
}
