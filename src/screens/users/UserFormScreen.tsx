import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '../../api/errors';
import fieldLimits from '../../api/fieldLimits.json';
import { roleValues, type Role, type UserRead } from '../../api/schema';
import { useCreateUser, useUpdateUser } from '../../api/users';
import {
  EnumField,
  FormLayout,
  Note,
  Notice,
  showToast,
  TextField,
  useConfirm,
  useZodForm,
} from '../../components/ui';
import { useSession } from '../../session/AuthProvider';
import { formatPhone } from '../../utils/phones';
import { buildOptionalText, buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.UserCreate;
const schema = z.object({
  email: buildRequiredText(limits.email),
  name: buildRequiredText(limits.name),
  phone: buildOptionalText(limits.phone),
  role: z.enum(roleValues),
});

type Values = z.output<typeof schema>;
type Outcome = { existingUserId?: string };

export function UserFormScreen({
  route,
}: StaticScreenProps<{ user?: UserRead; initialRole?: Role }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { user, initialRole = 'devotee' } = route.params;
  const isSelf = useSession().account.id === user?.id;
  const createUser = useCreateUser();
  const updateUser = useUpdateUser();
  const form = useZodForm(schema, {
    email: user?.email ?? '',
    name: user?.name ?? '',
    phone: formatPhone(user?.phone ?? ''),
    role: user?.role ?? initialRole,
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  async function saveChanges(id: string, values: Values): Promise<Outcome> {
    // An untouched field is left out, so that it cannot undo another Super Admin's change.
    const getChange = <Name extends keyof Values>(name: Name) =>
      form.getFieldState(name).isDirty ? values[name] : undefined;
    await updateUser.mutateAsync({
      id,
      name: getChange('name'),
      phone: getChange('phone'),
      role: getChange('role'),
    });
    showToast(t('users.saved'));
    return {};
  }

  async function addUser(values: Values, id: string): Promise<Outcome | null> {
    try {
      await createUser.mutateAsync({ ...values, id });
    } catch (error) {
      if (!hasErrorCode(error, 'user_email_taken')) {
        throw error;
      }
      const opensExistingUser = await confirm({
        title: t('errors.user_email_taken'),
        message: t('users.existing.message', { email: values.email }),
        confirmLabel: t('users.existing.open'),
      });
      return opensExistingUser
        ? { existingUserId: String(error.params.userId) }
        : null;
    }
    showToast(t('people.added', { name: values.name }));
    return {};
  }

  return (
    <FormLayout
      title={t(user ? 'users.edit' : 'users.add')}
      form={form}
      primaryAction={{
        label: t('common.save'),
        save: (values, newId) =>
          user ? saveChanges(user.id, values) : addUser(values, newId),
        onSaved: ({ existingUserId: id }: Outcome) =>
          navigation.dispatch(
            id
              ? StackActions.replace('UserDetail', { id })
              : StackActions.pop(),
          ),
      }}
    >
      {!user && (
        <TextField
          control={control}
          name="email"
          label={t('common.email')}
          hint={t('users.emailHint')}
          kind="email"
        />
      )}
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
        placeholder={t('common.optional')}
        kind="phone"
      />
      <EnumField
        control={control}
        name="role"
        label={t('users.role')}
        hint={t(`users.roleHints.${role}`)}
        options={roleValues.map(value => ({
          value,
          label: t(`common.roles.${value}`),
        }))}
      />
      {isSelf && role !== user.role && (
        <Notice tone="warning" message={t('users.selfDemotion')} />
      )}
      {user && <Note message={t('users.emailFixed', { email: user.email })} />}
    </FormLayout>
  );
}
