import { screen } from '@testing-library/react-native';

import { openModule, pickEnum, press, renderApp, server } from '../support/app';

test('the only Super Admin cannot demote themselves', async () => {
  const admin = await server.signIn('super_admin');
  await renderApp(admin);
  await openModule('Users');
  await press(/admin@example\.org/);
  await press('Edit');

  await pickEnum('Role', 'moderator');
  await press('Save');

  expect(
    await screen.findByText(/needs at least one active Super Admin/),
  ).toBeOnTheScreen();
  expect((await admin.get('/auth/me')).role).toBe('super_admin');
});
