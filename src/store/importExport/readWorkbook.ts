import { read, type CellObject, type WorkSheet } from '@e965/xlsx';
import {
  AppError,
  buildImportTable,
  findHighestScoring,
  isFilledCell,
  isImportableSheet,
  scoreSheet,
  type ImportKind,
  type ImportTable,
  type SheetCell,
  type SheetRow,
} from '@marchante/domain';
import { unzipSync } from 'fflate';

/** The parser holds a workbook's inflated parts and all of its cells in memory at once. */
export const MAX_INFLATED_BYTE_COUNT = 40 * 1024 * 1024;
/** A sheet's non-empty rows times its non-empty columns. */
const MAX_CELL_COUNT = 4_000_000;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const hasSignature = (bytes: Uint8Array, signature: number[]) =>
  signature.every((byte, index) => bytes[index] === byte);

/** Extensions are unreliable: eleventa names a text file .xls. */
export const isWorkbook = (bytes: Uint8Array) =>
  hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, XLS_SIGNATURE);

/** Sums the sizes in the archive's directory, and inflates nothing. */
function getInflatedByteCount(bytes: Uint8Array): number {
  if (!hasSignature(bytes, ZIP_SIGNATURE)) return bytes.length;
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

function readCell(cell: CellObject | undefined): SheetCell {
  if (typeof cell?.v === 'string') return cell.v;
  const shownText = cell?.w ?? '';
  // A format can show leading zeros that the number lacks. Dates and errors keep their text too.
  return cell?.t === 'n' && !/^0\d+$/.test(shownText) ? Number(cell.v) : shownText;
}

/** Keeps only the non-empty rows and columns, so that a stray cell far away costs one row and one column. */
function readWorksheet(worksheet: WorkSheet): SheetRow[] {
  const filledRows: { row: number; cells: CellObject[] }[] = [];
  const filledColumnIndexes = new Set<number>();
  // Both arrays are sparse, and `Object.entries` skips their holes.
  for (const [rowKey, cells] of Object.entries<CellObject[]>(worksheet['!data'] ?? [])) {
    const filledEntries = Object.entries(cells).filter(([, cell]) => isFilledCell(readCell(cell)));
    for (const [columnKey] of filledEntries) filledColumnIndexes.add(Number(columnKey));
    if (filledEntries.length > 0) filledRows.push({ row: Number(rowKey) + 1, cells });
  }
  if (filledRows.length * filledColumnIndexes.size > MAX_CELL_COUNT)
    throw new AppError('file_too_large');

  const columnIndexes = [...filledColumnIndexes].sort((first, second) => first - second);
  return filledRows.map(({ row, cells }) => ({
    row,
    cells: columnIndexes.map((columnIndex) => readCell(cells[columnIndex])),
  }));
}

function parseWorksheets(bytes: Uint8Array): Record<string, WorkSheet> {
  try {
    if (getInflatedByteCount(bytes) > MAX_INFLATED_BYTE_COUNT) throw new AppError('file_too_large');
    return read(bytes, { dense: true, cellDates: true, cellHTML: false, cellFormula: false })
      .Sheets;
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('file_unreadable', { cause: error });
  }
}

/** Reads the sheet that looks most like a list of `kind`. */
export function readWorkbook(bytes: Uint8Array, kind: ImportKind): ImportTable {
  const sheets = Object.entries(parseWorksheets(bytes)).map(([name, worksheet]) => ({
    name,
    rows: readWorksheet(worksheet),
  }));
  const chosenSheet = findHighestScoring(sheets, ({ rows }) => scoreSheet(rows, kind));
  const unreadSheetNames = sheets
    .filter((sheet) => sheet !== chosenSheet && isImportableSheet(sheet.rows, kind))
    .map(({ name }) => name);
  return buildImportTable(chosenSheet?.rows ?? [], kind, unreadSheetNames);
}
