import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { VideoRead } from '../../api/schema';
import { useDeleteVideo } from '../../api/videos';
import { ActionSheet, icons, runAction, useConfirm } from '../ui';

type Props = {
  /** Undefined hides the sheet. */
  video: VideoRead | undefined;
  onClose(): void;
  onMove(id: string): void;
};

export function VideoActionSheet({ video, onClose, onMove }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deleteVideo = useDeleteVideo();
  if (!video) {
    return null;
  }

  async function confirmDeletion({ id, title }: VideoRead) {
    const isConfirmed = await confirm({
      title: t('videos.deleteTitle', { title }),
      message: t('videos.deleteMessage'),
      confirmLabel: t('videos.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(deleteVideo.mutateAsync(id), t('videos.deleted'));
    }
  }

  return (
    <ActionSheet
      isVisible
      title={video.title}
      onClose={onClose}
      actions={[
        {
          icon: icons.Pencil,
          label: t('videos.edit'),
          requiresOnline: true,
          onPress: () => navigation.navigate('VideoForm', { video }),
        },
        {
          icon: icons.ArrowUpDown,
          label: t('reorder.move'),
          requiresOnline: true,
          onPress: () => onMove(video.id),
        },
        {
          icon: icons.Trash2,
          label: t('videos.delete'),
          tone: 'error',
          requiresOnline: true,
          onPress: () => confirmDeletion(video),
        },
      ]}
    />
  );
}
