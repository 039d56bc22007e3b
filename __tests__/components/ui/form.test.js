import { screen } from '@testing-library/react-native';

import { fill, press, renderApp, server } from '../../support/app';

const FIELD_LABELS = ['Amount', 'Donor', 'Payment reference'];

// React gives a host element a new props object each time it renders.
const getFieldProps = () =>
  FIELD_LABELS.map(label => screen.getByLabelText(label).props);

test.each(FIELD_LABELS)(
  'a keystroke in "%s" renders no other field',
  async label => {
    await renderApp(await server.signIn('super_admin'));
    await press('Add donation');
    await fill(label, '1');
    const propsBefore = getFieldProps();

    await fill(label, '12');

    const propsAfter = getFieldProps();
    expect(
      FIELD_LABELS.filter(
        (_, index) => propsBefore[index] !== propsAfter[index],
      ),
    ).toEqual([label]);
  },
);

test('the invalid input notice is removed at the next edit', async () => {
  await renderApp(await server.signIn('super_admin'));
  await press('Add donation');
  await press('Save');
  await screen.findByText(/Some details need correcting/);

  await fill('Amount', '1');

  expect(screen.queryByText(/Some details need correcting/)).toBeNull();
});
