import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { ToastHost } from '../../../src/components/ui/toast';

test('a toast is placed above an open keyboard', () => {
  const keyboardHeight = 300;
  useKeyboardState.mockImplementation(select =>
    select({ height: keyboardHeight }),
  );

  render(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(
    keyboardHeight,
  );
});
