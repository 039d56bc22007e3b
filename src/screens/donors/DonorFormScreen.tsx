import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDonor, useUpdateDonor } from '../../api/donors';
import fieldLimits from '../../api/fieldLimits.json';
import { taxIdTypeValues, type DonorRead } from '../../api/schema';
import {
  EnumField,
  FieldRow,
  FormLayout,
  Note,
  QueryView,
  Screen,
  showToast,
  SwitchField,
  TextField,
  useZodForm,
} from '../../components/ui';
import { formatPhone } from '../../utils/phones';
import { buildOptionalText, buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.DonorUpdate;
const schema = z.object({
  name: buildRequiredText(limits.name),
  phone: buildOptionalText(limits.phone),
  email: buildOptionalText(limits.email),
  address: buildOptionalText(limits.address),
  taxIdType: z.enum(taxIdTypeValues),
  taxId: buildOptionalText(limits.taxId),
  isForeignSource: z.boolean(),
});

export function DonorFormScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const query = useDonor(route.params.id);
  // The form starts from current details, so that saving does not bring back outdated ones.
  const [initialDonor, setInitialDonor] = useState<DonorRead>();
  if (!initialDonor && query.data && !query.isFetching) {
    setInitialDonor(query.data);
  }
  if (initialDonor) {
    return <DonorForm donor={initialDonor} />;
  }
  return (
    <Screen title={t('donors.edit')} leading="close" fill="surface">
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}

function DonorForm({ donor }: { donor: DonorRead }) {
  const { t } = useTranslation();
  const updateDonor = useUpdateDonor();
  const form = useZodForm(schema, {
    name: donor.name,
    phone: formatPhone(donor.phone ?? ''),
    email: donor.email ?? '',
    address: donor.address ?? '',
    taxIdType: donor.taxIdType ?? 'pan',
    taxId: donor.taxId ?? '',
    isForeignSource: donor.isForeignSource,
  });
  const { control } = form;

  async function save(values: z.output<typeof schema>) {
    await updateDonor.mutateAsync({ ...values, id: donor.id });
    showToast(t('donors.saved'));
  }

  return (
    <FormLayout
      title={t('donors.edit')}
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
        kind="email"
      />
      <TextField
        control={control}
        name="address"
        label={t('common.address')}
        multiline
      />
      <FieldRow>
        <EnumField
          control={control}
          name="taxIdType"
          label={t('donors.taxIdType')}
          options={taxIdTypeValues.map(value => ({
            value,
            label: t(`donors.taxIdTypes.${value}`),
          }))}
        />
        <TextField
          control={control}
          name="taxId"
          label={t('donations.taxId')}
          kind="code"
        />
      </FieldRow>
      <SwitchField
        control={control}
        name="isForeignSource"
        label={t('donors.foreignSource')}
        hint={t('donors.foreignSourceHint')}
      />
      <Note message={t('receipts.trust.frozen')} />
    </FormLayout>
  );
}
