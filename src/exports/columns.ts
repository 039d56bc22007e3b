/** Text stays text in a spreadsheet. `{ paise }` becomes a number of rupees with two decimals. */
export type Cell = string | number | { paise: number } | null | undefined;

export type ExportColumn<Row> = {
  title: string;
  getValue(row: Row, rowIndex: number): Cell;
};

/** Receives rows a page at a time. */
export interface TableWriter {
  appendRows(rows: Cell[][]): Promise<void>;
  share(): Promise<void>;
}
