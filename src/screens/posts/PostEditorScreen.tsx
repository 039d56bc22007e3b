import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as generateId } from 'uuid';

import { hasErrorCode } from '../../api/errors';
import { usePost } from '../../api/posts';
import { DraftNotice } from '../../components/posts/DraftNotice';
import { DraftStatusBar } from '../../components/posts/DraftStatusBar';
import { PostComposer } from '../../components/posts/PostComposer';
import { PostMenu } from '../../components/posts/PostMenu';
import { IconButton, icons, QueryView, Screen } from '../../components/ui';
import { createBlankContent } from '../../drafts/draft';
import {
  useDraft,
  useDrafts,
  useDraftServices,
} from '../../drafts/DraftsProvider';

type Params = { id?: string; isNews?: boolean };

export function PostEditorScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const { id, draft, query, isDeleted } = useOpenDraft(route.params);
  const [isPreview, setIsPreview] = useState(false);

  if (!draft) {
    return (
      <Screen title={t('posts.editor')} leading="close" fill="surface">
        <QueryView query={{ ...query, data: undefined }}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`posts.kinds.${draft.content.kind}`)}
      leading="close"
      fill="surface"
      offlineMessage={
        draft.isPublished ? undefined : t('posts.notices.offline')
      }
      tabs={<DraftStatusBar draft={draft} />}
      actions={
        <>
          <IconButton
            icon={isPreview ? icons.Pencil : icons.Eye}
            label={t(isPreview ? 'markdown.write' : 'markdown.preview')}
            variant="tinted"
            onPress={() => {
              Keyboard.dismiss();
              setIsPreview(!isPreview);
            }}
          />
          <PostMenu draft={draft} post={query.data} />
        </>
      }
    >
      <PostComposer
        key={draft.loadCount}
        draft={draft}
        isPreview={isPreview}
        onLeavePreview={() => setIsPreview(false)}
        notice={
          <DraftNotice
            draft={draft}
            isDeleted={isDeleted}
            isRecreated={draft.postId !== id}
          />
        }
      />
    </Screen>
  );
}

/** Starts a draft or opens a post's, and follows the server while the draft has no changes. */
function useOpenDraft({ id: postId, isNews = false }: Params) {
  const { store } = useDraftServices();
  const [id] = useState(() => postId ?? generateId());
  const isLoaded = useDrafts() !== null;
  const draft = useDraft(id);
  const isOnServer = draft ? draft.baseVersion !== null : postId !== undefined;
  const query = usePost(draft?.postId ?? id, isLoaded && isOnServer);
  const isDeleted = hasErrorCode(query.error, 'not_found');
  const post = isDeleted ? undefined : query.data;
  const isEditing = draft !== undefined && draft.status !== 'synced';

  useEffect(() => {
    if (isLoaded && postId === undefined) {
      store.startDraft(id, createBlankContent(isNews));
    }
  }, [isLoaded, postId, id, isNews, store]);

  useEffect(() => {
    if (isLoaded && post && !isEditing) {
      store.receivePost(post);
    }
  }, [isLoaded, post, isEditing, store]);

  return { id, draft, query, isDeleted };
}
