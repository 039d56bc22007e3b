import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteAlbum } from '../../api/albums';
import type { AlbumRead } from '../../api/schema';
import { useUploadQueue } from '../media/UploadProvider';
import { ActionSheet, icons, runAction, useConfirm } from '../ui';

type Props = {
  /** Undefined hides the sheet. */
  album: AlbumRead | undefined;
  onClose(): void;
  onMove?(id: string): void;
  onDeleted?(): void;
};

export function AlbumActionSheet({ album, onClose, onMove, onDeleted }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const uploadQueue = useUploadQueue();
  const deleteAlbum = useDeleteAlbum();
  if (!album) {
    return null;
  }

  async function confirmDeletion({ id, title }: AlbumRead) {
    const isConfirmed = await confirm({
      title: t('albums.deleteTitle', { title }),
      message: t('albums.deleteMessage'),
      confirmLabel: t('albums.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(deleteAlbum.mutateAsync(id), t('albums.deleted')))
    ) {
      uploadQueue.cancel(upload => upload.groupId === id);
      onDeleted?.();
    }
  }

  return (
    <ActionSheet
      isVisible
      title={album.title}
      onClose={onClose}
      actions={[
        {
          icon: icons.Pencil,
          label: t('albums.edit'),
          requiresOnline: true,
          onPress: () => navigation.navigate('AlbumForm', { album }),
        },
        onMove !== undefined && {
          icon: icons.ArrowUpDown,
          label: t('reorder.move'),
          requiresOnline: true,
          onPress: () => onMove(album.id),
        },
        {
          icon: icons.Trash2,
          label: t('albums.delete'),
          tone: 'error',
          requiresOnline: true,
          onPress: () => confirmDeletion(album),
        },
      ]}
    />
  );
}
