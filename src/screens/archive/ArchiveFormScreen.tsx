import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateArchiveItem, useUpdateArchiveItem } from '../../api/archive';
import fieldLimits from '../../api/fieldLimits.json';
import type { ArchiveItemRead } from '../../api/schema';
import { fileKeySchema, ImageField } from '../../components/media/ImageField';
import {
  DateField,
  FormLayout,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { getToday } from '../../utils/dates';
import { buildRequiredText, buildText } from '../../utils/validation';

const limits = fieldLimits.ArchiveItemCreate;
const schema = z.object({
  fileKey: fileKeySchema,
  outlet: buildRequiredText(limits.outlet),
  date: z.string(),
  caption: buildText(limits.caption),
});

export function ArchiveFormScreen({
  route,
}: StaticScreenProps<{ item?: ArchiveItemRead }>) {
  const { t } = useTranslation();
  const { item } = route.params;
  const createItem = useCreateArchiveItem();
  const updateItem = useUpdateArchiveItem();
  const form = useZodForm(schema, {
    fileKey: item?.fileKey ?? null,
    outlet: item?.outlet ?? '',
    date: item?.date ?? getToday(),
    caption: item?.caption ?? '',
  });
  const { control } = form;

  async function save(values: z.output<typeof schema>, newId: string) {
    if (item) {
      await updateItem.mutateAsync({ ...values, id: item.id });
    } else {
      await createItem.mutateAsync({ ...values, id: newId });
    }
    showToast(t('archive.saved'));
  }

  return (
    <FormLayout
      title={t(item ? 'archive.edit' : 'archive.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <ImageField
        control={control}
        name="fileKey"
        label={t('archive.scan')}
        shape="page"
        initialMime={item?.mime}
      />
      <TextField
        control={control}
        name="outlet"
        label={t('archive.outlet')}
        kind="name"
      />
      <DateField
        control={control}
        name="date"
        label={t('archive.date')}
        maximumDate={getToday()}
      />
      <TextField
        control={control}
        name="caption"
        label={t('archive.caption')}
        hint={t('common.optional')}
        counterLimit={limits.caption.maxLength}
        multiline
      />
    </FormLayout>
  );
}
