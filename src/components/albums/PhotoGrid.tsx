import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMovePhoto, usePhotos } from '../../api/albums';
import type { AlbumRead, PhotoRead } from '../../api/schema';
import type { Upload } from '../../api/UploadQueue';
import { formatDate } from '../../utils/dateFormats';
import { ReorderableList } from '../reorder/ReorderableList';
import { useReorder } from '../reorder/useReorder';
import { icons, Row, Text, useColumnCount } from '../ui';
import { PhotoTile, UploadTile } from './PhotoTiles';

type Props = { album: AlbumRead; uploads: Upload[] };

/** An album's photos, followed by its unfinished uploads. */
export function PhotoGrid({ album, uploads }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const movePhoto = useMovePhoto(album.id);
  const { query, moveItem } = useReorder(
    usePhotos(album.id),
    movePhoto.mutateAsync,
  );
  const photos = query.data;
  const photoCount = photos?.length ?? 0;
  const coverId = album.coverPhotoId ?? photos?.[0]?.id;

  const tiles = useMemo(() => {
    // A photo has the id of the upload that created it.
    const unfinishedUploads = uploads.filter(
      ({ id, status }) =>
        status !== 'done' && !photos?.some(photo => photo.id === id),
    );
    return photos && [...photos, ...unfinishedUploads];
  }, [photos, uploads]);

  function renderTile(tile: PhotoRead | Upload) {
    if ('file' in tile) {
      return <UploadTile upload={tile} />;
    }
    const number = (tiles ?? []).indexOf(tile) + 1;
    return (
      <PhotoTile
        fileKey={tile.fileKey}
        label={t('albums.photoOf', { number, total: photoCount })}
        isCover={tile.id === coverId}
        onPress={() =>
          navigation.navigate('Photo', { albumId: album.id, photoId: tile.id })
        }
      />
    );
  }

  return (
    <ReorderableList
      query={{ ...query, data: tiles }}
      layout="tiles"
      columnCount={useColumnCount(112)}
      movableCount={photoCount}
      onMove={moveItem}
      renderItem={renderTile}
      header={
        <Row justify="space-between" align="baseline" wrap>
          <Text variant="small" color="textSecondary">
            {`${t('albums.photoCount', { count: album.photoCount })} · ${formatDate(album.date)}`}
          </Text>
          {photoCount > 1 && (
            <Text variant="caption" color="textSecondary">
              {t('reorder.hint')}
            </Text>
          )}
        </Row>
      }
      empty={{
        icon: icons.ImagePlus,
        title: t('albums.noPhotos'),
        message: t('albums.noPhotosHint'),
      }}
    />
  );
}
