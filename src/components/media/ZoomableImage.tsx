import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../../constants/theme';
import { IconButton, icons } from '../ui';
import { MediaImage } from './MediaImage';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

type Props = {
  fileKey: string;
  label: string;
  /** Setting it to false zooms out. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
};

/** Limits a translation so that the scaled image still covers a frame of this `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return Math.max(-limit, Math.min(limit, offset));
}

/** Fills its parent. Zooms by pinch, double tap or button, and pans while zoomed. */
export function ZoomableImage({
  fileKey,
  label,
  isZoomed,
  onZoomChange,
}: Props) {
  const { t } = useTranslation();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  function toggleZoom(focalX: number, focalY: number) {
    if (!isZoomed) {
      scale.set(withTiming(DOUBLE_TAP_SCALE));
      offsetX.set(withTiming((width / 2 - focalX) * (DOUBLE_TAP_SCALE - 1)));
      offsetY.set(withTiming((height / 2 - focalY) * (DOUBLE_TAP_SCALE - 1)));
    }
    onZoomChange(!isZoomed);
  }

  const moveTo = (x: number, y: number) => {
    'worklet';
    offsetX.set(clampOffset(x, width, scale.get()));
    offsetY.set(clampOffset(y, height, scale.get()));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const oldScale = scale.get();
      scale.set(Math.max(1, Math.min(MAX_SCALE, oldScale * scaleChange)));
      // The point between the fingers stays where it is.
      const factor = scale.get() / oldScale;
      moveTo(
        offsetX.get() * factor + (focalX - width / 2) * (1 - factor),
        offsetY.get() * factor + (focalY - height / 2) * (1 - factor),
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      moveTo(offsetX.get() + changeX, offsetY.get() + changeY),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(spacing.xl)
    .onStart(({ x, y }) => scheduleOnRN(toggleZoom, x, y));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  const imageProps = {
    fileKey,
    resizeMode: 'contain',
    style: styles.image,
  } as const;
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      <GestureDetector
        gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
        touchAction={isZoomed ? 'none' : 'pan-x'}
      >
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            {/* The cached thumbnail shows while the full image loads, and offline. */}
            <MediaImage {...imageProps} />
            <MediaImage
              {...imageProps}
              size="full"
              label={label}
              placeholderIcon={null}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.button}>
        <IconButton
          icon={isZoomed ? icons.ZoomOut : icons.ZoomIn}
          label={t(isZoomed ? 'media.zoomOut' : 'media.zoomIn')}
          onPress={() => toggleZoom(width / 2, height / 2)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  button: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
