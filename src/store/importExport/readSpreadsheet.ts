import { read, type CellObject, type WorkSheet } from '@e965/xlsx';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import {
  AppError,
  buildImportTable,
  findHighestScoring,
  HEADER_SEARCH_ROW_COUNT,
  isCatalogSheet,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  scoreSheet,
  type ImportTable,
  type SheetCell,
} from '@marchante/domain';
import isUtf8 from 'isutf8';
import Papa from 'papaparse';

import type { PickedFile } from '@/services/files/types';

/** Parsing stops here: far enough past the limit to see that a file exceeds it. */
const MAX_PARSED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 1000;
const DELIMITERS = [',', ';', '\t', '|'];
/** The first bytes of .xlsx and .ods, and of .xls. Extensions mislead: eleventa names a text file .xls. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

function readCell(cell: CellObject | undefined): SheetCell {
  if (typeof cell?.v === 'string') return cell.v;
  const shownText = cell?.w ?? '';
  // A format can show leading zeros that the number lacks. Dates and errors keep their text too.
  return cell?.t === 'n' && !/^0\d+$/.test(shownText) ? Number(cell.v) : shownText;
}

function readWorksheet(worksheet: WorkSheet): SheetCell[][] {
  const rows: (CellObject[] | undefined)[] = Array.from(worksheet['!data'] ?? []);
  const length = rows.reduce((maxLength, cells) => Math.max(maxLength, cells?.length ?? 0), 0);
  return rows.map((cells) => Array.from({ length }, (_, index) => readCell(cells?.[index])));
}

function readSheets(bytes: Uint8Array) {
  try {
    const { Sheets } = read(bytes, {
      dense: true,
      cellDates: true,
      sheetRows: MAX_PARSED_ROW_COUNT,
    });
    return Object.entries(Sheets).map(([name, sheet]) => ({ name, rows: readWorksheet(sheet) }));
  } catch (error) {
    throw new AppError('file_unreadable', { cause: error });
  }
}

function readWorkbook(bytes: Uint8Array): ImportTable {
  const sheets = readSheets(bytes);
  const chosenSheet = findHighestScoring(sheets, ({ rows }) => scoreSheet(rows));
  const unreadSheets = sheets.filter(
    (sheet) => sheet !== chosenSheet && isCatalogSheet(sheet.rows),
  );
  return buildImportTable(
    chosenSheet?.rows ?? [],
    unreadSheets.map(({ name }) => name),
  );
}

/** Read as Windows-1252, the accents of Excel's Macintosh and MS-DOS formats are symbols inside words. */
const hasMisreadAccents = (text: string) =>
  !/[áíóúñÁÓÑ]/.test(text) && /[a-z][‡Ž‚„¢£¤¥]|[a-z][–—œ¡][a-z]/i.test(text);

function readDelimitedText(bytes: Uint8Array): SheetCell[][] {
  const isUtf8Text = isUtf8(bytes);
  // A byte order mark overrides the label, which covers Excel's UTF-16.
  const text = legacyHookDecode(bytes, isUtf8Text ? 'utf-8' : 'windows-1252')
    .replace(/\r\n?/g, '\n')
    // Papa Parse takes a quote after a space as text.
    .replace(/(^|[,;\t|]) *("[^"]*(?:""[^"]*)*")/gm, '$1$2');
  if (/^%PDF|[\u0001-\u0008]/.test(text.slice(0, 1000))) throw new AppError('file_unreadable');
  if (!isUtf8Text && hasMisreadAccents(text)) throw new AppError('file_unsupported_encoding');

  const parseRows = (delimiter: string | undefined, preview: number) =>
    Papa.parse<string[]>(text, { delimiter, preview, newline: '\n', fastMode: false });
  // Papa Parse's own guess is misled by title rows and decimal commas.
  const delimiter = findHighestScoring(DELIMITERS, (candidate) =>
    scoreSheet(parseRows(candidate, HEADER_SEARCH_ROW_COUNT).data),
  );
  const { data, errors } = parseRows(delimiter, MAX_PARSED_ROW_COUNT);
  // After a bad quote the parser joins rows, so nothing from there on can be trusted.
  if (errors[0])
    throw new AppError('file_unclosed_quote', { parameters: { row: (errors[0].row ?? 0) + 1 } });
  return data;
}

/** Reads a CSV or Excel file. Rejects with an AppError that names the cause. */
export async function readSpreadsheet(file: PickedFile): Promise<ImportTable> {
  if (file.byteCount > MAX_IMPORT_BYTE_COUNT) throw new AppError('file_too_large');
  const bytes = await file.readBytes();
  const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  return isWorkbook ? readWorkbook(bytes) : buildImportTable(readDelimitedText(bytes));
}
