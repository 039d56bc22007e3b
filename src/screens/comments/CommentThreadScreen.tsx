import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useThread } from '../../api/comments';
import { hasErrorCode } from '../../api/errors';
import { ThreadRow } from '../../components/comments/ThreadRow';
import { QueryView, RowGroup, Screen } from '../../components/ui';
import { CommentListTab } from './CommentListTab';

export function CommentThreadScreen({
  route,
}: StaticScreenProps<{ postId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { postId } = route.params;
  const query = useThread(postId);
  const thread = query.data;
  const title = t('shell.modules.Comments');

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title={title}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <CommentListTab
      title={title}
      filter={{ postId }}
      header={
        thread && (
          <RowGroup>
            <ThreadRow thread={thread} />
          </RowGroup>
        )
      }
      onAdd={
        thread?.isPublic
          ? () => navigation.navigate('CommentForm', { thread })
          : undefined
      }
    />
  );
}
