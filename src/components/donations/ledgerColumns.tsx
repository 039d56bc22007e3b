import { t } from 'i18next';

import { getLedgerSource, type LedgerFilter } from '../../api/donations';
import type { DonationRead } from '../../api/schema';
import type { ExportSpec } from '../../exports/writeExport';
import { formatDate } from '../../utils/dateFormats';
import type { TableColumns } from '../ui';
import { DonationAmount, getDonorLabel, ReceiptStatus } from './DonationRow';

export function getLedgerColumns(): TableColumns<DonationRead> {
  return [
    { title: t('donations.donor'), width: 150, render: getDonorLabel },
    {
      title: t('common.date'),
      width: 104,
      render: donation => formatDate(donation.date),
    },
    {
      title: t('donations.amount'),
      width: 104,
      isNumeric: true,
      render: donation => (
        <DonationAmount donation={donation} variant="small" />
      ),
    },
    {
      title: t('donations.method'),
      width: 88,
      render: donation => t(`donations.methods.${donation.method}`),
    },
    {
      title: t('donations.campaign'),
      width: 140,
      render: donation => donation.campaignTitle ?? t('donations.noCampaign'),
    },
    {
      title: t('donations.receiptNumber'),
      width: 136,
      render: donation => <ReceiptStatus donation={donation} />,
    },
  ];
}

export function getLedgerExport(
  filter: LedgerFilter,
): Omit<ExportSpec<DonationRead>, 'format'> {
  const source = getLedgerSource(filter);
  const getCountedAmount = (donation: DonationRead) =>
    donation.voided ? null : donation.amount;
  return {
    fileName: ['donations', filter.dateFrom, filter.dateTo]
      .filter(Boolean)
      .join('_'),
    rows: source,
    reconciliation: {
      getAmount: getCountedAmount,
      fetchTotals: async signal =>
        (await source.fetchPage({ limit: 1 }, signal)).totals,
    },
    columns: [
      { title: t('common.date'), getValue: donation => donation.date },
      { title: t('donations.donor'), getValue: getDonorLabel },
      // A voided amount has its own column, so that summing this one gives the ledger's total.
      {
        title: t('donations.amount'),
        getValue: donation => ({ paise: getCountedAmount(donation) ?? 0 }),
      },
      {
        title: t('donations.method'),
        getValue: donation => t(`donations.methods.${donation.method}`),
      },
      {
        title: t('donations.campaign'),
        getValue: donation => donation.campaignTitle,
      },
      {
        title: t('donations.receiptNumber'),
        getValue: donation => donation.receiptNo,
      },
      {
        title: t('donations.paperReceiptNumber'),
        getValue: donation => donation.paperReceiptNo,
      },
      {
        title: t('donations.paymentReference'),
        getValue: donation => donation.paymentReference,
      },
      {
        title: t('donations.type'),
        getValue: donation => t(`donations.types.${donation.donationType}`),
      },
      { title: t('common.email'), getValue: donation => donation.donorEmail },
      {
        title: t('donations.taxId'),
        getValue: donation => donation.donorTaxId,
      },
      {
        title: t('donations.recordedBy'),
        getValue: donation => donation.createdByName,
      },
      {
        title: t('common.status'),
        getValue: donation => (donation.voided ? t('donations.voided') : null),
      },
      {
        title: t('donations.voidedAmount'),
        getValue: donation =>
          donation.voided ? { paise: donation.amount } : null,
      },
      {
        title: t('donations.void.reason'),
        getValue: donation => donation.voidReason,
      },
    ],
  };
}
