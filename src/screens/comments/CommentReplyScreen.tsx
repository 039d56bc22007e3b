import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateReply } from '../../api/comments';
import fieldLimits from '../../api/fieldLimits.json';
import type { CommentRead } from '../../api/schema';
import { CommentHeader } from '../../components/comments/CommentHeader';
import {
  Card,
  FormLayout,
  icons,
  Note,
  Row,
  showToast,
  Text,
  TextField,
  useZodForm,
} from '../../components/ui';
import { useSession } from '../../session/AuthProvider';
import { buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.ReplyCreate;
const schema = z.object({ text: buildRequiredText(limits.text) });

export function CommentReplyScreen({
  route,
}: StaticScreenProps<{ comment: CommentRead }>) {
  const { t } = useTranslation();
  const { account } = useSession();
  const { comment } = route.params;
  const createReply = useCreateReply(comment.id);
  const form = useZodForm(schema, { text: '' });
  const label = t(
    comment.status === 'pending'
      ? 'comments.approveAndReply'
      : 'comments.sendReply',
  );

  async function save(values: z.output<typeof schema>, id: string) {
    await createReply.mutateAsync({ ...values, id });
    showToast(t('comments.replied'));
  }

  return (
    <FormLayout
      title={t('comments.reply')}
      form={form}
      primaryAction={{ label, save }}
    >
      <Card>
        <Row>
          <CommentHeader comment={comment} />
        </Row>
        <Text color="textBody">{comment.text}</Text>
        <Note icon={icons.BookOpen} message={comment.postTitle} />
      </Card>
      <TextField
        control={form.control}
        name="text"
        label={t('comments.yourReply')}
        hint={t('comments.replyHint', { name: account.name })}
        counterLimit={limits.text.maxLength}
        multiline
        autoFocus
      />
    </FormLayout>
  );
}
