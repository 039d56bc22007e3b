import { t } from 'i18next';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { getDonorSource, useDonor } from '../../api/donors';
import { usePagedQuery } from '../../api/hooks';
import type { DonorRead } from '../../api/schema';
import { formatPhone } from '../../utils/phones';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import {
  ActionRow,
  Avatar,
  Button,
  Column,
  Field,
  icons,
  ListRow,
  Notice,
  RowGroup,
  TextField,
} from '../ui';
import { DonorDetailFields } from './DonorDetailFields';
import { EMPTY_DONOR_DETAILS, type DonationForm } from './schema';

const MIN_SEARCH_LENGTH = 2;
const MAX_SUGGESTIONS = 4;

type Props = { form: DonationForm };

/** Picks a known donor from suggestions, or takes a new donor's details. */
export function DonorSection({ form }: Props) {
  const [donorId, isDonationBox] = useWatch({
    control: form.control,
    name: ['donorId', 'isDonationBox'],
  });
  if (isDonationBox) {
    return null;
  }
  return donorId ? (
    <ChosenDonor form={form} donorId={donorId} />
  ) : (
    <NewDonor form={form} />
  );
}

function setDonor(
  form: DonationForm,
  donorId: string | null,
  donorName: string,
) {
  // Details typed for one person must not be added to another.
  const values = {
    ...form.getValues(),
    ...EMPTY_DONOR_DETAILS,
    donorId,
    donorName,
  };
  form.reset(values, { keepDefaultValues: true });
}

function describeDonor(donor: DonorRead): string {
  const facts = [
    donor.phone ? formatPhone(donor.phone) : (donor.email ?? donor.address),
    donor.taxIdType &&
      t('donationForm.idOnFile', {
        idType: t(`donors.taxIdTypes.${donor.taxIdType}`),
      }),
    t('donations.count', { count: donor.donationCount }),
  ];
  return facts.filter(Boolean).join(' · ');
}

function NewDonor({ form }: Props) {
  const [hasDetails, setHasDetails] = useState(false);
  return (
    <>
      <Column gap="xs">
        <TextField
          control={form.control}
          name="donorName"
          label={t('donations.donor')}
          placeholder={t('donationForm.donorPlaceholder')}
          kind="name"
        />
        {!hasDetails && (
          <DonorSuggestions
            form={form}
            onAddDonor={() => setHasDetails(true)}
          />
        )}
      </Column>
      {hasDetails && <DonorDetailFields form={form} />}
    </>
  );
}

function DonorSuggestions({
  form,
  onAddDonor,
}: Props & { onAddDonor(): void }) {
  const name = useWatch({ control: form.control, name: 'donorName' }).trim();
  const search = useDebouncedValue(name);
  const donors = usePagedQuery({
    ...getDonorSource({ search }),
    enabled: search.length >= MIN_SEARCH_LENGTH,
  }).data;
  if (name.length < MIN_SEARCH_LENGTH) {
    return null;
  }
  return (
    <RowGroup>
      {donors?.slice(0, MAX_SUGGESTIONS).map(donor => (
        <ListRow
          key={donor.id}
          leading={<Avatar name={donor.name} size={36} />}
          title={donor.name}
          subtitle={describeDonor(donor)}
          onPress={() => setDonor(form, donor.id, donor.name)}
        />
      ))}
      <ActionRow
        icon={icons.UserPlus}
        label={t('donationForm.addDonor', { name })}
        onPress={onAddDonor}
      />
    </RowGroup>
  );
}

function ChosenDonor({ form, donorId }: Props & { donorId: string }) {
  const donor = useDonor(donorId).data;
  const [hasDetails, setHasDetails] = useState(false);
  const name = donor?.name ?? form.getValues('donorName');
  const lacksDetails =
    donor && !(donor.taxId && donor.address && donor.phone && donor.email);
  return (
    <>
      <Field label={t('donations.donor')}>
        <RowGroup>
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={donor && describeDonor(donor)}
            actions={
              <Button
                variant="link"
                label={t('donationForm.changeDonor')}
                onPress={() => setDonor(form, null, '')}
              />
            }
          />
          {lacksDetails && !hasDetails && (
            <ActionRow
              icon={icons.Plus}
              label={t('donationForm.addMissingDetails')}
              onPress={() => setHasDetails(true)}
            />
          )}
        </RowGroup>
      </Field>
      {donor?.isForeignSource && (
        <Notice
          tone="warning"
          message={t('donationForm.foreignSourceWarning')}
        />
      )}
      {hasDetails && <DonorDetailFields form={form} donor={donor} />}
    </>
  );
}
