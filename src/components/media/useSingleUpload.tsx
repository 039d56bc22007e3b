import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadRead } from '../../api/schema';
import { ActionSheet, icons } from '../ui';
import { useUploadGroup, useUploadQueue } from './UploadProvider';
import { UploadStatus } from './UploadStatus';
import { useFilePicker } from './useFilePicker';

type Options = {
  /** The heading of the sheet that asks where the file comes from. */
  title: string;
  acceptsPdf?: boolean;
  /** Captured when the file is picked, so it must not read state that changes meanwhile. */
  onStored(stored: UploadRead): void;
  onStart?(): void;
  onCancel?(): void;
};

/**
 * Picks and uploads one file for an open form; unmounting cancels it. Render `status`, which
 * holds the source sheet, the progress and any failure.
 */
export function useSingleUpload({
  title,
  acceptsPdf = false,
  onStored,
  onStart,
  onCancel,
}: Options) {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const groupId = useId();
  const group = useUploadGroup(groupId);
  const [isChoosing, setIsChoosing] = useState(false);
  const picker = useFilePicker(files => {
    group.cancel();
    onStart?.();
    group.add(files, stored => onStored(stored));
  });

  useEffect(
    () => () => queue.cancel(upload => upload.groupId === groupId),
    [queue, groupId],
  );

  const status = (
    <>
      <UploadStatus
        uploads={group.uploads}
        onCancel={() => {
          group.cancel();
          onCancel?.();
        }}
      />
      {picker.notice}
      <ActionSheet
        title={title}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        actions={[
          {
            icon: icons.Images,
            label: t('media.chooseFromLibrary'),
            requiresOnline: true,
            onPress: () => picker.pickImages(),
          },
          {
            icon: icons.Camera,
            label: t('media.takePhoto'),
            requiresOnline: true,
            onPress: picker.takePhoto,
          },
          acceptsPdf && {
            icon: icons.FileUp,
            label: t('media.chooseFile'),
            subtitle: t('media.scanTypes'),
            requiresOnline: true,
            onPress: () => picker.pickDocument('scan'),
          },
        ]}
      />
    </>
  );
  return {
    upload: group.uploads[0],
    chooseFile: () => setIsChoosing(true),
    status,
  };
}
