import { screen, waitFor } from '@testing-library/react-native';

import { openAccountStores } from '../../../src/session/storedSession';
import { fill, press, server, setConnected } from '../../support/app';
import { failRequest, interceptRequests } from '../../support/network';
import {
  createDraft,
  createPublishedPost,
  fetchBodies,
  openArticles,
  openPost,
  waitForBodies,
} from '../../support/posts';

let editor;
let admin;
let restoreRequests;

beforeEach(async () => {
  editor = await server.signIn('content_editor');
  admin = await server.signIn('super_admin');
  restoreRequests = () => {};
});

afterEach(() => restoreRequests());

const changePost = ({ id, version }, body) =>
  admin.patch(`/posts/${id}`, { version, body });

async function readStore(adapters, name) {
  const session = { serverAddress: server.address, account: editor.user };
  return (await openAccountStores(adapters, session))[name].getAll();
}

/** Lets the first request with `method` reach the server, and loses its response. */
function loseFirstResponse(method) {
  return new Promise(resolve => {
    restoreRequests = interceptRequests(async (request, send) => {
      if (request.method !== method) {
        return send();
      }
      restoreRequests();
      await send();
      resolve();
      return failRequest();
    });
  });
}

async function editOffline(body) {
  const adapters = await openPost(editor);
  await setConnected(adapters, false);
  await fill('Text', body);
  return adapters;
}

async function openConflict() {
  const post = await createDraft(editor);
  const adapters = await editOffline('My text');
  await changePost(post, 'Their text');
  await setConnected(adapters, true);
  await press('Compare versions');
  await screen.findByText(/Written on this phone/);
}

test('a new article is saved without any tap', async () => {
  await openArticles(editor);
  await press('Write an article');

  await fill('Text', 'Typed once');

  await screen.findByText('Synced');
  expect(await fetchBodies(editor)).toEqual(['Typed once']);
});

test('a draft written offline survives the app being killed', async () => {
  const adapters = await openArticles(editor);
  await setConnected(adapters, false);
  await press('Write an article');
  await fill('Title', 'On stillness');
  await fill('Text', 'Not lost');

  screen.unmount();
  await openPost(editor, { adapters });

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Not lost');
});

test('a stored draft syncs at launch without being opened', async () => {
  await createDraft(editor);
  const adapters = await editOffline('Written offline');
  screen.unmount();
  adapters.network.setConnected(true);

  await openArticles(editor, { adapters });

  await waitForBodies(editor, ['Written offline']);
});

test('an unsynced draft survives a revoked session', async () => {
  await createDraft(editor);
  const adapters = await editOffline('Written offline');
  await editor.post('/auth/sign-out');
  await setConnected(adapters, true);
  await screen.findByLabelText(/^E-mail/);
  screen.unmount();

  await openArticles(await server.signIn('content_editor'), { adapters });

  await waitForBodies(admin, ['Written offline']);
});

test('a synced draft leaves the storage of unsynced ones', async () => {
  await createDraft(editor);
  const adapters = await editOffline('Written offline');
  expect(await readStore(adapters, 'drafts')).toHaveLength(1);

  await setConnected(adapters, true);

  await waitFor(async () =>
    expect(await readStore(adapters, 'drafts')).toEqual([]),
  );
});

test('a listed draft opens offline', async () => {
  await createDraft(editor);
  const adapters = await openArticles(editor);
  await waitFor(async () =>
    expect(JSON.stringify(await readStore(adapters, 'cache'))).toContain(
      '"body":"First text"',
    ),
  );
  await setConnected(adapters, false);

  await press(/On stillness/);

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('First text');
});

test('syncing does not trim the title that is being typed', async () => {
  await createDraft(editor);
  await openPost(editor);

  await fill('Title', 'On stillness and ');
  await screen.findByText('Synced');

  expect(screen.getByLabelText('Title').props.value).toBe('On stillness and ');
});

test('an unchanged draft follows another editor’s save', async () => {
  const post = await createDraft(editor);
  await openPost(editor);

  await changePost(post, 'Their text');

  expect(await screen.findByDisplayValue('Their text')).toBeOnTheScreen();
});

test.each([
  ['save', 'PATCH', () => createDraft(editor).then(() => openPost(editor))],
  [
    'create',
    'POST',
    () => openArticles(editor).then(() => press('Write an article')),
  ],
])(
  'a lost response to a %s causes no conflict with later typing',
  async (_name, method, openEditor) => {
    await openEditor();
    const lostResponse = loseFirstResponse(method);
    await fill('Text', 'Second text');
    await lostResponse;

    await fill('Text', 'Third text');

    await waitForBodies(editor, ['Third text']);
  },
);

test('a conflict shows both texts', async () => {
  await openConflict();
  expect(screen.getByText('My text')).toBeOnTheScreen();

  await press('Their version', 'tab');

  expect(await screen.findByText('Their text')).toBeOnTheScreen();
});

test('keeping both versions leaves two drafts', async () => {
  await openConflict();

  await press('Keep both');

  await waitForBodies(editor, ['My text', 'Their text']);
});

test('keeping the phone’s version replaces the server’s', async () => {
  await openConflict();

  await press('Keep yours');
  await screen.findByText('Keep only your version?');
  await press('Keep yours');

  await waitForBodies(editor, ['My text']);
});

test('keeping the server’s version loads it into the editor', async () => {
  await openConflict();
  await press('Their version', 'tab');

  await press('Keep theirs');
  await screen.findByText('Keep only their version?');
  await press('Keep theirs');

  expect(await screen.findByDisplayValue('Their text')).toBeOnTheScreen();
});

test('an offline edit does not change a post that was published meanwhile', async () => {
  const post = await createDraft(editor);
  const adapters = await editOffline('Unfinished');
  await admin.post(`/posts/${post.id}/publish`);

  await setConnected(adapters, true);

  await screen.findByText('Two versions');
  expect(await fetchBodies(editor)).toEqual(['First text']);
});

test('a draft that was deleted meanwhile is saved as a new one', async () => {
  const post = await createDraft(editor);
  const adapters = await editOffline('Still mine');
  await admin.delete(`/posts/${post.id}`);

  await setConnected(adapters, true);

  await waitForBodies(editor, ['Still mine']);
  expect(await screen.findByText(/now a new draft/)).toBeOnTheScreen();
});

test('publishing changes to a deleted post leaves a private draft', async () => {
  const post = await createPublishedPost(editor);
  await openPost(editor);
  await fill('Text', 'Corrected');
  await admin.delete(`/posts/${post.id}`);

  await press('Publish changes');

  await screen.findByText('Someone may have deleted it.');
  expect((await editor.get('/posts')).items).toMatchObject([
    { status: 'draft', excerpt: 'Corrected' },
  ]);
});

test('a refused draft keeps its text and shows the reason', async () => {
  const body = `![](media:${'0'.repeat(32)})`;
  await createDraft(editor);
  await openPost(editor);

  await fill('Text', body);

  expect(await screen.findByText(/no longer on the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue(body);
});

test('a failure of the phone’s storage is shown', async () => {
  await createDraft(editor);
  const adapters = await editOffline('Second text');
  adapters.storage.setItem = () => Promise.reject(new Error('Disk full'));

  await fill('Text', 'Third text');

  expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
});
