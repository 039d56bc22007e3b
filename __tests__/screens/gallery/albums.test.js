import { screen, waitFor } from '@testing-library/react-native';

import {
  fill,
  openModule,
  press,
  renderApp,
  server,
  setConnected,
  waitUntilGone,
} from '../../support/app';
import {
  buildPickedFile,
  uploadTestFile,
} from '../../support/fakeMediaAdapters';
import { failRequest, interceptRequests } from '../../support/network';

let editor;
let albumPath;
let restoreRequests;

beforeEach(async () => {
  editor = await server.signIn('content_editor');
  const album = await editor.post('/albums', {
    title: 'Diwali',
    date: '2026-11-08',
  });
  albumPath = `/albums/${album.id}`;
  restoreRequests = () => {};
});

afterEach(() => restoreRequests());

async function addPhotos(count) {
  const ids = [];
  for (let index = 0; index < count; index += 1) {
    const fileKey = await uploadTestFile(editor);
    ids.push((await editor.post(`${albumPath}/photos`, { fileKey })).id);
  }
  return ids;
}

async function listPhotoIds() {
  return (await editor.get(`${albumPath}/photos`)).items.map(({ id }) => id);
}

async function openAlbum() {
  const adapters = await renderApp(editor);
  await openModule('Gallery');
  await press(/^Diwali/);
  return adapters;
}

function interceptPosts(pathSuffix, intercept) {
  restoreRequests = interceptRequests((request, send) =>
    request.method === 'POST' && request.url.endsWith(pathSuffix)
      ? intercept(send, request)
      : send(),
  );
}

/** Delays uploads until the returned function is called. */
function holdUploads() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  interceptPosts('/media', send => released.then(send));
  return release;
}

