import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAdapters } from '../../adapters/context';
import { getAuthHeaders } from '../../api/http';
import { getImageUrl, type ImageSize } from '../../api/media';
import { createStyles } from '../../constants/theme';
import { useIsOnline } from '../../offline/connectivity';
import { Icon, icons, type IconComponent } from '../ui';

type Props = {
  /** Null shows `placeholderIcon`. */
  fileKey: string | null;
  size?: ImageSize;
  resizeMode?: 'cover' | 'contain';
  /** Without one the image is decorative, and screen readers skip it. */
  label?: string;
  placeholderIcon?: IconComponent | null;
  /** Once loaded, the image's own proportions replace the `aspectRatio` of `style`. */
  hasNaturalRatio?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** An uploaded image. `style` gives it its dimensions. */
export function MediaImage({
  fileKey,
  size = 'thumbnail',
  resizeMode = 'cover',
  label,
  placeholderIcon = icons.Image,
  hasNaturalRatio,
  style,
}: Props) {
  const styles = useStyles();
  const { remoteImage } = useAdapters();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ uri: string; isOnline: boolean }>();
  const [naturalStyle, setNaturalStyle] = useState<ViewStyle>();
  const uri = fileKey && getImageUrl(fileKey, size);
  // A failed image loads again when the connection changes.
  const hasFailed = failure?.uri === uri && failure.isOnline === isOnline;
  return (
    <View
      role="img"
      accessible={label !== undefined}
      aria-label={label}
      aria-hidden={label === undefined}
      style={[styles.frame, style, naturalStyle]}
    >
      {uri && !hasFailed ? (
        <remoteImage.View
          key={uri}
          uri={uri}
          headers={getAuthHeaders()}
          resizeMode={resizeMode}
          onLoad={({ width, height }) =>
            hasNaturalRatio && setNaturalStyle({ aspectRatio: width / height })
          }
          onError={() => setFailure({ uri, isOnline })}
        />
      ) : (
        placeholderIcon && (
          <Icon icon={placeholderIcon} size={28} color="textSecondary" />
        )
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
