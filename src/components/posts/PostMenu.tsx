import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostRead } from '../../api/schema';
import { isLocalOnly, type Draft } from '../../drafts/draft';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { ActionSheet, IconButton, icons, runAction, useConfirm } from '../ui';

type Props = { draft: Draft; post: PostRead | undefined };

export function PostMenu({ draft, post }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { store, sync } = useDraftServices();
  const [isOpen, setIsOpen] = useState(false);
  const statusKey = draft.isPublished ? 'published' : 'draft';
  const hasUnpublishedChanges = draft.isPublished && draft.status !== 'synced';

  async function discardChanges(publishedPost: PostRead) {
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('posts.discardChangesMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
      worksOffline: true,
    });
    if (isConfirmed) {
      await store.replaceWithPost(publishedPost);
    }
  }

  async function unpublishPost() {
    const isConfirmed = await confirm({
      title: t('posts.unpublishTitle'),
      message: t('posts.unpublishMessage'),
      confirmLabel: t('posts.unpublish'),
    });
    if (isConfirmed) {
      await runAction(sync.unpublishPost(draft.id), t('posts.unpublished'));
    }
  }

  async function deletePost() {
    const isConfirmed = await confirm({
      title: t(`posts.delete.${statusKey}Title`),
      message: t(`posts.delete.${statusKey}Message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      worksOffline: isLocalOnly(draft),
    });
    const isDeleted =
      isConfirmed &&
      (await runAction(sync.deletePost(draft.id), t('posts.delete.done')));
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon={icons.Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={draft.content.title || t('posts.untitled')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          hasUnpublishedChanges &&
            post !== undefined && {
              icon: icons.Undo2,
              label: t('posts.discardChanges'),
              onPress: () => discardChanges(post),
            },
          draft.isPublished && {
            icon: icons.EyeOff,
            label: t('posts.unpublish'),
            requiresOnline: true,
            onPress: unpublishPost,
          },
          {
            icon: icons.Trash2,
            label: t('common.delete'),
            tone: 'error',
            requiresOnline: !isLocalOnly(draft),
            onPress: deletePost,
          },
        ]}
      />
    </>
  );
}
