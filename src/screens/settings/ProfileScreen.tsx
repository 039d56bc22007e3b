import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateProfile } from '../../api/account';
import fieldLimits from '../../api/fieldLimits.json';
import {
  Avatar,
  Column,
  FormLayout,
  showToast,
  Text,
  TextField,
  useZodForm,
} from '../../components/ui';
import { useSession } from '../../session/AuthProvider';
import { buildOptionalText, buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.ProfileUpdate;
const schema = z.object({
  name: buildRequiredText(limits.name),
  phone: buildOptionalText(limits.phone),
});

export function ProfileScreen() {
  const { t } = useTranslation();
  const { account } = useSession();
  const updateProfile = useUpdateProfile();
  const form = useZodForm(schema, {
    name: account.name,
    phone: account.phone ?? '',
  });

  async function save(values: z.output<typeof schema>) {
    await updateProfile.mutateAsync(values);
    showToast(t('settings.profile.saved'));
  }

  return (
    <FormLayout
      title={t('settings.profile.title')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <Column align="center" gap="sm">
        <Avatar name={account.name} size={80} />
        <Text color="textSecondary">{account.email}</Text>
      </Column>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        kind="name"
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('common.phone')}
        hint={t('common.optional')}
        kind="phone"
        autoComplete="tel"
      />
    </FormLayout>
  );
}
