import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampaigns } from '../../api/campaigns';
import { donationTypeValues, type PaymentMethod } from '../../api/schema';
import { getToday } from '../../utils/dates';
import {
  Button,
  ChipsField,
  DateField,
  EnumField,
  FieldRow,
  icons,
  SelectField,
  SwitchField,
  TextField,
} from '../ui';
import type { DonationForm } from './schema';

// In order of how often the counter uses them.
const METHODS: PaymentMethod[] = ['cash', 'upi', 'bank', 'cheque', 'online'];

export function PaymentFields({ form }: { form: DonationForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const initialValues = form.formState.defaultValues;
  const [showsMore, setShowsMore] = useState(
    Boolean(
      initialValues?.isDonationBox ||
      initialValues?.paperReceiptNo ||
      initialValues?.donationType !== 'general',
    ),
  );
  const campaigns =
    useCampaigns().data?.filter(
      ({ id, active }) => active || id === initialValues?.campaignId,
    ) ?? [];
  const campaignOptions = campaigns.map(({ id, title }) => ({
    value: id,
    label: title,
  }));

  return (
    <>
      <ChipsField
        control={control}
        name="method"
        label={t('donations.paidBy')}
        options={METHODS.map(value => ({
          value,
          label: t(`donations.methods.${value}`),
        }))}
      />
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label={t('common.date')}
          maximumDate={getToday()}
        />
        <SelectField
          control={control}
          name="campaignId"
          label={t('donations.campaign')}
          options={[
            { value: null, label: t('donations.noCampaign') },
            ...campaignOptions,
          ]}
        />
      </FieldRow>
      <TextField
        control={control}
        name="paymentReference"
        label={t('donations.paymentReference')}
        placeholder={t('donationForm.referencePlaceholder')}
        kind="code"
      />
      {showsMore ? (
        <>
          <SwitchField
            control={control}
            name="isDonationBox"
            label={t('donationForm.donationBox')}
            hint={t('donationForm.donationBoxHint')}
          />
          <TextField
            control={control}
            name="paperReceiptNo"
            label={t('donations.paperReceiptNumber')}
            hint={t('donationForm.paperReceiptHint')}
            kind="code"
          />
          <EnumField
            control={control}
            name="donationType"
            label={t('donations.type')}
            hint={t('donationForm.typeHint')}
            options={donationTypeValues.map(value => ({
              value,
              label: t(`donations.types.${value}`),
            }))}
          />
        </>
      ) : (
        <Button
          variant="link"
          icon={icons.ChevronDown}
          label={t('donationForm.moreOptions')}
          onPress={() => setShowsMore(true)}
        />
      )}
    </>
  );
}
