import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '../../api/errors';
import fieldLimits from '../../api/fieldLimits.json';
import { useUpdateBio } from '../../api/impact';
import type { BioRead } from '../../api/schema';
import { MarkdownField } from '../../components/markdown/MarkdownField';
import {
  ImageField,
  optionalFileKeySchema,
} from '../../components/media/ImageField';
import {
  FormLayout,
  showToast,
  useConfirm,
  useZodForm,
} from '../../components/ui';
import { buildText } from '../../utils/validation';

const limits = fieldLimits.BioUpdate;
const schema = z.object({
  photoKey: optionalFileKeySchema,
  body: buildText(limits.body),
});

export function BioFormScreen({ route }: StaticScreenProps<{ bio: BioRead }>) {
  const { t } = useTranslation();
  const { body, photoKey, version } = route.params.bio;
  const confirm = useConfirm();
  const updateBio = useUpdateBio();
  const form = useZodForm(schema, { photoKey, body });

  async function save(values: z.output<typeof schema>) {
    try {
      await updateBio.mutateAsync({ ...values, version });
    } catch (error) {
      if (!hasErrorCode(error, 'bio_version_conflict')) {
        throw error;
      }
      const isConfirmed = await confirm({
        title: t('impact.bio.conflict.title'),
        message: t('errors.bio_version_conflict'),
        confirmLabel: t('impact.bio.conflict.replace'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return null;
      }
      const currentVersion = Number(error.params.version);
      await updateBio.mutateAsync({ ...values, version: currentVersion });
    }
    const isEmpty = !values.body && !values.photoKey;
    showToast(t(isEmpty ? 'impact.bio.cleared' : 'impact.bio.saved'));
  }

  return (
    <FormLayout
      title={t('impact.bio.edit')}
      form={form}
      primaryAction={{ label: t('impact.bio.save'), save }}
    >
      <ImageField
        control={form.control}
        name="photoKey"
        label={t('impact.photo')}
        shape="round"
      />
      <MarkdownField
        control={form.control}
        name="body"
        label={t('impact.tabs.bio')}
        limits={limits.body}
      />
    </FormLayout>
  );
}
