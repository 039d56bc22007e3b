import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  useAlbum,
  useDeletePhoto,
  useMovePhoto,
  usePhotos,
  useUpdateAlbum,
} from '../../api/albums';
import { PhotoPager } from '../../components/albums/PhotoPager';
import { ViewerButton } from '../../components/albums/ViewerButton';
import { MoveSheet } from '../../components/reorder/MoveSheet';
import { useReorder } from '../../components/reorder/useReorder';
import {
  icons,
  QueryView,
  Row,
  runAction,
  Screen,
  StateMessage,
  Text,
  useConfirm,
} from '../../components/ui';
import { getVisibleData } from '../../components/ui/data/QueryState';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { darkColors, spacing } from '../../constants/theme';

export function PhotoScreen({
  route,
}: StaticScreenProps<{ albumId: string; photoId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { albumId } = route.params;
  const { data: album } = useAlbum(albumId);
  const updateAlbum = useUpdateAlbum();
  const deletePhoto = useDeletePhoto(albumId);
  const movePhoto = useMovePhoto(albumId);
  const { query, moveItem } = useReorder(
    usePhotos(albumId),
    movePhoto.mutateAsync,
  );
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [isMoving, setIsMoving] = useState(false);

  const photos = getVisibleData(query) ?? [];
  const index = photos.findIndex(photo => photo.id === photoId);
  const isCover = photoId === (album?.coverPhotoId ?? photos[0]?.id);
  const showPhoto = (newIndex: number) =>
    setPhotoId(photos[newIndex]?.id ?? photoId);

  const makeCover = () =>
    runAction(
      updateAlbum.mutateAsync({ id: albumId, coverPhotoId: photoId }),
      t('albums.coverSet'),
    );

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('albums.deletePhotoTitle'),
      message: t('albums.deletePhotoMessage'),
      confirmLabel: t('albums.deletePhoto'),
      isDestructive: true,
    });
    if (
      !isConfirmed ||
      !(await runAction(
        deletePhoto.mutateAsync(photoId),
        t('albums.photoDeleted'),
      ))
    ) {
      return;
    }
    const neighbour = photos[index + 1] ?? photos[index - 1];
    if (neighbour) {
      setPhotoId(neighbour.id);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (index === -1) {
    return (
      <Screen title={album?.title ?? t('albums.album')}>
        <QueryView query={query}>
          {() => (
            <StateMessage
              icon={icons.SearchX}
              tone="neutral"
              title={t('common.states.deleted')}
              message={t('errors.not_found')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Row style={styles.bar}>
        <ViewerButton
          icon={icons.X}
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          weight="semibold"
          color="onFill"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {t('albums.photoOf', { number: index + 1, total: photos.length })}
        </Text>
        <ViewerButton
          icon={icons.ChevronLeft}
          label={t('albums.previous')}
          disabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <ViewerButton
          icon={icons.ChevronRight}
          label={t('albums.next')}
          disabled={index === photos.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </Row>
      <OfflineBanner />
      <PhotoPager photos={photos} index={index} onIndexChange={showPhoto} />
      <Row align="flex-start" style={styles.bar}>
        <ViewerButton
          showsLabel
          icon={isCover ? icons.CircleCheck : icons.Star}
          label={t(isCover ? 'albums.cover' : 'albums.setCover')}
          disabled={isCover}
          requiresOnline
          onPress={makeCover}
        />
        <ViewerButton
          showsLabel
          icon={icons.ArrowUpDown}
          label={t('reorder.move')}
          disabled={photos.length === 1}
          requiresOnline
          onPress={() => setIsMoving(true)}
        />
        <ViewerButton
          showsLabel
          icon={icons.Trash2}
          label={t('common.delete')}
          requiresOnline
          onPress={confirmDeletion}
        />
      </Row>
      <MoveSheet
        query={query}
        itemId={isMoving ? photoId : null}
        onMove={moveItem}
        onClose={() => setIsMoving(false)}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  title: { flex: 1 },
});
