import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsOnline } from '../../offline/connectivity';

export type TouchableProps = Omit<PressableProps, 'style' | 'disabled'> & {
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
  /** Disables the control while offline. Set it on everything that starts a change. */
  requiresOnline?: boolean;
};

/** The base of every control: a button role, and pressed and disabled feedback. */
export function Touchable({
  style,
  disabled,
  requiresOnline,
  ...props
}: TouchableProps) {
  const { t } = useTranslation();
  const isBlockedOffline = !useIsOnline() && requiresOnline === true;
  const isDisabled = disabled || isBlockedOffline;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      accessibilityHint={
        isBlockedOffline ? t('common.offline.actionDisabled') : undefined
      }
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
