import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import {
  useCreateRegistration,
  useSessionLabels,
} from '../../api/registrations';
import { programmeValues, type Programme } from '../../api/schema';
import {
  ChipsField,
  ChoiceChips,
  Column,
  FieldRow,
  FormLayout,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import {
  buildOptionalInteger,
  buildRequiredText,
} from '../../utils/validation';

const MAX_SUGGESTED_SESSIONS = 6;

const limits = fieldLimits.RegistrationCreate;
const schema = z.object({
  programme: z.enum(programmeValues),
  sessionLabel: buildRequiredText(limits.sessionLabel),
  name: buildRequiredText(limits.name),
  phone: buildRequiredText(limits.phone),
  age: buildOptionalInteger(limits.age),
});

export function RegistrationFormScreen({
  route: { params },
}: StaticScreenProps<{ programme?: Programme; sessionLabel?: string }>) {
  const { t } = useTranslation();
  const createRegistration = useCreateRegistration();
  const form = useZodForm(schema, {
    programme: params.programme ?? 'meditation',
    // A session without its programme could be saved under the wrong one.
    sessionLabel: (params.programme && params.sessionLabel) ?? '',
    name: '',
    phone: '',
    age: '',
  });
  const { control } = form;
  const [programme, sessionLabel] = useWatch({
    control,
    name: ['programme', 'sessionLabel'],
  });
  const suggestions = useSessionLabels(programme)
    .slice(0, MAX_SUGGESTED_SESSIONS)
    .map(label => ({ value: label, label }));

  async function save(values: z.output<typeof schema>, id: string) {
    await createRegistration.mutateAsync({ ...values, id });
    showToast(t('registrations.added', { name: values.name }));
  }

  return (
    <FormLayout
      title={t('registrations.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <ChipsField
        control={control}
        name="programme"
        label={t('registrations.programme')}
        options={programmeValues.map(value => ({
          value,
          label: t(`registrations.programmes.${value}`),
        }))}
      />
      <Column gap="xs">
        <TextField
          control={control}
          name="sessionLabel"
          label={t('registrations.session')}
          placeholder={t('registrations.sessionPlaceholder')}
        />
        <ChoiceChips
          options={suggestions}
          value={sessionLabel}
          onChange={label =>
            form.setValue('sessionLabel', label, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </Column>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        kind="name"
      />
      <FieldRow>
        <TextField
          control={control}
          name="phone"
          label={t('common.phone')}
          kind="phone"
        />
        <TextField
          control={control}
          name="age"
          label={t('registrations.age')}
          placeholder={t('common.optional')}
          kind="integer"
        />
      </FieldRow>
    </FormLayout>
  );
}
