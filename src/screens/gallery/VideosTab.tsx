import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VideoCategory, VideoRead } from '../../api/schema';
import { useMoveVideo, useVideos } from '../../api/videos';
import { MoveSheet } from '../../components/reorder/MoveSheet';
import { ReorderableList } from '../../components/reorder/ReorderableList';
import { useReorder } from '../../components/reorder/useReorder';
import {
  FilterBar,
  FilterChip,
  IconButton,
  icons,
  ListRow,
  Screen,
  type TabScreenProps,
} from '../../components/ui';
import { useCategoryOptions } from '../../components/videos/useCategoryOptions';
import { VideoActionSheet } from '../../components/videos/VideoActionSheet';
import { VideoPreview } from '../../components/videos/VideoPreview';

export function VideosTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [category, setCategory] = useState<VideoCategory>();
  const moveVideo = useMoveVideo();
  const { query, moveItem } = useReorder(
    useVideos(category),
    moveVideo.mutateAsync,
  );
  const [selectedVideo, setSelectedVideo] = useState<VideoRead>();
  const [movingId, setMovingId] = useState<string | null>(null);
  const addAction = {
    label: t('videos.add'),
    onPress: () => navigation.navigate('VideoForm', {}),
  };

  const renderVideo = (video: VideoRead) => (
    <ListRow
      title={video.title}
      subtitle={t(`videos.categories.${video.category}`)}
      leading={
        <VideoPreview
          category={video.category}
          buttonSize={30}
          style={styles.preview}
        />
      }
      onPress={() => navigation.navigate('Video', { video })}
      actions={
        <IconButton
          icon={icons.Ellipsis}
          variant="plain"
          label={t('gallery.actionsFor', { title: video.title })}
          onPress={() => setSelectedVideo(video)}
        />
      }
    />
  );

  return (
    <Screen
      {...screenProps}
      fill="surface"
      actions={
        <IconButton
          icon={icons.Plus}
          variant="primary"
          requiresOnline
          {...addAction}
        />
      }
    >
      <FilterBar>
        <FilterChip
          label={t('videos.category')}
          options={useCategoryOptions()}
          value={category}
          onChange={setCategory}
        />
      </FilterBar>
      <ReorderableList
        query={query}
        isFiltered={category !== undefined}
        onMove={moveItem}
        renderItem={renderVideo}
        empty={{
          icon: icons.CirclePlay,
          title: t('videos.empty'),
          message: t('videos.emptyHint'),
          action: addAction,
        }}
      />
      <VideoActionSheet
        video={selectedVideo}
        onClose={() => setSelectedVideo(undefined)}
        onMove={setMovingId}
      />
      <MoveSheet
        query={query}
        itemId={movingId}
        onMove={moveItem}
        onClose={() => setMovingId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { width: 100, height: 64 } });
