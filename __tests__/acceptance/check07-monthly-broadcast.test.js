import { screen } from '@testing-library/react-native';

import { fill, pickDate, pickEnum, press, renderApp } from '../support/app';
import { runSchedulerAt, signInWithTopic } from '../support/broadcasts';

test('a monthly broadcast of 31 January fires, logs a success and next runs on 28 February', async () => {
  await renderApp(await signInWithTopic());
  await press('Broadcasts', 'tab');
  await press('New broadcast');
  await fill('Title', 'Monthly satsang');
  await fill('Message', 'Satsang begins at 7.');
  await press('Schedule', 'radio');
  await pickDate('Starts', '2027-01-31');
  await pickDate('Time', '18:00');
  await pickEnum('Repeat', 'monthly');
  await press('Schedule broadcast');
  await screen.findByText('31 Jan, 6:00 pm · Every month');

  await runSchedulerAt('2027-01-31T18:00:00+05:30');

  expect(
    await screen.findByText('28 Feb, 6:00 pm · Every month'),
  ).toBeOnTheScreen();
  await press('Log', 'tab');
  expect(
    await screen.findByText('Sent · 6:00 pm · Daily arti'),
  ).toBeOnTheScreen();
});
