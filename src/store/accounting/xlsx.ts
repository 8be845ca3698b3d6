import { utils, write, type CellObject } from '@e965/xlsx';
import { DAY_MS } from '@marchante/domain';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Excel's serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

/** A string is stored as text, which no spreadsheet evaluates. Null is an empty cell. */
export type Cell = string | number | CellObject | null;

export interface Sheet {
  name: string;
  /** In characters. */
  columnWidths: number[];
  rows: Cell[][];
  /** The first row is a header, with Excel's filter buttons. */
  hasFilter?: boolean;
}

export type Column<Entry> = [header: string, width: number, getCell: (entry: Entry) => Cell];

export const createMoneyCell = (cents: number): Cell => ({ t: 'n', v: cents / 100, z: '#,##0.00' });

/** `localTime` is `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm:ss`. A serial number has no timezone to shift it. */
export function createDateCell(localTime: string): Cell {
  const hasTime = localTime.includes('T');
  return {
    t: 'n',
    v: Date.parse(hasTime ? `${localTime}Z` : localTime) / DAY_MS + UNIX_EPOCH_SERIAL,
    z: hasTime ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd',
  };
}

export function buildTableSheet<Entry>(
  name: string,
  entries: readonly Entry[],
  columns: Column<Entry>[],
): Sheet {
  return {
    name,
    hasFilter: true,
    columnWidths: columns.map(([, width]) => width),
    rows: [
      columns.map(([header]) => header),
      ...entries.map((entry) => columns.map(([, , getCell]) => getCell(entry))),
    ],
  };
}

/** In an .xlsx file `_x0041_` stands for "A", and SheetJS does not escape its underscore. */
const escapeText = (cell: Cell) =>
  typeof cell === 'string' ? cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') : cell;

export function writeWorkbook(sheets: readonly Sheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const { name, columnWidths, rows, hasFilter } of sheets) {
    const escapedRows = rows.map((row) => row.map(escapeText));
    const sheet = utils.aoa_to_sheet(escapedRows, { dense: true });
    sheet['!cols'] = columnWidths.map((wch) => ({ wch }));
    if (hasFilter && sheet['!ref']) sheet['!autofilter'] = { ref: sheet['!ref'] };
    utils.book_append_sheet(workbook, sheet, name);
  }
  // Without the shared string table, text is stored as if it were a formula's result.
  const options = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true } as const;
  return new Uint8Array(write(workbook, options));
}
