import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import type { TopicRead } from '../../api/schema';
import { useCreateTopic, useUpdateTopic } from '../../api/topics';
import {
  DetailRow,
  FormLayout,
  icons,
  Note,
  RowGroup,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { buildRequiredText, buildText } from '../../utils/validation';

function suggestKey(label: string): string {
  return (label.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-');
}

const limits = fieldLimits.TopicCreate;
const schema = z
  .object({
    label: buildRequiredText(limits.label),
    key: buildText(limits.key),
  })
  .transform(({ label, key }) => ({ label, key: key || suggestKey(label) }))
  .refine(({ key }) => /^[\w-]+$/.test(key), {
    path: ['key'],
    message: 'invalid_topic_key',
  });

export function TopicFormScreen({
  route,
}: StaticScreenProps<{ topic?: TopicRead }>) {
  const { t } = useTranslation();
  const { topic } = route.params;
  const createTopic = useCreateTopic();
  const updateTopic = useUpdateTopic();
  const form = useZodForm(schema, {
    label: topic?.label ?? '',
    key: topic?.key ?? '',
  });
  const label = useWatch({ control: form.control, name: 'label' });

  async function save(values: z.output<typeof schema>, newId: string) {
    if (topic) {
      await updateTopic.mutateAsync({ id: topic.id, label: values.label });
    } else {
      await createTopic.mutateAsync({ ...values, id: newId });
    }
    showToast(t('topics.saved'));
  }

  return (
    <FormLayout
      title={t(topic ? 'topics.edit' : 'topics.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <TextField
        control={form.control}
        name="label"
        label={t('common.name')}
        hint={t('topics.labelHint')}
      />
      {topic ? (
        <>
          <RowGroup>
            <DetailRow label={t('topics.key')} value={topic.key} />
          </RowGroup>
          <Note icon={icons.Lock} message={t('topics.keyLocked')} />
        </>
      ) : (
        <TextField
          control={form.control}
          name="key"
          label={t('topics.key')}
          hint={t('topics.keyHint')}
          placeholder={suggestKey(label)}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </FormLayout>
  );
}
