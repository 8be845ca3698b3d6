import {
  AppError,
  buildImportTable,
  createRowLimitError,
  findHighestScoring,
  HEADER_SEARCH_ROW_COUNT,
  isFilledCell,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNTS,
  scoreSheet,
  type ImportKind,
  type ImportTable,
  type SheetRow,
} from '@marchante/domain';
import Papa from 'papaparse';

import type { PickedFile } from '@/services/files/types';

import { decodeText } from './decodeText';
import { isWorkbook, readWorkbook } from './readWorkbook';

const DELIMITERS = [',', ';', '\t', '|'];
/** The separator is chosen from the start of the text, which holds the header. */
const DELIMITER_SAMPLE_LENGTH = 100_000;

/** Returns up to `maxRowCount` non-empty rows, and the number of the first row with a bad quote. */
function parseRows(text: string, delimiter: string | undefined, maxRowCount: number) {
  const rows: SheetRow[] = [];
  let row = 0;
  let malformedRow: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data: cells, errors }, parser) {
      row++;
      if (errors.length > 0) malformedRow ??= row;
      if (cells.some(isFilledCell)) rows.push({ row, cells });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return { rows, malformedRow };
}

function readDelimitedText(bytes: Uint8Array, kind: ImportKind): ImportTable {
  const text = decodeText(bytes)
    .replace(/\r\n?/g, '\n')
    // Papa Parse takes a quote after a space as text.
    .replace(/(^|[,;\t|]) *("[^"]*(?:""[^"]*)*")/gm, '$1$2');
  if (/^%PDF|[\u0001-\u0008]/.test(text.slice(0, 100))) throw new AppError('file_unreadable');

  // Papa Parse's delimiter detection fails on title rows and decimal commas.
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const delimiter = findHighestScoring(DELIMITERS, (candidate) =>
    scoreSheet(parseRows(sample, candidate, HEADER_SEARCH_ROW_COUNT).rows, kind),
  );
  const maxRowCount = HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNTS[kind] + 1;
  const { rows, malformedRow } = parseRows(text, delimiter, maxRowCount);
  if (rows.length === maxRowCount) throw createRowLimitError(kind);
  // After a bad quote the parser joins rows, so nothing from there on can be trusted.
  if (malformedRow)
    throw new AppError('file_unclosed_quote', { parameters: { row: malformedRow } });
  return buildImportTable(rows, kind);
}

/** Reads a CSV or Excel file. Rejects with an AppError that names the cause. */
export async function readSpreadsheet(file: PickedFile, kind: ImportKind): Promise<ImportTable> {
  if (file.byteCount > MAX_IMPORT_BYTE_COUNT) throw new AppError('file_too_large');
  const bytes = await file.readBytes();
  return isWorkbook(bytes) ? readWorkbook(bytes, kind) : readDelimitedText(bytes, kind);
}
