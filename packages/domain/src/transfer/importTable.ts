import { detectColumns, type ColumnMapping } from './importColumns';
import { groupBy } from '../core/arrays';
import { AppError } from '../errors';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;
/** The header is among this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** A number is a workbook's numeric cell, which has no separators to interpret. */
export type SheetCell = string | number;

export interface ImportRow {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: readonly SheetCell[];
  /** An unquoted separator has shifted the cells. */
  hasExtraCells: boolean;
}

export interface ImportTable {
  /** One per column; blank where the file has none. */
  headers: string[];
  /** The non-empty rows under the header. */
  rows: ImportRow[];
  detectedMapping: ColumnMapping;
}

type SheetRows = readonly (readonly SheetCell[])[];

const isFilled = (cell: SheetCell) => typeof cell === 'number' || cell.trim() !== '';

/** Returns the first of the values with the highest score. */
export function findHighestScoring<Value>(
  values: readonly Value[],
  getScore: (value: Value) => number,
): Value | undefined {
  const scores = values.map(getScore);
  return values[scores.indexOf(Math.max(...scores))];
}

/** Recognised headers count first, and filled cells break a tie. One recognised word can be a title or a name. */
function scoreHeader(cells: readonly SheetCell[]): number {
  const fieldCount = Object.keys(detectColumns(cells.map(String))).length;
  return (fieldCount > 1 ? fieldCount * 1000 : 0) + cells.filter(isFilled).length;
}

const findHeader = (sheet: SheetRows) =>
  findHighestScoring(sheet.slice(0, HEADER_SEARCH_ROW_COUNT), scoreHeader) ?? [];

/** How much `sheet` looks like a catalog, to choose among a workbook's sheets or a text's separators. */
export const scoreSheet = (sheet: SheetRows) => scoreHeader(findHeader(sheet));

function getCommonCellCount(rows: readonly Pick<ImportRow, 'cells'>[]): number {
  const groups = [...groupBy(rows, ({ cells }) => cells.length)];
  return findHighestScoring(groups, ([, group]) => group.length)?.[0] ?? 0;
}

/** Finds the header under any title rows. Throws an AppError for a sheet with no rows or too many. */
export function buildImportTable(sheet: SheetRows): ImportTable {
  const header = findHeader(sheet);
  const detectedMapping = detectColumns(header.map(String));
  const hasHeader =
    Object.keys(detectedMapping).length > 1 ||
    !header.some((cell) => /^[$\d.,]+$/.test(`${cell}`.trim()));
  const firstRow = hasHeader ? sheet.indexOf(header) + 2 : 1;

  const rows = sheet
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ row, cells }) => row >= firstRow && cells.some(isFilled));
  const lastRow = rows.at(-1)?.row;
  if (lastRow === undefined) throw new AppError('file_empty');
  if (lastRow - firstRow >= MAX_IMPORT_ROW_COUNT) throw new AppError('file_too_many_rows');

  // Some programs end every row but the header with a separator.
  const maxCellCount = Math.max(header.length, getCommonCellCount(rows));
  return {
    headers: header.map((cell) => (hasHeader ? String(cell).trim() : '')),
    detectedMapping: hasHeader ? detectedMapping : {},
    rows: rows.map(({ row, cells }) => ({
      row,
      cells,
      hasExtraCells: cells.length > maxCellCount || cells.slice(header.length).some(isFilled),
    })),
  };
}
