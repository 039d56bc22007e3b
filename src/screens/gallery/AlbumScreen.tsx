import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAddPhoto, useAlbum } from '../../api/albums';
import { AlbumActionSheet } from '../../components/albums/AlbumActionSheet';
import { PhotoGrid } from '../../components/albums/PhotoGrid';
import { useUploadGroup } from '../../components/media/UploadProvider';
import { UploadStatus } from '../../components/media/UploadStatus';
import { useFilePicker } from '../../components/media/useFilePicker';
import {
  BottomBar,
  Button,
  Column,
  IconButton,
  icons,
  QueryView,
  Screen,
} from '../../components/ui';
import { spacing } from '../../constants/theme';

// The limit of Android's photo picker.
const MAX_PICK_COUNT = 100;

export function AlbumScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = route.params;
  const query = useAlbum(id);
  const addPhoto = useAddPhoto(id);
  const { uploads, add, cancel } = useUploadGroup(id);
  const picker = useFilePicker(files => add(files, addPhoto));
  const [showsActions, setShowsActions] = useState(false);

  return (
    <Screen
      title={query.data?.title ?? t('albums.album')}
      fill="surface"
      actions={
        query.data && (
          <IconButton
            icon={icons.Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setShowsActions(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {album => (
          <>
            {(uploads.length > 0 || picker.notice) && (
              <Column gap="sm" style={styles.status}>
                <UploadStatus uploads={uploads} onCancel={cancel} />
                {picker.notice}
              </Column>
            )}
            <PhotoGrid album={album} uploads={uploads} />
            <BottomBar>
              <Button
                grow
                variant="neutral"
                icon={icons.Camera}
                label={t('albums.camera')}
                requiresOnline
                onPress={picker.takePhoto}
              />
              <Button
                grow
                icon={icons.ImagePlus}
                label={t('albums.addPhotos')}
                requiresOnline
                onPress={() => picker.pickImages(MAX_PICK_COUNT)}
              />
            </BottomBar>
          </>
        )}
      </QueryView>
      <AlbumActionSheet
        album={showsActions ? query.data : undefined}
        onClose={() => setShowsActions(false)}
        onDeleted={() => navigation.isFocused() && navigation.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
