import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import {
  donationTypeValues,
  paymentMethodValues,
  taxIdTypeValues,
  type DonationCreate,
  type DonationRead,
} from '../../api/schema';
import { getToday } from '../../utils/dates';
import { formatAmount } from '../../utils/numbers';
import {
  buildAmount,
  buildOptionalText,
  buildText,
} from '../../utils/validation';

const limits = fieldLimits.DonationReenter;

export const donationSchema = z
  .object({
    amount: buildAmount(limits.amount),
    isDonationBox: z.boolean(),
    donorId: z.string().nullable(),
    donorName: buildOptionalText(limits.donorName),
    donorPhone: buildOptionalText(limits.donorPhone),
    donorEmail: buildOptionalText(limits.donorEmail),
    donorAddress: buildOptionalText(limits.donorAddress),
    donorTaxIdType: z.enum(taxIdTypeValues),
    donorTaxId: buildOptionalText(limits.donorTaxId),
    donorIsForeignSource: z.boolean(),
    method: z.enum(paymentMethodValues),
    date: z.string(),
    campaignId: z.string().nullable(),
    paymentReference: buildOptionalText(limits.paymentReference),
    donationType: z.enum(donationTypeValues),
    paperReceiptNo: buildOptionalText(limits.paperReceiptNo),
    isReentry: z.boolean(),
    voidReason: buildText(limits.voidReason),
  })
  .refine(values => values.isDonationBox || values.donorName, {
    path: ['donorName'],
    message: 'missing',
    when: () => true,
  })
  .refine(values => !values.isReentry || values.voidReason, {
    path: ['voidReason'],
    message: 'missing',
    when: () => true,
  });

export type DonationValues = z.output<typeof donationSchema>;
export type DonationForm = UseFormReturn<
  z.input<typeof donationSchema>,
  unknown,
  DonationValues
>;

export const EMPTY_DONOR_DETAILS = {
  donorPhone: '',
  donorEmail: '',
  donorAddress: '',
  donorTaxIdType: 'pan',
  donorTaxId: '',
  donorIsForeignSource: false,
} as const;

export function getDefaultValues(
  donation: DonationRead | undefined,
  isReentry: boolean,
): z.input<typeof donationSchema> {
  return {
    ...EMPTY_DONOR_DETAILS,
    amount: donation ? formatAmount(donation.amount) : '',
    isDonationBox: donation?.isDonationBox ?? false,
    donorId: donation?.donorId ?? null,
    donorName: donation?.donorName ?? '',
    method: donation?.method ?? 'upi',
    date: donation?.date ?? getToday(),
    campaignId: donation?.campaignId ?? null,
    paymentReference: donation?.paymentReference ?? '',
    donationType: donation?.donationType ?? 'general',
    paperReceiptNo: donation?.paperReceiptNo ?? '',
    isReentry,
    voidReason: '',
  };
}

/** Leaves out the donor of a donation box, whose fields the form hides. */
export function buildDonationBody(
  values: DonationValues,
): DonationCreate & { date: string } {
  const {
    amount,
    isDonationBox,
    method,
    date,
    campaignId,
    donationType,
    paperReceiptNo,
  } = values;
  const {
    donorId,
    donorName,
    donorPhone,
    donorEmail,
    donorAddress,
    donorTaxIdType,
    donorTaxId,
    donorIsForeignSource,
  } = values;
  return {
    amount,
    isDonationBox,
    method,
    date,
    campaignId,
    donationType,
    paperReceiptNo,
    paymentReference: values.paymentReference,
    ...(!isDonationBox && {
      donorId,
      donorName,
      donorPhone,
      donorEmail,
      donorAddress,
      donorTaxIdType,
      donorTaxId,
      donorIsForeignSource,
    }),
  };
}
