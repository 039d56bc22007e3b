import type { CellObject } from 'xlsx';
import { utils, write } from 'xlsx/dist/xlsx.mini.min';

import type { Files } from '../adapters/types';
import type { Cell, TableWriter } from './columns';

const XLSX_MIME =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const COLUMN_WIDTH = 22;

function buildCell(cell: Cell): CellObject | null {
  if (typeof cell === 'string') {
    return { t: 's', v: cell };
  }
  if (typeof cell === 'number') {
    return { t: 'n', v: cell };
  }
  return cell ? { t: 'n', v: cell.paise / 100, z: '0.00' } : null;
}

/** A workbook is one ZIP file, so its rows stay in memory until `share`. */
export async function createXlsxWriter(
  files: Files,
  baseName: string,
): Promise<TableWriter> {
  const sheetRows: (CellObject | null)[][] = [];
  return {
    async appendRows(rows) {
      rows.forEach(row => sheetRows.push(row.map(buildCell)));
    },
    async share() {
      const sheet = utils.aoa_to_sheet(sheetRows);
      sheet['!cols'] = sheetRows[0]?.map(() => ({ wch: COLUMN_WIDTH }));
      const workbook = utils.book_new();
      utils.book_append_sheet(workbook, sheet, 'Nyas');
      // Shared strings are the form that every spreadsheet reads as text.
      const buffer: ArrayBuffer = write(workbook, {
        type: 'array',
        bookSST: true,
        compression: true,
      });
      await files.share(
        await files.writeBytes(`${baseName}.xlsx`, new Uint8Array(buffer)),
        XLSX_MIME,
      );
    },
  };
}
