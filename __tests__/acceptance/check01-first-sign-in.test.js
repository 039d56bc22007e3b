import { screen } from '@testing-library/react-native';

import { fill, press, renderApp, server } from '../support/app';

test('the first e-mail to sign in becomes a Super Admin and sees a dashboard of zeros', async () => {
  await renderApp();

  await fill('E-mail', 'meera@example.org');
  await press('Send code');
  await screen.findByText('Check your e-mail');
  await fill('Sign-in code', await server.readLastCode());
  await fill('Your name', 'Meera Joshi');
  await press('Continue');

  expect(await screen.findByText('₹0')).toBeOnTheScreen();
  for (const queue of [
    'Unread inquiries',
    'Pending volunteers',
    'Pending comments',
  ]) {
    expect(
      screen.getByRole('button', { name: `${queue}: 0` }),
    ).toBeOnTheScreen();
  }
  await press('More', 'tab');
  expect(await screen.findByText('Super Admin')).toBeOnTheScreen();
});
