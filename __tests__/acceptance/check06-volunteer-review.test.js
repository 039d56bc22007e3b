import { screen } from '@testing-library/react-native';

import { openModule, press, renderApp, server } from '../support/app';
import { submitVolunteer } from '../support/people';

test('an approval succeeds, and a rejection asks for a reason', async () => {
  for (const name of ['Nisha', 'Manoj', 'Sunil']) {
    await submitVolunteer(name);
  }
  const moderator = await server.signIn('moderator');
  await renderApp(moderator);
  await openModule('Volunteers');

  await press('Approve Sunil');
  await screen.findByText('Sunil approved');
  await press('Reject Manoj');
  await press('Reject application');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(await moderator.get('/volunteers/counts')).toEqual({
    pending: 2,
    approved: 1,
    rejected: 0,
  });
});
