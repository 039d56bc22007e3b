import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateComment } from '../../api/comments';
import fieldLimits from '../../api/fieldLimits.json';
import type { ThreadRead } from '../../api/schema';
import { ThreadList } from '../../components/comments/ThreadList';
import { ThreadRow } from '../../components/comments/ThreadRow';
import {
  FormLayout,
  RowGroup,
  Screen,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.CommentCreate;
const schema = z.object({
  authorName: buildRequiredText(limits.authorName),
  text: buildRequiredText(limits.text),
});

/** Enters a comment that a devotee gave in person. Without a `thread`, asks for the post first. */
export function CommentFormScreen({
  route,
}: StaticScreenProps<{ thread?: ThreadRead }>) {
  const { t } = useTranslation();
  const [thread, setThread] = useState(route.params.thread);

  function selectThread(selectedThread: ThreadRead) {
    if (selectedThread.isPublic) {
      setThread(selectedThread);
    } else {
      showToast(t('comments.closed'), { isError: true });
    }
  }

  return thread ? (
    <CommentForm thread={thread} />
  ) : (
    <Screen title={t('comments.choosePost')} leading="close" fill="surface">
      <ThreadList onSelect={selectThread} />
    </Screen>
  );
}

function CommentForm({ thread }: { thread: ThreadRead }) {
  const { t } = useTranslation();
  const createComment = useCreateComment();
  const form = useZodForm(schema, { authorName: '', text: '' });

  async function save(values: z.output<typeof schema>, id: string) {
    await createComment.mutateAsync({ ...values, id, postId: thread.postId });
    showToast(t('comments.added'));
  }

  return (
    <FormLayout
      title={t('comments.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <RowGroup>
        <ThreadRow thread={thread} />
      </RowGroup>
      <TextField
        control={form.control}
        name="authorName"
        label={t('comments.authorName')}
        kind="name"
      />
      <TextField
        control={form.control}
        name="text"
        label={t('comments.text')}
        hint={t('comments.textHint')}
        counterLimit={limits.text.maxLength}
        multiline
      />
    </FormLayout>
  );
}
