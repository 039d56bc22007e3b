import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlbums, useMoveAlbum } from '../../api/albums';
import type { AlbumRead } from '../../api/schema';
import { AlbumActionSheet } from '../../components/albums/AlbumActionSheet';
import { AlbumCard } from '../../components/albums/AlbumCard';
import { useCardColumnCount } from '../../components/media/MediaCard';
import { MoveSheet } from '../../components/reorder/MoveSheet';
import { ReorderableList } from '../../components/reorder/ReorderableList';
import { useReorder } from '../../components/reorder/useReorder';
import {
  IconButton,
  icons,
  Screen,
  type TabScreenProps,
} from '../../components/ui';

export function AlbumsTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveAlbum = useMoveAlbum();
  const { query, moveItem } = useReorder(useAlbums(), moveAlbum.mutateAsync);
  const [selectedAlbum, setSelectedAlbum] = useState<AlbumRead>();
  const [movingId, setMovingId] = useState<string | null>(null);
  const addAction = {
    label: t('albums.add'),
    onPress: () => navigation.navigate('AlbumForm', {}),
  };
  return (
    <Screen
      {...screenProps}
      actions={
        <IconButton
          icon={icons.Plus}
          variant="primary"
          requiresOnline
          {...addAction}
        />
      }
    >
      <ReorderableList
        query={query}
        layout="cards"
        columnCount={useCardColumnCount()}
        onMove={moveItem}
        renderItem={album => (
          <AlbumCard
            album={album}
            onPress={() => navigation.navigate('Album', { id: album.id })}
            onOpenActions={() => setSelectedAlbum(album)}
          />
        )}
        empty={{
          icon: icons.Images,
          title: t('albums.empty'),
          message: t('albums.emptyHint'),
          action: addAction,
        }}
      />
      <AlbumActionSheet
        album={selectedAlbum}
        onClose={() => setSelectedAlbum(undefined)}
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
