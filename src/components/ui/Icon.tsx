import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import {
  radius,
  tones,
  useColors,
  type ColorName,
  type Tone,
} from '../../constants/theme';

export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; size?: number; color?: ColorName };

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textBody',
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useColors()[color]} strokeWidth={1.8} />
    </View>
  );
}

type TileProps = {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
};

/** An icon on a tinted square or circle. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound,
}: TileProps) {
  const backgroundColor = useColors()[tones[tone].surface];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + 2,
  },
  round: { borderRadius: radius.pill },
});
