import FastImage from '@d11/react-native-fast-image';
import { StyleSheet } from 'react-native';

import type { RemoteImage, RemoteImageProps } from '../mediaTypes';

function CachedImage({ uri, headers, onLoad, ...props }: RemoteImageProps) {
  return (
    <FastImage
      source={{ uri, headers, cache: 'immutable' }}
      style={StyleSheet.absoluteFill}
      onLoad={event => onLoad(event.nativeEvent)}
      {...props}
    />
  );
}

export const remoteImage: RemoteImage = {
  View: CachedImage,
  async eraseCache() {
    await FastImage.clearMemoryCache();
    await FastImage.clearDiskCache();
  },
};
