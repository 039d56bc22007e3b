import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlbumRead } from '../../api/schema';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dateFormats';
import { MediaCard } from '../media/MediaCard';
import { MediaImage } from '../media/MediaImage';
import { useUploadGroup } from '../media/UploadProvider';
import { Badge, IconButton, icons } from '../ui';

type Props = { album: AlbumRead; onPress(): void; onOpenActions(): void };

export function AlbumCard({ album, onPress, onOpenActions }: Props) {
  const { t } = useTranslation();
  const { uploads } = useUploadGroup(album.id);
  const isUploading = uploads.some(upload => upload.status === 'uploading');
  const photoCount = t('albums.photoCount', { count: album.photoCount });
  return (
    <>
      <MediaCard
        picture={
          <MediaImage
            fileKey={album.coverFileKey}
            placeholderIcon={icons.Images}
            style={styles.cover}
          />
        }
        title={album.title}
        subtitle={`${photoCount} · ${formatDate(album.date)}`}
        onPress={onPress}
      >
        {uploads.length > 0 && (
          <Badge
            label={t(isUploading ? 'albums.uploading' : 'albums.uploadFailed')}
            tone={isUploading ? 'primary' : 'error'}
          />
        )}
      </MediaCard>
      <View style={styles.actions}>
        <IconButton
          icon={icons.Ellipsis}
          label={t('gallery.actionsFor', { title: album.title })}
          onPress={onOpenActions}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1.1 },
  actions: { position: 'absolute', top: spacing.xs / 2, right: spacing.xs / 2 },
});
