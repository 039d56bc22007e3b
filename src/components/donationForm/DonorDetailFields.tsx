import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { taxIdTypeValues, type DonorRead } from '../../api/schema';
import {
  EnumField,
  FieldRow,
  Note,
  Notice,
  SwitchField,
  TextField,
} from '../ui';
import type { DonationForm } from './schema';

/** The fields of a new donor, or those that a known `donor` lacks. */
export function DonorDetailFields({
  form: { control },
  donor,
}: {
  form: DonationForm;
  donor?: DonorRead;
}) {
  const { t } = useTranslation();
  const isForeignSource = useWatch({ control, name: 'donorIsForeignSource' });
  const taxIdTypes = taxIdTypeValues.map(value => ({
    value,
    label: t(`donors.taxIdTypes.${value}`),
  }));
  return (
    <>
      <Note message={t('donationForm.detailsHint')} />
      {!donor?.phone && (
        <TextField
          control={control}
          name="donorPhone"
          label={t('common.phone')}
          kind="phone"
        />
      )}
      {!donor?.email && (
        <TextField
          control={control}
          name="donorEmail"
          label={t('common.email')}
          kind="email"
        />
      )}
      {!donor?.address && (
        <TextField
          control={control}
          name="donorAddress"
          label={t('common.address')}
          multiline
        />
      )}
      {!donor?.taxId && (
        <FieldRow>
          <EnumField
            control={control}
            name="donorTaxIdType"
            label={t('donors.taxIdType')}
            options={taxIdTypes}
          />
          <TextField
            control={control}
            name="donorTaxId"
            label={t('donations.taxId')}
            kind="code"
          />
        </FieldRow>
      )}
      {!donor?.isForeignSource && (
        <SwitchField
          control={control}
          name="donorIsForeignSource"
          label={t('donors.foreignSource')}
          hint={t('donors.foreignSourceHint')}
        />
      )}
      {isForeignSource && (
        <Notice
          tone="warning"
          message={t('donationForm.foreignSourceWarning')}
        />
      )}
    </>
  );
}
