import { server, setTime } from './app';

export const TOMORROW_AT_SIX = '2027-01-11T06:00:00+05:30';

/** Signs a Content Editor in, and creates the topic "Daily arti". */
export async function signInWithTopic() {
  const editor = await server.signIn('content_editor');
  await editor.post('/topics', { key: 'arti', label: 'Daily arti' });
  return editor;
}

export function createBroadcast(client, fields) {
  return client.post('/broadcasts', {
    title: 'Morning darshan',
    body: 'Arti begins at 6.',
    topic: 'arti',
    sendAt: TOMORROW_AT_SIX,
    ...fields,
  });
}

export async function runSchedulerAt(instant) {
  await setTime(instant);
  await server.post('/dev/scheduler');
}
