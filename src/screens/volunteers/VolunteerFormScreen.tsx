import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import { volunteerAreaValues, type VolunteerArea } from '../../api/schema';
import { useCreateVolunteer } from '../../api/volunteers';
import {
  ChipsField,
  FormLayout,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import {
  buildOptionalText,
  buildRequiredText,
  buildText,
} from '../../utils/validation';

const limits = fieldLimits.VolunteerCreate;
const schema = z.object({
  name: buildRequiredText(limits.name),
  phone: buildRequiredText(limits.phone),
  email: buildOptionalText(limits.email),
  area: z.enum(volunteerAreaValues),
  message: buildText(limits.message),
});

export function VolunteerFormScreen({
  route,
}: StaticScreenProps<{ area?: VolunteerArea }>) {
  const { t } = useTranslation();
  const createVolunteer = useCreateVolunteer();
  const form = useZodForm(schema, {
    name: '',
    phone: '',
    email: '',
    area: route.params.area ?? 'food',
    message: '',
  });
  const { control } = form;

  async function save(values: z.output<typeof schema>, id: string) {
    await createVolunteer.mutateAsync({ ...values, id });
    showToast(t('volunteers.added', { name: values.name }));
  }

  return (
    <FormLayout
      title={t('volunteers.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        kind="name"
      />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        kind="phone"
      />
      <TextField
        control={control}
        name="email"
        label={t('common.email')}
        placeholder={t('common.optional')}
        kind="email"
      />
      <ChipsField
        control={control}
        name="area"
        label={t('volunteers.area')}
        options={volunteerAreaValues.map(value => ({
          value,
          label: t(`volunteers.areas.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="message"
        label={t('people.message')}
        hint={t('volunteers.messageHint')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormLayout>
  );
}
