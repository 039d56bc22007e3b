import { screen } from '@testing-library/react-native';

import { press, renderApp, server } from '../support/app';
import { submitInquiry } from '../support/people';

test('opening one of two unread messages leaves a badge of 1', async () => {
  await submitInquiry('Ravi');
  await submitInquiry('Geeta');
  await renderApp(await server.signIn('moderator'));
  await press('Inbox, 2 waiting', 'tab');

  await press(/^Unread, Ravi/);
  await press('Back');

  expect(
    await screen.findByRole('tab', { name: 'Inbox, 1 waiting' }),
  ).toBeOnTheScreen();
  await press('More', 'tab');
  expect(
    await screen.findByRole('menuitem', { name: 'Inbox, 1 waiting' }),
  ).toBeOnTheScreen();
});
