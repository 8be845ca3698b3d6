import type { Assumption } from './assumptions';
import { isMisspeltHeader, type ColumnMapping, type ImportField } from './importColumns';
import { isFilledCell, type ImportTable, type SheetCell } from './importTable';
import type { ImportInput } from './RowReader';

const isNumericCell = (cell: SheetCell) =>
  typeof cell === 'number' || /^[-($ ]*\d[\d.,\s]*[)%]?\s*[a-z]{0,4}\s*$/i.test(cell);

const listFilledCells = ({ rows }: ImportTable, columnIndex: number) =>
  rows.map(({ cells }) => cells[columnIndex] ?? '').filter(isFilledCell);

function listUnreadColumns({ table, mapping }: ImportInput): Assumption[] {
  const mappedIndexes = new Set(Object.values(mapping));
  return table.headers.flatMap((name, columnIndex) => {
    if (mappedIndexes.has(columnIndex)) return [];
    const cells = listFilledCells(table, columnIndex);
    const numbers = cells.filter(isNumericCell);
    if (numbers.length === 0 || numbers.length < cells.length / 2) return [];
    const value = String(numbers[0]).trim();
    return [{ kind: 'unread_column', name: name || `#${columnIndex + 1}`, value }];
  });
}

/** What the import assumed about whole columns and sheets. `lockedFields` are those that the member cannot save. */
export function listColumnAssumptions(
  input: ImportInput,
  lockedFields: readonly ImportField[],
): Assumption[] {
  const { table, mapping } = input;
  const mappedColumns = Object.entries(mapping) as [ImportField, number][];
  return [
    ...listUnreadColumns(input),
    ...mappedColumns.flatMap(([field, columnIndex]): Assumption[] => {
      const name = table.headers[columnIndex] ?? '';
      if (lockedFields.includes(field) && listFilledCells(table, columnIndex).length > 0)
        return [{ kind: 'locked_column', name, field }];
      return isMisspeltHeader(name, field, table.kind)
        ? [{ kind: 'misspelt_header', name, field }]
        : [];
    }),
    ...table.unreadSheetNames.map((name): Assumption => ({ kind: 'unread_sheet', name })),
  ];
}

export const omitFields = (mapping: ColumnMapping, fields: readonly ImportField[]): ColumnMapping =>
  Object.fromEntries(
    Object.entries(mapping).filter(([field]) => !fields.includes(field as ImportField)),
  );
