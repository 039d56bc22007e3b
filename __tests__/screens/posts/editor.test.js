import { fireEvent, screen } from '@testing-library/react-native';

import {
  fill,
  openModule,
  pickDate,
  press,
  renderApp,
  server,
  waitUntilGone,
} from '../../support/app';
import {
  createDraft,
  createPublishedPost,
  fetchBodies,
  openArticles,
  openPost,
  waitForBodies,
} from '../../support/posts';

let editor;

beforeEach(async () => {
  editor = await server.signIn('content_editor');
});

const fetchPublicPosts = async () => (await server.get('/public/posts')).items;

test('a published teaching reaches devotees with its tags and cover', async () => {
  await openArticles(editor);
  await press('Write an article');
  await fill('Title', 'On seva');
  await press('Teaching', 'radio');
  await fill('Text', 'Serve quietly.');
  await fill('Tags', 'Seva, seva, Gita');
  await press('Add: Cover picture');
  await press('Choose from your photos');
  await screen.findByRole('button', { name: /^Remove: Cover/ });

  await press('Publish');

  await screen.findByText('Devotees can read it now');
  expect(await fetchPublicPosts()).toMatchObject([
    {
      title: 'On seva',
      kind: 'teaching',
      tags: ['Seva', 'Gita'],
      coverKey: expect.any(String),
    },
  ]);
});

test('publishing asks for the title and the text', async () => {
  await openArticles(editor);
  await press('Write an article');

  await press('Publish');

  expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);
});

test('a field’s error clears when it is filled in', async () => {
  await createDraft(editor, { body: '' });
  await openPost(editor);
  await press('Publish');
  await screen.findByText('Fill this in.');

  await fill('Text', 'Now written');

  await waitUntilGone('Fill this in.');
});

test('a published post changes only on "Publish changes"', async () => {
  await createPublishedPost(editor);
  await openPost(editor);
  await fill('Text', 'Corrected');
  await press('Close');
  // A later draft syncs in the same pass that would have sent the correction.
  await press('Write an article');
  await fill('Text', 'Another draft');
  await waitForBodies(editor, ['Another draft', 'First text']);
  await press('Close');

  await press(/Unpublished changes/);
  await press('Publish changes');

  await waitForBodies(editor, ['Another draft', 'Corrected']);
});

test('discarding changes restores the published text', async () => {
  await createPublishedPost(editor);
  await openPost(editor);
  await fill('Text', 'A mistake');

  await press('More actions');
  await press('Discard changes');
  await press('Discard');

  expect(await screen.findByDisplayValue('First text')).toBeOnTheScreen();
});

test('an unpublished post leaves the devotee app', async () => {
  await createPublishedPost(editor);
  await openPost(editor);

  await press('More actions');
  await press('Unpublish');
  await screen.findByText('Unpublish this post?');
  await press('Unpublish');

  await screen.findByText('Moved back to drafts');
  expect(await fetchPublicPosts()).toEqual([]);
});

test('a published post is deleted only after confirmation', async () => {
  await createPublishedPost(editor);
  await openPost(editor);
  await press('More actions');
  await press('Delete');
  await screen.findByText('Delete this published post?');
  expect(await fetchBodies(editor)).toEqual(['First text']);

  await press('Delete');

  expect(await screen.findByText('No articles yet')).toBeOnTheScreen();
});

test('the toolbar formats the selection', async () => {
  await createDraft(editor);
  await openPost(editor);
  fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
    nativeEvent: { selection: { start: 0, end: 5 } },
  });

  await press('Bold');

  await waitForBodies(editor, ['**First** text']);
});

test('the toolbar inserts an uploaded picture', async () => {
  await createDraft(editor);
  await openPost(editor);

  await press('Add a picture to the text');
  await press('Choose from your photos');

  await waitForBodies(editor, [
    expect.stringMatching(/^First text\n\n!\[\]\(media:[0-9a-f]{32}\)/),
  ]);
});

test('the preview opens only web, mail and phone links', async () => {
  const body = '[Map](https://example.org/map) [App](intent://example)';
  await createDraft(editor, { body });
  const adapters = await openPost(editor);
  await press('Preview');

  await press('Map', 'link');
  await press('App', 'link');

  expect(adapters.device.openUrl.mock.calls).toEqual([
    ['https://example.org/map'],
  ]);
});

test('the preview loads no picture from another host', async () => {
  await createDraft(editor, { body: '![](https://example.org/pixel.png)' });
  await openPost(editor);

  await press('Preview');

  expect(await screen.findByText(/from other sites/)).toBeOnTheScreen();
});

test('the list is filtered by kind', async () => {
  await createDraft(editor);
  await createDraft(editor, { title: 'On the Gita', kind: 'discourse' });
  await openArticles(editor);
  await screen.findByText('On stillness');

  await press('Kind');
  await press('Discourse', 'radio');

  await waitUntilGone('On stillness');
  expect(await screen.findByText('On the Gita')).toBeOnTheScreen();
});

test('news with a future date is scheduled and not yet public', async () => {
  await renderApp(editor);
  await openModule('News');
  await press('Write news');
  await fill('Title', 'Holi programme');
  await press('Festival schedule', 'radio');
  await fill('Text', 'Colours at ten.');
  await pickDate('Publish date', '2027-03-01');

  await press('Schedule');

  await screen.findByText('Festival schedule · 1 Mar, 12:00 am');
  await screen.findByText('Scheduled');
  expect(await fetchPublicPosts()).toEqual([]);
});
