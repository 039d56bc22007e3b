import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PhotoRead } from '../../api/schema';
import { ZoomableImage } from '../media/ZoomableImage';

type Props = {
  photos: PhotoRead[];
  index: number;
  onIndexChange(index: number): void;
};

/** One zoomable photo a page. Only the current photo and its neighbours are mounted. */
export function PhotoPager({ photos, index, onIndexChange }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlatList<PhotoRead>>(null);
  const scrolledIndex = useRef(index);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [zoomedId, setZoomedId] = useState<string | null>(null);

  useEffect(() => {
    if (scrolledIndex.current !== index) {
      scrolledIndex.current = index;
      list.current?.scrollToOffset({ offset: index * width, animated: false });
    }
    setZoomedId(null);
  }, [index, width]);

  function handleScroll(offset: number) {
    const newIndex = Math.round(offset / width);
    if (newIndex !== scrolledIndex.current && photos[newIndex]) {
      scrolledIndex.current = newIndex;
      onIndexChange(newIndex);
    }
  }

  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <FlatList
          key={width}
          ref={list}
          data={photos}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEnabled={zoomedId !== photos[index]?.id}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, pageIndex) => ({
            length: width,
            offset: width * pageIndex,
            index: pageIndex,
          })}
          onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
          renderItem={({ item, index: pageIndex }) => (
            <View aria-hidden={pageIndex !== index} style={{ width, height }}>
              <ZoomableImage
                fileKey={item.fileKey}
                label={t('albums.photoOf', {
                  number: pageIndex + 1,
                  total: photos.length,
                })}
                isZoomed={zoomedId === item.id}
                onZoomChange={isZoomed =>
                  setZoomedId(isZoomed ? item.id : null)
                }
              />
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
