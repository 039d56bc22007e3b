import { screen, within } from '@testing-library/react-native';

import { server } from '../support/app';
import { createEvent, openEvent, submitRsvp } from '../support/events';

test('a third RSVP for two seats appears as waitlisted without a refresh', async () => {
  const editor = await server.signIn('content_editor');
  const event = await createEvent(editor, { capacity: 2 });
  await submitRsvp(event, 'Arjun Bhatt');
  await submitRsvp(event, 'Divya Shah');
  await openEvent(editor);
  await screen.findByText('Divya Shah');
  await screen.findByLabelText('Waitlisted: 0');

  await submitRsvp(event, 'Pooja Menon');

  const row = await screen.findByRole('button', { name: /^Pooja Menon/ });
  expect(within(row).getByText('Waitlisted')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Waitlisted: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Going: 2')).toBeOnTheScreen();
});
