import { detectColumns, hasRequiredColumns, type ColumnMapping } from './importColumns';
import { groupBy } from '../core/arrays';
import { AppError } from '../core/errors';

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
  /** The other sheets of a workbook that have a name and a price column. */
  unreadSheetNames: string[];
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

export const isCatalogSheet = (sheet: SheetRows) =>
  hasRequiredColumns(detectColumns(findHeader(sheet).map(String)));

/** `Artículo` and `Producto` head the codes in some files, and the names are then under `Descripción`. */
function detectMapping(headers: string[], rows: readonly Pick<ImportRow, 'cells'>[]) {
  const mapping = detectColumns(headers);
  const { name: nameIndex } = mapping;
  if (nameIndex === undefined) return mapping;
  const codeRows = rows.filter(({ cells }) => /^\d+$/.test(`${cells[nameIndex]}`.trim()));
  if (codeRows.length <= rows.length / 2) return mapping;
  const codeMapping = detectColumns(
    headers.map((header, columnIndex) => (columnIndex === nameIndex ? 'codigo' : header)),
  );
  return codeMapping.name === undefined ? mapping : codeMapping;
}

/** A printed price list can repeat its columns side by side. */
function hasSeveralTables(headers: string[], { name, price }: ColumnMapping): boolean {
  return [name, price].every(
    (columnIndex) =>
      columnIndex !== undefined && headers.includes(headers[columnIndex] ?? '', columnIndex + 1),
  );
}

function getCommonCellCount(rows: readonly Pick<ImportRow, 'cells'>[]): number {
  const groups = [...groupBy(rows, ({ cells }) => cells.length)];
  return findHighestScoring(groups, ([, group]) => group.length)?.[0] ?? 0;
}

/** Finds the header under any title rows. Throws an AppError for a sheet with no rows, too many, or several tables. */
export function buildImportTable(sheet: SheetRows, unreadSheetNames: string[] = []): ImportTable {
  const header = findHeader(sheet);
  const hasHeader =
    Object.keys(detectColumns(header.map(String))).length > 1 ||
    !header.some((cell) => /^[$\d.,]+$/.test(`${cell}`.trim()));
  const firstRow = hasHeader ? sheet.indexOf(header) + 2 : 1;

  const rows = sheet
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ row, cells }) => row >= firstRow && cells.some(isFilled));
  const lastRow = rows.at(-1)?.row;
  if (lastRow === undefined) throw new AppError('file_empty');
  if (lastRow - firstRow >= MAX_IMPORT_ROW_COUNT) throw new AppError('file_too_many_rows');

  const headers = header.map((cell) => (hasHeader ? String(cell).trim() : ''));
  const detectedMapping = detectMapping(headers, rows);
  if (hasSeveralTables(headers, detectedMapping)) throw new AppError('file_several_tables');

  // Some programs end every row but the header with a separator.
  const maxCellCount = Math.max(header.length, getCommonCellCount(rows));
  return {
    headers,
    detectedMapping,
    unreadSheetNames,
    rows: rows.map(({ row, cells }) => ({
      row,
      cells,
      hasExtraCells: cells.length > maxCellCount || cells.slice(header.length).some(isFilled),
    })),
  };
}
