import { fireEvent, screen } from '@testing-library/react-native';

import { fill, openModule, press, renderApp, server } from '../../support/app';

const LINK_LABEL = 'YouTube link or video ID';

let editor;

beforeEach(async () => {
  editor = await server.signIn('content_editor');
  await editor.post('/videos', {
    link: 'abcdefghijk',
    title: 'Evening arti',
    category: 'bhajan',
  });
});

async function openVideos() {
  const adapters = await renderApp(editor);
  await openModule('Gallery');
  await press('Videos', 'tab');
  return adapters;
}

async function enterLink(link) {
  await openVideos();
  await press('Add video');
  await fill(LINK_LABEL, link);
}

test('a pasted link can be played before it is saved', async () => {
  await enterLink('youtu.be/-bcDEF_1234?si=x');

  await press('Play');

  expect(screen.getByText('Playing -bcDEF_1234')).toBeOnTheScreen();
});

test('a saved video appears in the list', async () => {
  await enterLink('-bcDEF_1234');

  await fill('Title', 'Sunday satsang');
  await press('Save');

  expect(
    await screen.findByRole('button', { name: /^Sunday satsang/ }),
  ).toBeOnTheScreen();
});

test('a playlist link is refused with the reason', async () => {
  await enterLink('https://www.youtube.com/playlist?list=PL123');

  expect(await screen.findByText(/^This is a playlist/)).toBeOnTheScreen();
});

test('a link that is already listed is pointed out', async () => {
  await enterLink('youtu.be/abcdefghijk');

  expect(
    await screen.findByText(/already in the list as “Evening arti”/),
  ).toBeOnTheScreen();
});

test('a video that fails to play can be opened in YouTube', async () => {
  const { device } = await openVideos();
  await press(/^Evening arti/);

  fireEvent(await screen.findByText('Playing abcdefghijk'), 'error');
  await screen.findByText('This video can’t be played here.');
  await press('Open in YouTube');

  expect(device.openUrl).toHaveBeenCalledWith('https://youtu.be/abcdefghijk');
});

test('a removed video leaves the list', async () => {
  await openVideos();

  await press('Actions for Evening arti');
  await press('Remove video');
  await screen.findByText('Remove “Evening arti”?');
  await press('Remove video');

  expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
});
