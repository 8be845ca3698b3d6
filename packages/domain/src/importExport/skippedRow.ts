import type { ImportField } from './importColumns';

export type SkipReason =
  | 'missing_name'
  | 'missing_price'
  | 'total_row'
  | 'extra_cells'
  | 'invalid_value'
  | 'invalid_number'
  | 'ambiguous_number'
  | 'out_of_range'
  | 'too_long'
  | 'damaged_text'
  | 'truncated_code'
  | 'unsupported_unit'
  | 'fractional_pieces'
  | 'unit_mismatch'
  | 'duplicate_code'
  | 'duplicate_product'
  | 'code_in_use'
  | 'too_many_values'
  | 'related_row_skipped';

export interface SkipCause {
  reason: SkipReason;
  /** The column and the cell's text. */
  field?: ImportField;
  value?: string;
  /** The row or the product that this row conflicts with. */
  otherRow?: number;
  otherName?: string;
}

export interface SkippedRow extends SkipCause {
  /** As the spreadsheet numbers it. */
  row: number;
  name: string;
}

/** Ends the reading of one product. The import lists its rows and goes on. */
export class SkipError extends Error {
  constructor(readonly skipCause: SkipCause) {
    super(skipCause.reason);
  }
}

export function getSkipCause(error: unknown): SkipCause {
  if (error instanceof SkipError) return error.skipCause;
  throw error;
}
