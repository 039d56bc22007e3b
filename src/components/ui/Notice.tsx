import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radius,
  spacing,
  tones,
  useColors,
  type Tone,
} from '../../constants/theme';
import { Icon, type IconComponent } from './Icon';
import * as icons from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';

type Props = PropsWithChildren<{
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
}>;

/** A tinted box for something that the user should know. `children` are its actions. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  children,
}: Props) {
  const { text, surface } = tones[tone];
  const backgroundColor = useColors()[surface];
  const isProblem = tone === 'error' || tone === 'warning';
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon
        icon={icon ?? (isProblem ? icons.TriangleAlert : icons.Info)}
        color={text}
      />
      <Column grow align="flex-start">
        {title && (
          <Text variant="small" weight="semibold" color={text}>
            {title}
          </Text>
        )}
        <Text variant="small" color={title ? 'textBody' : text}>
          {message}
        </Text>
        {children}
      </Column>
    </View>
  );
}

/** A quiet line of explanation with an icon. */
export function Note({
  icon = icons.Info,
  message,
}: {
  icon?: IconComponent;
  message: string;
}) {
  return (
    <Row>
      <Icon icon={icon} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
