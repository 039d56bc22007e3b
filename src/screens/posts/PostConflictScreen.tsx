import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { usePost } from '../../api/posts';
import type { PostRead } from '../../api/schema';
import { PostPreview } from '../../components/posts/PostPreview';
import {
  BottomBar,
  Button,
  icons,
  Notice,
  QueryView,
  runAction,
  Screen,
  ScrollContent,
  StateMessage,
  Tabs,
  useConfirm,
} from '../../components/ui';
import type { Draft } from '../../drafts/draft';
import { useDraft, useDraftServices } from '../../drafts/DraftsProvider';
import { formatTimeAgo } from '../../utils/dateFormats';

const SIDES = ['local', 'server'] as const;
type Side = (typeof SIDES)[number];

export function PostConflictScreen({
  route,
}: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useDraftServices();
  const draft = useDraft(route.params.id);
  const query = usePost(draft?.postId ?? route.params.id);

  function keepAsNewDraft() {
    navigation.goBack();
    store.detachFromPost(route.params.id);
  }

  return (
    <Screen title={t('posts.sync.conflict')} fill="surface">
      {hasErrorCode(query.error, 'not_found') ? (
        <StateMessage
          icon={icons.SearchX}
          tone="neutral"
          title={t('common.states.deleted')}
          message={t('posts.notices.deleted')}
          action={{
            label: t('posts.notices.keepAsNew'),
            onPress: keepAsNewDraft,
          }}
        />
      ) : (
        <QueryView query={query}>
          {post => draft && <Comparison draft={draft} post={post} />}
        </QueryView>
      )}
    </Screen>
  );
}

function Comparison({ draft, post }: { draft: Draft; post: PostRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { store } = useDraftServices();
  const [side, setSide] = useState<Side>('local');
  const isLocal = side === 'local';

  async function keepShownVersion() {
    const isConfirmed = await confirm({
      title: t(`posts.conflict.${side}.keepTitle`),
      message: t(`posts.conflict.${side}.keepMessage`),
      confirmLabel: t(`posts.conflict.${side}.keep`),
      isDestructive: true,
      worksOffline: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await (isLocal ? store.rebaseOnPost(post) : store.replaceWithPost(post));
    }
  }

  function keepBoth() {
    navigation.goBack();
    runAction(store.keepBoth(draft, post), t('posts.conflict.keptBoth'));
  }

  return (
    <>
      <Tabs
        tabs={SIDES.map(value => ({
          value,
          label: t(`posts.conflict.${value}.tab`),
        }))}
        value={side}
        onChange={setSide}
      />
      <ScrollContent>
        <Notice
          icon={isLocal ? icons.Smartphone : icons.User}
          message={t(`posts.conflict.${side}.origin`, {
            name: post.updatedByName,
            time: formatTimeAgo(isLocal ? draft.editedAt : post.updatedAt),
          })}
        />
        <PostPreview content={isLocal ? draft.content : post} />
      </ScrollContent>
      <BottomBar>
        <Button
          grow
          variant="neutral"
          label={t(`posts.conflict.${side}.keep`)}
          onPress={keepShownVersion}
        />
        <Button grow label={t('posts.conflict.keepBoth')} onPress={keepBoth} />
      </BottomBar>
    </>
  );
}
