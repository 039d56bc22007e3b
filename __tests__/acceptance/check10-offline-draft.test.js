import { fireEvent, screen } from '@testing-library/react-native';

import {
  fill,
  openModule,
  press,
  renderApp,
  server,
  setConnected,
} from '../support/app';
import { interceptRequests } from '../support/network';
import {
  createDraft,
  createPublishedPost,
  fetchBodies,
  openPost,
} from '../support/posts';

let admin;
let changeRequests;
let restoreRequests;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
  changeRequests = [];
  restoreRequests = interceptRequests((request, send) => {
    if (request.method !== 'GET') {
      changeRequests.push(`${request.method} ${new URL(request.url).pathname}`);
    }
    return send();
  });
});

afterEach(() => restoreRequests());

const getButton = name => screen.getAllByRole('button', { name }).at(-1);

test('a draft edited offline syncs when the connection returns', async () => {
  await createDraft(admin);
  const adapters = await openPost(admin);
  await setConnected(adapters, false);

  await fill('Text', 'Written offline');
  await screen.findByText('Saved on this phone');
  expect(await fetchBodies(admin)).toEqual(['First text']);
  await setConnected(adapters, true);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(await fetchBodies(admin)).toEqual(['Written offline']);
});

test('the draft is the only change that is sent after reconnecting', async () => {
  const draft = await createDraft(admin);
  const adapters = await openPost(admin);
  await setConnected(adapters, false);
  await fill('Text', 'Written offline');
  fireEvent.press(getButton('Publish'));

  await setConnected(adapters, true);
  await screen.findByText('Synced');

  expect(changeRequests).toEqual([`PATCH /posts/${draft.id}`]);
});

test.each(['Publish', 'Add a picture to the text', 'Add: Cover picture'])(
  '"%s" is disabled offline',
  async name => {
    await createDraft(admin);
    const adapters = await openPost(admin);

    await setConnected(adapters, false);

    expect(getButton(name)).toBeDisabled();
  },
);

test('a synced draft cannot be deleted offline', async () => {
  await createDraft(admin);
  const adapters = await openPost(admin);
  await setConnected(adapters, false);

  await press('More actions');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('a published post is read-only offline', async () => {
  await createPublishedPost(admin);
  const adapters = await openPost(admin);

  await setConnected(adapters, false);

  expect(screen.queryByLabelText('Text')).toBeNull();
  expect(screen.getByText('First text')).toBeOnTheScreen();
});

test('a comment cannot be moderated offline', async () => {
  const post = await createPublishedPost(admin);
  await admin.post('/comments', {
    postId: post.id,
    authorName: 'Uma Reddy',
    text: 'Thank you.',
  });
  const adapters = await renderApp(admin);
  await openModule('Comments');
  await screen.findByText('Thank you.');

  await setConnected(adapters, false);

  for (const name of ['Approve', 'Hide', 'Reply', 'Add a comment']) {
    expect(getButton(name)).toBeDisabled();
  }
});
