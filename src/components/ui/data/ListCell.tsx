import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 250;
const SLIDE_DISTANCE = 16;

type Props = PropsWithChildren<{
  itemKey: string;
  changedKeys: Set<string>;
  style: StyleProp<ViewStyle>;
}>;

/** Fades and slides a changed row into place, once: recycling the cell does not repeat it. */
export function ListCell({ itemKey, changedKeys, style, children }: Props) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(1));

  useLayoutEffect(() => {
    if (changedKeys.delete(itemKey) && !isMotionReduced) {
      progress.setValue(0);
      Animated.timing(progress, {
        toValue: 1,
        duration: DURATION_MS,
        useNativeDriver: false,
      }).start();
      return () => progress.setValue(1);
    }
  }, [itemKey, changedKeys, isMotionReduced, progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    >
      {children}
    </Animated.View>
  );
}
