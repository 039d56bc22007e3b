import { screen } from '@testing-library/react-native';

import {
  fill,
  openModule,
  pickDate,
  pickEnum,
  press,
  renderApp,
  server,
  setConnected,
} from '../../support/app';
import {
  createBroadcast,
  runSchedulerAt,
  signInWithTopic,
} from '../../support/broadcasts';
import { interceptRequests } from '../../support/network';

let editor;

beforeEach(async () => {
  editor = await signInWithTopic();
});

async function openBroadcasts() {
  const adapters = await renderApp(editor);
  await press('Broadcasts', 'tab');
  return adapters;
}

async function compose(message = 'Arti begins at 6.') {
  await openBroadcasts();
  await press('New broadcast');
  await screen.findByRole('button', { name: 'Topic: Daily arti' });
  await fill('Title', 'Morning darshan');
  await fill('Message', message);
}

async function sendNow() {
  await press('Send broadcast');
  await press('Send now');
}

async function sendAndGetPush() {
  await sendNow();
  await screen.findByText('Sent to “Daily arti”');
  return (await server.get('/dev/push'))[0];
}

describe('composing', () => {
  test('declining the confirmation sends nothing', async () => {
    await compose();

    await press('Send broadcast');
    await screen.findByText('Send to “Daily arti” now?');
    await press('Cancel');

    expect((await editor.get('/broadcasts')).items).toEqual([]);
  });

  test('240 characters of Hindi and emoji fill the counter and are sent', async () => {
    const message = 'श्री🙏'.repeat(48);
    await compose(message);

    expect(screen.getByText('240 / 240')).toBeOnTheScreen();
    expect((await sendAndGetPush()).body).toBe(message);
  });

  test('a message of 241 characters is refused at its field', async () => {
    await compose('🙏'.repeat(241));

    await press('Send broadcast');

    expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
  });

  test('a send that fails is not reported as sent', async () => {
    await server.put('/dev/push', { mode: 'fail' });
    await compose();

    await sendNow();

    expect(await screen.findByText('Retrying')).toBeOnTheScreen();
    expect(screen.queryByText(/^Sent/)).toBeNull();
  });

  test('a picked event becomes the link', async () => {
    const event = await editor.post('/events', {
      title: 'Sankranti bhandara',
      type: 'community',
      start: '2027-01-14T11:00:00+05:30',
      end: '2027-01-14T14:00:00+05:30',
      venue: 'Courtyard',
    });
    await compose();

    await press('Opens: Nothing');
    await press('Sankranti bhandara');
    await screen.findByRole('button', { name: 'Opens: Sankranti bhandara' });

    expect((await sendAndGetPush()).link).toBe(`/events/${event.id}`);
  });

  test('a picked article becomes the link', async () => {
    const post = await editor.post('/posts', {
      kind: 'article',
      title: 'On patience',
      body: 'Text',
    });
    await editor.post(`/posts/${post.id}/publish`, { version: post.version });
    await compose();

    await press('Opens: Nothing');
    await press('Article', 'radio');
    await press('On patience');
    await screen.findByRole('button', { name: 'Opens: On patience' });

    expect((await sendAndGetPush()).link).toBe(`/posts/${post.id}`);
  });

  test('an incomplete typed link is refused at its field', async () => {
    await compose();
    await press('Opens: Nothing');
    await press('Link', 'radio');
    await fill('Link address', 'example.org');
    await press('Use this link');

    await sendNow();

    expect(await screen.findByText(/Enter a full link/)).toBeOnTheScreen();
  });

  test('a schedule shows its next three runs', async () => {
    await compose();

    await press('Schedule', 'radio');
    await pickEnum('Repeat', 'alternate');

    expect(
      await screen.findByText(
        'Next: Mon 11 Jan, Wed 13 Jan and Fri 15 Jan, at 6:00 am',
      ),
    ).toBeOnTheScreen();
  });

  test('a schedule in the past is refused at its field', async () => {
    await compose();
    await press('Schedule', 'radio');
    await pickDate('Starts', '2027-01-10');

    await press('Schedule broadcast');

    expect(
      await screen.findByText('Choose a time in the future.'),
    ).toBeOnTheScreen();
  });
});

