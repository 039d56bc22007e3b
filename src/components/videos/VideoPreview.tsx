import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { VideoCategory } from '../../api/schema';
import { radius, tones, useColors, type Tone } from '../../constants/theme';
import { Icon, icons } from '../ui';

const TONES = {
  bhajan: 'warning',
  satsang: 'violet',
  other: 'cyan',
} as const satisfies Record<VideoCategory, Tone>;

type Props = {
  category: VideoCategory;
  buttonSize: number;
  style: StyleProp<ViewStyle>;
};

/** Stands for a video without fetching anything: a play button in rings of the category's colour. */
export function VideoPreview({ category, buttonSize, style }: Props) {
  const colors = useColors();
  const tone = tones[TONES[category]];
  const getCircleStyle = (scale: number) => ({
    width: buttonSize * scale,
    height: buttonSize * scale,
    backgroundColor: colors[tone.text],
  });
  return (
    <View
      style={[styles.frame, { backgroundColor: colors[tone.surface] }, style]}
    >
      {[3.2, 2.4, 1.6].map(scale => (
        <View
          key={scale}
          style={[styles.circle, styles.ring, getCircleStyle(scale)]}
        />
      ))}
      <View style={[styles.circle, getCircleStyle(1)]}>
        <Icon icon={icons.Play} size={buttonSize / 2} color={tone.surface} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: { opacity: 0.07 },
});