describe('albums', () => {
  test('a new album opens, ready for photos', async () => {
    await renderApp(editor);
    await openModule('Gallery');

    await press('New album');
    await fill('Title', 'Holi');
    await press('Create album');

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Holi' })).toBeOnTheScreen();
  });

  test('a renamed album shows its new title', async () => {
    await openAlbum();

    await press('More actions');
    await press('Edit album');
    await fill('Title', 'Deepavali');
    await press('Save');

    expect(
      await screen.findByRole('heading', { name: 'Deepavali' }),
    ).toBeOnTheScreen();
  });

  test('a deleted album leaves the grid', async () => {
    await openAlbum();

    await press('More actions');
    await press('Delete album');
    await screen.findByText('Delete “Diwali”?');
    await press('Delete album');

    expect(await screen.findByText('No albums yet')).toBeOnTheScreen();
  });

  test('an album that someone else deletes says so', async () => {
    await openAlbum();
    await screen.findByText('No photos yet');

    await editor.delete(albumPath);

    expect(await screen.findByText('No longer here')).toBeOnTheScreen();
  });

  test('a failed move returns to the saved order', async () => {
    await editor.post('/albums', { title: 'Holi', date: '2026-03-04' });
    interceptPosts('/move', failRequest);
    await renderApp(editor);
    await openModule('Gallery');

    await press('Actions for Diwali');
    await press('Move');
    await press('Move to the start');
    await screen.findByText(/Can’t reach the server/);
    await press('Actions for Diwali');
    await press('Move');

    expect(await screen.findByText('Position 2 of 2')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('the grid requests thumbnails, with the token', async () => {
    await addPhotos(1);
    await openAlbum();
    await screen.findByRole('button', { name: 'Photo 1 of 1, Cover' });

    const { props } = screen
      .getAllByTestId('remote-image', { includeHiddenElements: true })
      .at(-1);

    expect(props.uri).toMatch(/size=thumbnail$/);
    expect(props.headers).toEqual({ Authorization: `Bearer ${editor.token}` });
  });

  test('a chosen cover is marked in the grid', async () => {
    await addPhotos(2);
    await openAlbum();

    await press('Photo 2 of 2');
    await press('Make cover');
    await press('Close');

    expect(
      await screen.findByRole('button', { name: 'Photo 2 of 2, Cover' }),
    ).toBeOnTheScreen();
  });

  test('Move reorders a photo without dragging', async () => {
    const [first, second, third] = await addPhotos(3);
    await openAlbum();

    await press(/^Photo 1 of 3/);
    await press('Move');
    await press('Move to the end');

    await waitFor(async () =>
      expect(await listPhotoIds()).toEqual([second, third, first]),
    );
  });

  test('deleting a photo shows its neighbour', async () => {
    await addPhotos(2);
    await openAlbum();

    await press('Photo 2 of 2');
    await press('Delete');
    await press('Delete photo');

    expect(
      await screen.findByRole('heading', { name: 'Photo 1 of 1' }),
    ).toBeOnTheScreen();
  });
});

describe('uploads', () => {
  test('several picked photos are added', async () => {
    const { filePicker } = await openAlbum();
    filePicker.setFiles(
      buildPickedFile(),
      buildPickedFile(),
      buildPickedFile(),
    );

    await press('Add photos');

    expect(
      await screen.findByRole('button', { name: 'Photo 3 of 3' }),
    ).toBeOnTheScreen();
  });

  test('an upload continues after the album is closed', async () => {
    const releaseUploads = holdUploads();
    await openAlbum();

    await press('Camera');
    await press('Back');
    await waitUntilGone('Add photos');
    releaseUploads();

    expect(await screen.findByText('1 photo · 8 Nov 2026')).toBeOnTheScreen();
  });

  test('Cancel aborts the running upload and starts no other', async () => {
    const requests = [];
    interceptPosts('/media', (_send, request) => {
      requests.push(request);
      return new Promise((_resolve, reject) =>
        request.signal.addEventListener('abort', () =>
          reject(request.signal.reason),
        ),
      );
    });
    const { filePicker } = await openAlbum();
    filePicker.setFiles(buildPickedFile(), buildPickedFile());
    await press('Add photos');
    await waitFor(() => expect(requests).toHaveLength(1));

    await press('Cancel upload');

    await screen.findByText('No photos yet');
    expect(requests.map(request => request.signal.aborted)).toEqual([true]);
  });

  test('a failed upload succeeds on Retry', async () => {
    interceptPosts('/media', failRequest);
    await openAlbum();
    await press('Add photos');
    await screen.findByText('1 file wasn’t uploaded');
    restoreRequests();

    await press('Retry');

    expect(
      await screen.findByRole('button', { name: /^Photo 1 of 1/ }),
    ).toBeOnTheScreen();
  });

  test('a retry after a lost answer leaves one photo', async () => {
    interceptPosts('/photos', send => send().then(failRequest));
    await openAlbum();
    await press('Add photos');
    await screen.findByText('1 file wasn’t uploaded');
    restoreRequests();

    await press('Try again');
    await waitUntilGone('Uploading');

    expect(await listPhotoIds()).toHaveLength(1);
  });

  test('uploads that were waiting when the connection dropped are not replayed', async () => {
    const releaseUploads = holdUploads();
    const adapters = await openAlbum();
    adapters.filePicker.setFiles(buildPickedFile(), buildPickedFile());
    await press('Add photos');
    await setConnected(adapters, false);
    releaseUploads();
    await screen.findByText(/n’t uploaded/);

    await setConnected(adapters, true);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled(),
    );
    expect(await listPhotoIds()).toHaveLength(1);
  });

  test.each([
    [
      { size: 15 * 1024 * 1024 + 1 },
      'That is too large. A file can be up to 15 MB.',
    ],
    [{ mime: 'image/gif' }, 'Only JPEG, PNG and PDF files can be uploaded.'],
  ])(
    'the phone refuses a valid image that is described as %j',
    async (fields, reason) => {
      const { filePicker } = await openAlbum();
      filePicker.setFiles({ ...buildPickedFile(), ...fields });

      await press('Add photos');

      expect(await screen.findByText(reason)).toBeOnTheScreen();
    },
  );

  test('a file that the server refuses does not stop the next one', async () => {
    const { filePicker } = await openAlbum();
    filePicker.setFiles(
      buildPickedFile({ content: 'ftypheic' }),
      buildPickedFile(),
    );

    await press('Add photos');

    expect(
      await screen.findByText(/^Only JPEG, PNG and PDF/),
    ).toBeOnTheScreen();
    expect(await listPhotoIds()).toHaveLength(1);
  });

  test('a denied permission links to the system settings', async () => {
    const { filePicker, device } = await openAlbum();
    filePicker.result = { status: 'denied' };

    await press('Camera');
    await press('Open settings');

    expect(device.openSettings).toHaveBeenCalled();
  });

  test('no upload can start offline', async () => {
    const adapters = await openAlbum();
    await screen.findByText('No photos yet');

    await setConnected(adapters, false);

    expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  });
});