describe('managing', () => {
  test('a sent broadcast starts a new one with its text', async () => {
    await createBroadcast(editor, { sendAt: null });
    await openBroadcasts();
    await press('Log', 'tab');
    await press(/^Morning darshan/);

    await press('Use for a new broadcast');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      'Arti begins at 6.',
    );
  });

  test('a missed run is explained in the log', async () => {
    await createBroadcast(editor, { repeat: 'daily' });
    await runSchedulerAt('2027-01-13T14:00:00+05:30');
    await openBroadcasts();

    await press('Log', 'tab');

    expect(
      await screen.findByText('Missed · Due: 11 Jan, 6:00 am · Daily arti'),
    ).toBeOnTheScreen();
  });

  test('editing the text keeps a monthly series on the 31st', async () => {
    const sendAt = '2027-01-31T06:00:00+05:30';
    const { id } = await createBroadcast(editor, { sendAt, repeat: 'monthly' });
    await runSchedulerAt(sendAt);
    await openBroadcasts();

    await press('Edit “Morning darshan”');
    await fill('Message', 'Arti begins at 7.');
    await press('Save');
    await screen.findByText('Broadcast saved');

    const saved = await editor.get(`/broadcasts/${id}`);
    expect(new Date(saved.sendAt)).toEqual(new Date(sendAt));
  });

  test('a resumed broadcast shows its next run', async () => {
    const { id } = await createBroadcast(editor, { repeat: 'daily' });
    await editor.post(`/broadcasts/${id}/pause`);
    await openBroadcasts();

    await press('Resume');

    expect(
      await screen.findByText('Tomorrow, 6:00 am · Every day'),
    ).toBeOnTheScreen();
  });

  test('a deleted broadcast leaves the list', async () => {
    await createBroadcast(editor);
    await openBroadcasts();

    await press('Delete “Morning darshan”');
    await press('Delete broadcast');

    expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
  });

  test('a broadcast cannot be paused offline', async () => {
    await createBroadcast(editor);
    const adapters = await openBroadcasts();
    await screen.findByText('Pause');

    await setConnected(adapters, false);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
  });
});

describe('a failed broadcast', () => {
  beforeEach(async () => {
    await createBroadcast(editor);
    await server.put('/dev/push', { mode: 'fail' });
    for (const minute of [0, 1, 2, 3]) {
      await runSchedulerAt(`2027-01-11T06:0${minute}:00+05:30`);
    }
    await server.put('/dev/push', { mode: 'deliver' });
    await renderApp(editor);
  });

  test('has four attempts in the log', async () => {
    await press('Broadcasts', 'tab');
    await press('Log', 'tab');

    expect(await screen.findAllByText(/^Failed .* Try \d of 4/)).toHaveLength(
      4,
    );
  });

  test('can be sent again from the dashboard', async () => {
    await press('1 broadcast failed');
    await press('Send again');
    await press('Send now');

    expect(await screen.findByText('Sent to “Daily arti”')).toBeOnTheScreen();
  });
});

describe('with no push sender bound', () => {
  let restoreRequests;

  // The dev server always has a sender, so this answers as a server without one does.
  beforeEach(() => {
    restoreRequests = interceptRequests((request, send) =>
      request.url.endsWith('/broadcasts/delivery')
        ? Response.json({ isConnected: false, maxAttemptCount: 4 })
        : send(),
    );
  });

  afterEach(() => restoreRequests());

  test('the screen says that delivery is not connected', async () => {
    await openBroadcasts();

    expect(
      await screen.findByText('Delivery is not connected'),
    ).toBeOnTheScreen();
  });
});

describe('topics', () => {
  async function addTopic(label) {
    await openBroadcasts();
    await press('Push topics');
    await press('New topic');
    await fill('Name', label);
    await press('Save');
  }

  test('an English name gives the topic its key', async () => {
    await addTopic('Seva & volunteering');
    await screen.findByText('Topic saved');

    const { items } = await editor.get('/topics');
    expect(items.map(topic => topic.key)).toContain('seva-volunteering');
  });

  test('the first topic is created from the compose form and chosen', async () => {
    const [topic] = (await editor.get('/topics')).items;
    await editor.delete(`/topics/${topic.id}`);
    await openBroadcasts();
    await press('New broadcast');
    await fill('Title', 'Holi');
    await fill('Message', 'Colours at 9.');

    await press('Topic: Choose');
    await press('New topic');
    await fill('Name', 'Festivals');
    await press('Save');
    await screen.findByRole('button', { name: 'Topic: Festivals' });
    await sendNow();

    expect(await screen.findByText('Sent to “Festivals”')).toBeOnTheScreen();
  });

  test('a Hindi name asks for a key', async () => {
    await addTopic('सत्संग');

    expect(await screen.findByText(/Use English letters/)).toBeOnTheScreen();
  });

  test('an unused topic can be deleted', async () => {
    await renderApp(editor);
    await openModule('Settings');
    await press('Push topics');

    await press('Delete “Daily arti”');
    await press('Delete topic');

    expect(await screen.findByText('No topics yet')).toBeOnTheScreen();
  });
});
