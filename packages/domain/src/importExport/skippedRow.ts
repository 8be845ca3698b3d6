/** `declined` is the result of an answer in the review. */
export type SkipReason = 'missing_name' | 'total_row' | 'image_row' | 'declined';

export interface SkippedRow {
  reason: SkipReason;
  /** As the spreadsheet numbers it. */
  row: number;
  name: string;
}

export const isTotalLabel = (name = '') =>
  /^((gran |sub ?)?total(es)?( general)?|suma):?$/i.test(name);
