import { screen } from '@testing-library/react-native';

import { press, renderApp, server } from '../support/app';

test('the drawer of a Content Editor has neither Donations nor Users', async () => {
  await renderApp(await server.signIn('content_editor'));

  await press('More', 'tab');

  await screen.findByRole('menuitem', { name: 'Settings' });
  expect(screen.queryByRole('menuitem', { name: 'Donations' })).toBeNull();
  expect(screen.queryByRole('menuitem', { name: 'Users' })).toBeNull();
});

test('the server refuses the donations to a Content Editor', async () => {
  const editor = await server.signIn('content_editor');

  await expect(editor.get('/donations')).rejects.toThrow('answered 403');
});
