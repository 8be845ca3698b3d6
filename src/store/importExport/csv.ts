import Papa from 'papaparse';

/** One column of an export: its header, and its cell for a record. */
export type CsvColumn<Record> = [
  header: string,
  getCell: (record: Record) => string | null | undefined,
];

/** Text that Excel would evaluate, which a negative number is not. An apostrophe is escaped so that it imports back. */
const FORMULA_PATTERN = /^(?!-[\d.]+$)[=+\-@\t\r']/;

/** The tab makes Excel keep the digits as text, instead of dropping zeros or showing `7.50106E+12`. */
export const formatCodeCell = (code: string | null | undefined) => code && `${code}\t`;

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatCsv<Record>(
  records: readonly Record[],
  columns: CsvColumn<Record>[],
): string {
  const rows = records.map((record) => columns.map(([, getCell]) => getCell(record) ?? ''));
  const headers = columns.map(([header]) => header);
  return `\ufeff${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
