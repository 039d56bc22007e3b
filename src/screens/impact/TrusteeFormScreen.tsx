import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import { useCreateTrustee, useUpdateTrustee } from '../../api/impact';
import type { TrusteeRead } from '../../api/schema';
import {
  ImageField,
  optionalFileKeySchema,
} from '../../components/media/ImageField';
import {
  FormLayout,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.TrusteeCreate;
const schema = z.object({
  photoKey: optionalFileKeySchema,
  name: buildRequiredText(limits.name),
  title: buildRequiredText(limits.title),
});

export function TrusteeFormScreen({
  route,
}: StaticScreenProps<{ trustee?: TrusteeRead }>) {
  const { t } = useTranslation();
  const { trustee } = route.params;
  const createTrustee = useCreateTrustee();
  const updateTrustee = useUpdateTrustee();
  const form = useZodForm(schema, {
    photoKey: trustee?.photoKey ?? null,
    name: trustee?.name ?? '',
    title: trustee?.title ?? '',
  });

  async function save(values: z.output<typeof schema>, newId: string) {
    const mutation = trustee ? updateTrustee : createTrustee;
    await mutation.mutateAsync({ ...values, id: trustee?.id ?? newId });
    showToast(t('trustees.saved'));
  }

  return (
    <FormLayout
      title={t(trustee ? 'trustees.edit' : 'trustees.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <ImageField
        control={form.control}
        name="photoKey"
        label={t('impact.photo')}
        shape="round"
      />
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        kind="name"
      />
      <TextField
        control={form.control}
        name="title"
        label={t('trustees.title')}
        hint={t('trustees.titleHint')}
      />
    </FormLayout>
  );
}
