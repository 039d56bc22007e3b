import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import { useCreateTestimonial } from '../../api/testimonials';
import {
  FormLayout,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.TestimonialCreate;
const schema = z.object({
  authorName: buildRequiredText(limits.authorName),
  text: buildRequiredText(limits.text),
});

export function TestimonialFormScreen() {
  const { t } = useTranslation();
  const createTestimonial = useCreateTestimonial();
  const form = useZodForm(schema, { authorName: '', text: '' });

  async function save(values: z.output<typeof schema>, id: string) {
    await createTestimonial.mutateAsync({ ...values, id });
    showToast(t('testimonials.added'));
  }

  return (
    <FormLayout
      title={t('testimonials.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <TextField
        control={form.control}
        name="authorName"
        label={t('testimonials.author')}
        kind="name"
      />
      <TextField
        control={form.control}
        name="text"
        label={t('testimonials.text')}
        hint={t('testimonials.textHint')}
        counterLimit={limits.text.maxLength}
        multiline
      />
    </FormLayout>
  );
}
