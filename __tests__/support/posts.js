import { screen, waitFor } from '@testing-library/react-native';

import { openModule, press, renderApp } from './app';

export function createDraft(client, fields) {
  return client.post('/posts', {
    title: 'On stillness',
    body: 'First text',
    ...fields,
  });
}

export async function createPublishedPost(client, fields) {
  const { id } = await createDraft(client, fields);
  return client.post(`/posts/${id}/publish`);
}

export async function openArticles(client, options) {
  const adapters = await renderApp(client, options);
  await openModule('Articles');
  return adapters;
}

/** Launches the app and opens the editor of the post that `createDraft` makes by default. */
export async function openPost(client, options) {
  const adapters = await openArticles(client, options);
  await press(/On stillness/);
  await screen.findByLabelText('Text');
  return adapters;
}

export async function fetchBodies(client) {
  const { items } = await client.get('/posts');
  const posts = await Promise.all(
    items.map(({ id }) => client.get(`/posts/${id}`)),
  );
  return posts.map(post => post.body).sort();
}

/** Waits until the server's posts have exactly `expectedBodies`, in alphabetical order. */
export function waitForBodies(client, expectedBodies) {
  return waitFor(
    async () => expect(await fetchBodies(client)).toEqual(expectedBodies),
    { interval: 200 },
  );
}
