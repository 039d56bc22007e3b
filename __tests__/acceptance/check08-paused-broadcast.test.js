import { screen } from '@testing-library/react-native';

import { press, renderApp, server } from '../support/app';
import {
  createBroadcast,
  runSchedulerAt,
  signInWithTopic,
  TOMORROW_AT_SIX,
} from '../support/broadcasts';

test('an alternate-days broadcast that is paused before it runs sends and logs nothing', async () => {
  const editor = await signInWithTopic();
  await createBroadcast(editor, { repeat: 'alternate' });
  await renderApp(editor);
  await press('Broadcasts', 'tab');

  await press('Pause');
  await screen.findByText('Paused');
  await runSchedulerAt(TOMORROW_AT_SIX);
  await runSchedulerAt('2027-01-13T06:00:00+05:30');

  await press('Log', 'tab');
  expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
  expect(await server.get('/dev/push')).toEqual([]);
});
