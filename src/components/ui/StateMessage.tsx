import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';

export type StateMessageProps = {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
};

/** What a screen shows in place of its content: empty, failed, offline. */
export function StateMessage({
  icon,
  title,
  message,
  tone,
  action,
}: StateMessageProps) {
  return (
    <View style={styles.container} aria-live="polite">
      <IconTile icon={icon} tone={tone} size={56} isRound />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message && (
        <Text variant="small" color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 480,
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: 48,
  },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
});
