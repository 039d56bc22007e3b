import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Sheet } from '../../../src/components/ui/Sheet';
import '../../../src/i18n';

// The real modal and portal, around a sheet that never lays out and so never starts to animate.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal:
    require('@gorhom/bottom-sheet/src/components/bottomSheetModal').default,
  BottomSheetModalProvider:
    require('@gorhom/bottom-sheet/src/components/bottomSheetModalProvider')
      .default,
}));
jest.mock(
  '@gorhom/bottom-sheet/src/components/bottomSheet',
  () => require('@gorhom/bottom-sheet/mock').default,
);

const buildSheet = props => (
  <BottomSheetModalProvider>
    <Sheet title="Preparing" onClose={() => {}} {...props} />
  </BottomSheetModalProvider>
);

async function openSheet(props) {
  render(buildSheet({ isVisible: true, ...props }));
  await screen.findByText('Preparing');
}

test('a sheet hidden before its opening animation is removed', async () => {
  await openSheet();

  screen.rerender(buildSheet({ isVisible: false }));

  expect(screen.queryByText('Preparing')).toBeNull();
});

test('hiding a sheet does not call onClose', async () => {
  const onClose = jest.fn();
  await openSheet({ onClose });

  screen.rerender(buildSheet({ isVisible: false, onClose }));

  expect(onClose).not.toHaveBeenCalled();
});

test('opening a sheet announces its title', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await openSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Preparing',
  );
});
