import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '../../api/errors';
import type { Draft } from '../../drafts/draft';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { useIsOnline } from '../../offline/connectivity';
import { formatDayTime } from '../../utils/dateFormats';
import { Button, runAction, showToast } from '../ui';
import { isInFuture } from './postLabels';
import { findBlankFields } from './usePostForm';

type Command = 'save' | 'publish';
type Props = { draft: Draft; isUploading: boolean; onIncomplete(): void };

/** Save draft and Publish, or the one action that a published post or a conflict allows. */
export function PostButtons({ draft, isUploading, onIncomplete }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useDraftServices();
  const isOnline = useIsOnline();
  const [runningCommand, setRunningCommand] = useState<Command | null>(null);
  const isRunning = useRef(false);
  const { publishedAt } = draft.content;
  const scheduledAt = isInFuture(publishedAt) ? publishedAt : null;

  async function runCommand(command: Command, run: () => Promise<void>) {
    if (isUploading) {
      return showToast(t('fieldErrors.upload_pending'), { isError: true });
    }
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setRunningCommand(command);
    const isDone = await runAction(run());
    isRunning.current = false;
    setRunningCommand(null);
    // The user may have left during a slow request; going back then would close another screen.
    if (isDone && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveDraft() {
    if (isOnline) {
      try {
        await sync.saveDraft(draft.id);
        return showToast(t('posts.draftSaved'));
      } catch (error) {
        if (!isTransientError(error) || draft.hasStorageFailure) {
          throw error;
        }
      }
    }
    showToast(t('posts.draftSavedOnPhone'));
  }

  async function publishDraft() {
    await sync.publishDraft(draft.id);
    showToast(
      scheduledAt
        ? t('posts.scheduledFor', { time: formatDayTime(scheduledAt) })
        : t(draft.isPublished ? 'posts.changesPublished' : 'posts.published'),
    );
  }

  if (draft.status === 'conflict') {
    return (
      <Button
        grow
        label={t('posts.conflict.compare')}
        onPress={() => navigation.navigate('PostConflict', { id: draft.id })}
      />
    );
  }
  const isUnchanged = draft.status === 'synced';
  const publishLabel = t(scheduledAt ? 'posts.schedule' : 'posts.publish');
  return (
    <>
      {!draft.isPublished && (
        <Button
          grow
          variant="neutral"
          label={t('posts.saveDraft')}
          isLoading={runningCommand === 'save'}
          disabled={isUnchanged && draft.baseVersion === null}
          requiresOnline={draft.hasStorageFailure}
          onPress={() => runCommand('save', saveDraft)}
        />
      )}
      <Button
        grow
        label={draft.isPublished ? t('posts.publishChanges') : publishLabel}
        isLoading={runningCommand === 'publish'}
        disabled={isUnchanged && draft.isPublished}
        requiresOnline
        onPress={() =>
          findBlankFields(draft.content).length > 0
            ? onIncomplete()
            : runCommand('publish', publishDraft)
        }
      />
    </>
  );
}
