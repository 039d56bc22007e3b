import type { Files } from '../adapters/types';
import type { Page, PagedSource } from '../api/hooks';
import type { ExportColumn, TableWriter } from './columns';
import { createCsvWriter } from './csv';
import { createXlsxWriter } from './xlsx';

const EXPORT_PAGE_SIZE = 2000;
const MAX_ATTEMPTS = 3;

export type ExportFormat = 'csv' | 'xlsx';
export type LedgerTotals = { donationCount: number; totalAmount: number };

export type ExportSpec<Row> = {
  /** In ASCII, without an extension. */
  fileName: string;
  format: ExportFormat;
  columns: ExportColumn<Row>[];
  /** A list to page through, or rows that are already complete. */
  rows: PagedSource<Page<Row>> | Row[];
  /** Makes the export start again unless its rows add up to the server's totals. */
  reconciliation?: {
    /** Null for a row that counts in no total. */
    getAmount(row: Row): number | null;
    /** How many donations a row sums. The default is one. */
    getCount?(row: Row): number;
    fetchTotals(signal: AbortSignal): Promise<LedgerTotals | null>;
  };
};

export class LedgerChangedError extends Error {}

type Progress = { signal: AbortSignal; onProgress(rowCount: number): void };

/** Writes all rows. Each page reaches the writer before the next one is fetched. */
export async function writeExport<Row>(
  files: Files,
  spec: ExportSpec<Row>,
  progress: Progress,
): Promise<TableWriter> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
    const createWriter =
      spec.format === 'csv' ? createCsvWriter : createXlsxWriter;
    const writer = await createWriter(files, spec.fileName);
    await writer.appendRows([spec.columns.map(column => column.title)]);
    const written = await writePages(writer, spec, progress);
    const expected = await spec.reconciliation?.fetchTotals(progress.signal);
    if (
      !expected ||
      (expected.donationCount === written.donationCount &&
        expected.totalAmount === written.totalAmount)
    ) {
      return writer;
    }
  }
  throw new LedgerChangedError(
    `The rows differed from the server's totals in ${MAX_ATTEMPTS} attempts`,
  );
}

async function writePages<Row>(
  writer: TableWriter,
  { rows, columns, reconciliation }: ExportSpec<Row>,
  { signal, onProgress }: Progress,
): Promise<LedgerTotals> {
  const totals = { donationCount: 0, totalAmount: 0 };
  let rowCount = 0;
  let cursor: string | undefined;
  do {
    const page: Page<Row> = Array.isArray(rows)
      ? { items: rows, nextCursor: null }
      : await rows.fetchPage({ cursor, limit: EXPORT_PAGE_SIZE }, signal);
    await writer.appendRows(
      page.items.map((row, index) =>
        columns.map(column => column.getValue(row, rowCount + index)),
      ),
    );
    for (const row of page.items) {
      const amount = reconciliation?.getAmount(row) ?? null;
      totals.donationCount +=
        amount === null ? 0 : (reconciliation?.getCount?.(row) ?? 1);
      totals.totalAmount += amount ?? 0;
    }
    rowCount += page.items.length;
    onProgress(rowCount);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return totals;
}
