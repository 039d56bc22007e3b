import { StyleSheet, View } from 'react-native';

import { radius, TOUCH_TARGET, useColors } from '../../constants/theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  neutral: { fill: 'surfaceMuted', glyph: 'textBody' },
  primary: { fill: 'primaryFill', glyph: 'onFill' },
  tinted: { fill: 'primarySurface', glyph: 'primaryText' },
  plain: { fill: null, glyph: 'textBody' },
} as const;

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  icon: IconComponent;
  label: string;
  variant?: keyof typeof VARIANTS;
};

export function IconButton({
  icon,
  label,
  variant = 'neutral',
  ...props
}: Props) {
  const colors = useColors();
  const { fill, glyph } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.circle, fill && { backgroundColor: colors[fill] }]}>
        <Icon icon={icon} color={glyph} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 4 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
