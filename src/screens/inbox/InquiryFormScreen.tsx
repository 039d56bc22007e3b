import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import { useCreateInquiry } from '../../api/inquiries';
import {
  FormLayout,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { buildOptionalText, buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.InquiryCreate;
const schema = z.object({
  name: buildRequiredText(limits.name),
  phone: buildOptionalText(limits.phone),
  email: buildOptionalText(limits.email),
  subject: buildRequiredText(limits.subject),
  message: buildRequiredText(limits.message),
});

export function InquiryFormScreen() {
  const { t } = useTranslation();
  const createInquiry = useCreateInquiry();
  const form = useZodForm(schema, {
    name: '',
    phone: '',
    email: '',
    subject: '',
    message: '',
  });
  const { control } = form;

  async function save(values: z.output<typeof schema>, id: string) {
    await createInquiry.mutateAsync({ ...values, id });
    showToast(t('inbox.added'));
  }

  return (
    <FormLayout
      title={t('inbox.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <TextField
        control={control}
        name="name"
        label={t('inbox.sender')}
        kind="name"
      />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        placeholder={t('common.optional')}
        kind="phone"
      />
      <TextField
        control={control}
        name="email"
        label={t('common.email')}
        placeholder={t('common.optional')}
        kind="email"
      />
      <TextField control={control} name="subject" label={t('inbox.subject')} />
      <TextField
        control={control}
        name="message"
        label={t('people.message')}
        multiline
      />
    </FormLayout>
  );
}
