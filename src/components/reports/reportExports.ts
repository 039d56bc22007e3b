import { t } from 'i18next';

import { getRegisterSource } from '../../api/reports';
import type {
  CampaignTotals,
  DayReport,
  DonationTotals,
  MethodTotals,
  MonthTotals,
  RecorderTotals,
  RegisterEntry,
} from '../../api/schema';
import type { ExportColumn } from '../../exports/columns';
import type { ExportSpec } from '../../exports/writeExport';
import { formatDate, formatTaxYear } from '../../utils/dateFormats';
import { splitInstant } from '../../utils/dates';

type ReportExport<Row> = Omit<ExportSpec<Row>, 'format'>;

export const getCampaignLabel = (item: CampaignTotals) =>
  item.campaignTitle ?? t('donations.noCampaign');

export const getMethodLabel = (item: MethodTotals | RegisterEntry) =>
  t(`donations.methods.${item.method}`);

export const getRecorderLabel = (recorder: RecorderTotals) =>
  recorder.userName ?? t('reports.day.imported');

export function getTotalColumns(): ExportColumn<DonationTotals>[] {
  return [
    { title: t('reports.donationCount'), getValue: row => row.donationCount },
    {
      title: t('donations.amount'),
      getValue: row => ({ paise: row.totalAmount }),
    },
  ];
}

export function getMonthExport(
  rows: MonthTotals[],
  taxYear: number,
): ReportExport<MonthTotals> {
  const year = formatTaxYear(taxYear - 1);
  return {
    fileName: `by-month_${formatTaxYear(taxYear)}`,
    rows,
    columns: [
      {
        title: t('reports.months.month'),
        getValue: row => formatDate(row.month, 'MMMM yyyy'),
      },
      ...getTotalColumns(),
      {
        title: `${t('reports.donationCount')} (${year})`,
        getValue: row => row.previousYear.donationCount,
      },
      {
        title: `${t('donations.amount')} (${year})`,
        getValue: row => ({ paise: row.previousYear.totalAmount }),
      },
    ],
  };
}

export function getCampaignExport(
  rows: CampaignTotals[],
  taxYear: number,
): ReportExport<CampaignTotals> {
  return {
    fileName: `by-campaign_${formatTaxYear(taxYear)}`,
    rows,
    columns: [
      { title: t('donations.campaign'), getValue: getCampaignLabel },
      ...getTotalColumns(),
    ],
  };
}

export function getMethodExport(
  rows: MethodTotals[],
  taxYear: number,
): ReportExport<MethodTotals> {
  return {
    fileName: `by-method_${formatTaxYear(taxYear)}`,
    rows,
    columns: [
      { title: t('donations.method'), getValue: getMethodLabel },
      ...getTotalColumns(),
    ],
  };
}

export function getDayExport(
  report: DayReport,
  date: string,
): ReportExport<MethodTotals & { recorder: RecorderTotals }> {
  return {
    fileName: `collection_${date}`,
    rows: report.recorders.flatMap(recorder =>
      recorder.methods.map(totals => ({ ...totals, recorder })),
    ),
    columns: [
      { title: t('common.date'), getValue: () => date },
      {
        title: t('donations.recordedBy'),
        getValue: row => getRecorderLabel(row.recorder),
      },
      { title: t('donations.method'), getValue: getMethodLabel },
      ...getTotalColumns(),
    ],
  };
}

export function getRegisterExport(
  taxYear: number,
): ReportExport<RegisterEntry> {
  const source = getRegisterSource(taxYear);
  const getCountedAmount = (entry: RegisterEntry) =>
    entry.voided ? null : entry.amount;
  return {
    fileName: `receipt-register_${formatTaxYear(taxYear)}`,
    rows: source,
    reconciliation: {
      getAmount: getCountedAmount,
      fetchTotals: async signal =>
        (await source.fetchPage({ limit: 1 }, signal)).totals,
    },
    columns: [
      {
        title: t('donations.receiptNumber'),
        getValue: entry => entry.receiptNo,
      },
      {
        title: t('reports.register.issuedOn'),
        getValue: entry => splitInstant(entry.receiptIssuedAt).date,
      },
      {
        title: t('reports.register.donationDate'),
        getValue: entry => entry.date,
      },
      { title: t('donations.donor'), getValue: entry => entry.donorName },
      { title: t('donations.method'), getValue: getMethodLabel },
      {
        title: t('donations.amount'),
        getValue: entry => ({ paise: getCountedAmount(entry) ?? 0 }),
      },
      {
        title: t('common.status'),
        getValue: entry => (entry.voided ? t('donations.voided') : null),
      },
      {
        title: t('donations.voidedAmount'),
        getValue: entry => (entry.voided ? { paise: entry.amount } : null),
      },
      {
        title: t('donations.void.reason'),
        getValue: entry => entry.voidReason,
      },
    ],
  };
}
