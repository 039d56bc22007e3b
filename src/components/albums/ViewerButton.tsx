import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { Icon, Text, Touchable, type IconComponent } from '../ui';

type Props = Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> & {
  icon: IconComponent;
  label: string;
  showsLabel?: boolean;
};

/** A control on the photo viewer's ground, which is dark in both themes. */
export function ViewerButton({ icon, label, showsLabel, ...props }: Props) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, showsLabel && styles.wide]}
      {...props}
    >
      <Icon icon={icon} size={22} color="onFill" />
      {showsLabel && (
        <Text
          variant="caption"
          weight="medium"
          color="onFill"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  wide: { flex: 1 },
});
