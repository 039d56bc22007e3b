import { screen } from '@testing-library/react-native';

import {
  fill,
  openModule,
  press,
  renderApp,
  server,
  waitUntilGone,
} from '../../support/app';
import { createPublishedPost } from '../../support/posts';

let moderator;
let post;

beforeEach(async () => {
  moderator = await server.signIn('moderator');
  post = await createPublishedPost(await server.signIn('content_editor'));
});

const submitComment = text =>
  server.post('/public/comments', {
    postId: post.id,
    authorName: 'Uma Reddy',
    text,
  });

const fetchPublicComments = async () =>
  (await server.get(`/public/posts/${post.id}/comments`)).items;

async function openComments() {
  await renderApp(moderator);
  await openModule('Comments');
}

test('a new comment appears without a refresh, with its post’s title', async () => {
  await openComments();
  await screen.findByText('Nothing to review');

  await submitComment('Thank you.');

  expect(await screen.findByText('On stillness')).toBeOnTheScreen();
});

test('an approved comment becomes public', async () => {
  await submitComment('Thank you.');
  await openComments();

  await press('Approve');

  await screen.findByText('Nothing to review');
  expect(await fetchPublicComments()).toMatchObject([{ text: 'Thank you.' }]);
});

test('Undo returns a hidden comment to the queue', async () => {
  await submitComment('Thank you.');
  await openComments();
  await press('Hide');
  await screen.findByText('Nothing to review');

  await press('Undo');

  expect(await screen.findByText('Thank you.')).toBeOnTheScreen();
});

test('only the selected comments are hidden', async () => {
  for (const text of ['Spam one', 'Thank you.', 'Spam two']) {
    await submitComment(text);
  }
  await openComments();
  await press('Select several');
  await press(/Spam one/, 'checkbox');
  await press(/Spam two/, 'checkbox');

  await press('Hide');

  await screen.findByText('2 comments hidden');
  await waitUntilGone('Spam one');
  expect(screen.getByText('Thank you.')).toBeOnTheScreen();
});

test('a reply shows in the thread as official', async () => {
  await submitComment('May children come?');
  await openComments();
  await press('All comments on On stillness');
  await screen.findByText('Article · 1 comment');

  await press('Reply');
  await fill('Your reply', 'Yes, from the age of eight.');
  await press('Approve and reply');

  expect(await screen.findByText('Official')).toBeOnTheScreen();
});

test('a reply to a comment hidden meanwhile is refused and kept', async () => {
  const comment = await submitComment('May children come?');
  await openComments();
  await press('Reply');
  await fill('Your reply', 'Yes.');
  await moderator.post(`/comments/${comment.id}/hide`);

  await press('Approve and reply');

  expect(await screen.findByText(/is hidden/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Yes.');
});

test('a comment entered by hand joins the queue', async () => {
  await openComments();
  await press('Add a comment');
  await press(/On stillness/);
  await fill('Devotee’s name', 'Ravi Saxena');
  await fill('Comment', 'Said at the desk.');

  await press('Save');

  expect(await screen.findByText('Ravi Saxena')).toBeOnTheScreen();
});
