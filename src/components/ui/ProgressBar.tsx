import { View } from 'react-native';

import {
  createStyles,
  radius,
  useColors,
  type ColorName,
} from '../../constants/theme';

type Props = { fraction: number; label: string; color?: ColorName };

export function ProgressBar({ fraction, label, color = 'primaryFill' }: Props) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
