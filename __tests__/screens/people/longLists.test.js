import { render, screen } from '@testing-library/react-native';

import { DataTable, icons, QueryList, Text } from '../../../src/components/ui';
import '../../../src/i18n';

const MAX_MOUNTED_ROWS = 50;

const listProps = {
  query: {
    data: Array.from({ length: 10_000 }, (_, index) => `User ${index}`),
    error: null,
    isPaused: false,
    refetch: async () => ({ error: null }),
  },
  getKey: name => name,
  empty: { icon: icons.Users, title: 'No users yet' },
};

async function countMountedRows() {
  return (await screen.findAllByText(/^User \d+$/)).length;
}

test('a list of 10,000 rows mounts only those near the viewport', async () => {
  render(<QueryList {...listProps} renderItem={name => <Text>{name}</Text>} />);

  expect(await countMountedRows()).toBeLessThan(MAX_MOUNTED_ROWS);
});

test('a table of 10,000 rows mounts only those near the viewport', async () => {
  const columns = [{ title: 'Name', width: 150, render: name => name }];

  render(<DataTable {...listProps} columns={columns} />);

  expect(await countMountedRows()).toBeLessThan(MAX_MOUNTED_ROWS);
});
