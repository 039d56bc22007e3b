import Svg, { Path, Rect } from 'react-native-svg';

import { lightColors } from '../../constants/theme';

const FLAME_COLOR = '#fbbf24';

/** The app's mark: a lit diya. */
export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={lightColors.primaryFill} />
      <Path
        d="M32 10c5 6 8 10.5 8 15.5a8 8 0 0 1-16 0C24 20.5 27 16 32 10Z"
        fill={FLAME_COLOR}
      />
      <Path
        d="M13 38h38c-1 9-9 14-19 14s-18-5-19-14Z"
        fill={lightColors.onFill}
      />
    </Svg>
  );
}
