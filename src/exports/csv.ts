/** RFC 4180 in UTF-8, with a byte order mark so that Excel reads Indian scripts. */
import type { Files } from '../adapters/types';
import { formatDecimalRupees } from '../utils/numbers';
import type { Cell, TableWriter } from './columns';

const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^[=+\-@\t\r]/;

function formatCell(cell: Cell): string {
  if (typeof cell === 'string') {
    const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
    // Semicolons and tabs are quoted too, since some spreadsheets split on them.
    return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
  }
  if (typeof cell === 'number') {
    return String(cell);
  }
  return cell ? formatDecimalRupees(cell.paise) : '';
}

export function formatCsvRows(rows: Cell[][]): string {
  return rows.map(row => `${row.map(formatCell).join(',')}\r\n`).join('');
}

export async function createCsvWriter(
  files: Files,
  baseName: string,
): Promise<TableWriter> {
  const file = await files.writeText(`${baseName}.csv`, BYTE_ORDER_MARK);
  return {
    appendRows: rows => files.appendText(file, formatCsvRows(rows)),
    share: () => files.share(file, 'text/csv'),
  };
}
