import { t } from 'i18next';

import type { LedgerColumn, LedgerField } from '../../api/schema';

const LETTER_COUNT = 26;

/** Gives `field` to the column at `index`, and takes it from the column that had it. */
export function assignField(
  columns: LedgerColumn[],
  index: number,
  field: LedgerField | null,
): LedgerColumn[] {
  return columns.map(column => {
    if (column.index === index) {
      return { ...column, field };
    }
    return column.field === field ? { ...column, field: null } : column;
  });
}

export function buildColumnMapping(columns: LedgerColumn[]) {
  return Object.fromEntries(
    columns.flatMap(({ field, index }) => (field ? [[field, index]] : [])),
  );
}

/** The heading, or else the spreadsheet's own name, such as "Column C". */
export function getColumnTitle({ heading, index }: LedgerColumn): string {
  return (
    heading ||
    t('ledgerImport.columns.unnamed', { letters: formatColumnLetters(index) })
  );
}

function formatColumnLetters(index: number): string {
  const prefix =
    index < LETTER_COUNT
      ? ''
      : formatColumnLetters(Math.floor(index / LETTER_COUNT) - 1);
  return (
    prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT))
  );
}
