import {
  detectColumns,
  hasMainColumns,
  type ColumnMapping,
  type ImportKind,
} from './importColumns';
import { formatCount } from '../catalog/productLists';
import { groupBy } from '../core/arrays';
import { AppError } from '../core/errors';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;
/** Products are saved in batches, whereas a customer takes up to three outbox items. */
export const MAX_IMPORT_ROW_COUNTS: Record<ImportKind, number> = {
  products: 50_000,
  customers: 3_000,
};
/** The header is among this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export const createRowLimitError = (kind: ImportKind) =>
  new AppError('file_too_many_rows', {
    parameters: { limit: formatCount(MAX_IMPORT_ROW_COUNTS[kind]) },
  });

/** A number is a workbook's numeric cell, which has no separators to interpret. */
export type SheetCell = string | number;

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: readonly SheetCell[];
}

export interface ImportRow extends SheetRow {
  /** An unquoted separator has shifted the cells. */
  hasExtraCells: boolean;
}

export interface ImportTable {
  kind: ImportKind;
  /** One per column; blank where the file has none. */
  headers: string[];
  /** The non-empty rows under the header. */
  rows: ImportRow[];
  detectedMapping: ColumnMapping;
  /** The other sheets of a workbook that have the main columns. */
  unreadSheetNames: string[];
}

/** The non-empty rows of a sheet. */
type Sheet = readonly SheetRow[];

export const isFilledCell = (cell: SheetCell) => typeof cell === 'number' || cell.trim() !== '';

/** Returns the first of the values with the highest score. */
export function findHighestScoring<Value>(
  values: readonly Value[],
  getScore: (value: Value) => number,
): Value | undefined {
  const scores = values.map(getScore);
  return values[scores.indexOf(Math.max(...scores))];
}

/** Recognised headers count first, and filled cells break a tie. One recognised word can be a title or a name. */
function scoreHeader({ cells }: SheetRow, kind: ImportKind): number {
  const fieldCount = Object.keys(detectColumns(cells.map(String), kind)).length;
  return (fieldCount > 1 ? fieldCount * 1000 : 0) + cells.filter(isFilledCell).length;
}

const findHeader = (sheet: Sheet, kind: ImportKind): SheetRow =>
  findHighestScoring(sheet.slice(0, HEADER_SEARCH_ROW_COUNT), (row) => scoreHeader(row, kind)) ?? {
    row: 0,
    cells: [],
  };

/** How much `sheet` looks like a list of `kind`, to choose among a workbook's sheets or a text's separators. */
export const scoreSheet = (sheet: Sheet, kind: ImportKind) =>
  scoreHeader(findHeader(sheet, kind), kind);

export const isImportableSheet = (sheet: Sheet, kind: ImportKind) =>
  hasMainColumns(detectColumns(findHeader(sheet, kind).cells.map(String), kind), kind);

/** `Artículo` and `Producto` head the codes in some files, and the names are then under `Descripción`. */
function detectMapping(headers: string[], rows: Sheet, kind: ImportKind) {
  const mapping = detectColumns(headers, kind);
  const { name: nameIndex } = mapping;
  if (nameIndex === undefined) return mapping;
  const codeRows = rows.filter(({ cells }) => /^\d+$/.test(`${cells[nameIndex]}`.trim()));
  if (codeRows.length <= rows.length / 2) return mapping;
  const codeMapping = detectColumns(
    headers.map((header, columnIndex) => (columnIndex === nameIndex ? 'codigo' : header)),
    kind,
  );
  return codeMapping.name === undefined ? mapping : codeMapping;
}

/** A printed list can repeat its columns side by side. */
function hasSeveralTables(headers: string[], { name, price, debt }: ColumnMapping): boolean {
  return [name, price ?? debt].every(
    (columnIndex) =>
      columnIndex !== undefined && headers.includes(headers[columnIndex] ?? '', columnIndex + 1),
  );
}

/** Some programs end every row but the header with a separator, so the usual cell count is also allowed. */
function markExtraCells(rows: Sheet, headerLength: number): ImportRow[] {
  const groups = [...groupBy(rows, ({ cells }) => cells.length)];
  const usualCellCount = findHighestScoring(groups, ([, group]) => group.length)?.[0] ?? 0;
  const maxCellCount = Math.max(headerLength, usualCellCount);
  return rows.map(({ row, cells }) => ({
    row,
    cells,
    hasExtraCells: cells.length > maxCellCount || cells.slice(headerLength).some(isFilledCell),
  }));
}

/** Finds the header under any title rows. Throws an AppError for a sheet with no rows, too many, or several tables. */
export function buildImportTable(
  sheet: Sheet,
  kind: ImportKind,
  unreadSheetNames: string[] = [],
): ImportTable {
  const header = findHeader(sheet, kind);
  const headerTexts = header.cells.map((cell) => String(cell).trim());
  const hasHeader =
    Object.keys(detectColumns(headerTexts, kind)).length > 1 ||
    !headerTexts.some((text) => /^[$\d.,]+$/.test(text));
  // A printed report repeats its header on every page.
  const isRepeatedHeader = ({ cells }: SheetRow) =>
    headerTexts.every((text, columnIndex) => String(cells[columnIndex] ?? '').trim() === text);
  const rows = hasHeader
    ? sheet.filter((sheetRow) => sheetRow.row > header.row && !isRepeatedHeader(sheetRow))
    : sheet;
  if (rows.length === 0) throw new AppError('file_empty');
  if (rows.length > MAX_IMPORT_ROW_COUNTS[kind]) throw createRowLimitError(kind);

  const headers = headerTexts.map((text) => (hasHeader ? text : ''));
  const detectedMapping = detectMapping(headers, rows, kind);
  if (hasSeveralTables(headers, detectedMapping)) throw new AppError('file_several_tables');
  return {
    kind,
    headers,
    detectedMapping,
    unreadSheetNames,
    rows: markExtraCells(rows, headers.length),
  };
}
