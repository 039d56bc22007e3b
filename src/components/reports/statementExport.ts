import { fetchReadiness, getStatementRowSource } from '../../api/reports';
import type { StatementRow } from '../../api/schema';
import type { ExportColumn } from '../../exports/columns';
import type { ExportSpec } from '../../exports/writeExport';
import { formatTaxYear } from '../../utils/dateFormats';

// The portal's template fixes these titles, so they are not translated.
const COLUMNS: ExportColumn<StatementRow>[] = [
  { title: 'Sr. No.', getValue: (_, rowIndex) => rowIndex + 1 },
  { title: 'Pre Acknowledgement Number', getValue: () => null },
  { title: 'ID Code', getValue: row => row.idCode },
  { title: 'Unique Identification Number', getValue: row => row.taxId },
  { title: 'Section Code', getValue: row => row.sectionCode },
  {
    title: 'Unique Registration Number (URN)',
    getValue: row => row.approvalNumber,
  },
  {
    title: 'Date of Issuance of Unique Registration Number',
    getValue: row => row.approvalIssueDate,
  },
  { title: 'Name of donor', getValue: row => row.donorName },
  { title: 'Address of donor', getValue: row => row.donorAddress },
  { title: 'Donation Type', getValue: row => row.donationType },
  { title: 'Mode of receipt', getValue: row => row.mode },
  {
    title: 'Amount of donation (Indian rupees)',
    getValue: row => ({ paise: row.amount }),
  },
];

export function getStatementExport(
  taxYear: number,
  form: string,
): ExportSpec<StatementRow> {
  return {
    fileName: `form-${form}_${formatTaxYear(taxYear)}`,
    format: 'csv',
    columns: COLUMNS,
    rows: getStatementRowSource(taxYear),
    reconciliation: {
      getAmount: row => row.amount,
      getCount: row => row.donationCount,
      fetchTotals: async signal =>
        (await fetchReadiness(taxYear, signal)).ready,
    },
  };
}
