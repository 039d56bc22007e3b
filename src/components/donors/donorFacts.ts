import { t } from 'i18next';

import type { DonorRead } from '../../api/schema';
import { formatPhone } from '../../utils/phones';

/** Returns the donor's details that are on record. */
export function getDonorFacts({
  phone,
  email,
  address,
  taxId,
  taxIdType,
}: DonorRead) {
  const facts = [
    { label: t('common.phone'), value: phone && formatPhone(phone) },
    { label: t('common.email'), value: email },
    { label: t('common.address'), value: address },
    { label: t(`donors.taxIdTypes.${taxIdType ?? 'pan'}`), value: taxId },
  ];
  return facts.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}
