import {
  openModule,
  press,
  renderApp,
  server,
  waitForSharedFile,
} from '../support/app';
import { addUsers, getCsvLines } from '../support/people';

test('40 users export as a header and 40 rows', async () => {
  const admin = await server.signIn('super_admin');
  await addUsers(admin, 39);
  const adapters = await renderApp(admin);
  await openModule('Users');

  await press('Export');
  await press('CSV file');

  const [header, ...rows] = getCsvLines(await waitForSharedFile(adapters));
  expect(header).toBe('Name,E-mail,Phone,Role,Status,Added,Last seen');
  expect(new Set(rows).size).toBe(40);
  expect(rows).toHaveLength(40);
});
