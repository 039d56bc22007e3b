import { t } from 'i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {
  createStyles,
  darkColors,
  radius,
  spacing,
  TOUCH_TARGET,
} from '../../constants/theme';
import { getErrorText } from '../../i18n/errorText';
import * as icons from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
// Clears the tab bar and a form's buttons.
const BOTTOM_OFFSET = 88;

type ToastOptions = {
  isError?: boolean;
  action?: { label: string; onPress(): void };
};

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime =
    options.isError || options.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({
    type: 'message',
    text1: message,
    props: options,
    visibilityTime,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), { isError: true });
}

/** Reports the outcome of `action` in a toast, and resolves to whether it succeeded. */
export async function runAction(
  action: Promise<unknown>,
  successMessage?: string,
  undo?: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await action;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  if (successMessage) {
    showToast(successMessage, {
      action: undo && {
        label: t('common.undo'),
        onPress: () => runAction(undo()),
      },
    });
  }
  return true;
}

function ToastMessage({
  text1,
  props: { isError, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const StatusIcon = isError ? icons.CircleAlert : icons.CircleCheck;
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <StatusIcon
        size={20}
        color={isError ? darkColors.errorText : darkColors.successText}
      />
      <Text
        variant="small"
        weight="medium"
        color="onFill"
        style={styles.message}
      >
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="small" weight="semibold" color="onFillMuted">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: params => <ToastMessage {...params} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardState(state => state.height);
  const duration = useReducedMotion() ? 0 : 200;
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET}
      avoidKeyboard={false}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    width: '92%',
    maxWidth: 560,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toastSurface,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
