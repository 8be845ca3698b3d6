import type { ImportField } from './importColumns';

/** The assumptions that the owner can change, in the review's order. The first answer is the default. */
export const IMPORT_QUESTIONS = {
  fractional_stock: ['kg', 'l', 'm', 'piece'],
  wholesale_minimum: ['3', '6', '12', 'ignore'],
  thousands_number: ['thousands', 'decimals'],
  decimal_number: ['decimals', 'thousands'],
  missing_price: ['ask', 'skip'],
  duplicate_code: ['first', 'last'],
  duplicate_name: ['separate', 'skip'],
  reused_key: ['create', 'update'],
  archived_match: ['restore', 'keep'],
  different_stock: ['keep', 'replace'],
  stock_text: ['untracked', 'unknown'],
  missing_tax_rate: ['unset', 'suggested'],
} as const;

export type QuestionKind = keyof typeof IMPORT_QUESTIONS;
export type ImportAnswers = { [Kind in QuestionKind]: (typeof IMPORT_QUESTIONS)[Kind][number] };

export const DEFAULT_IMPORT_ANSWERS = Object.fromEntries(
  Object.entries(IMPORT_QUESTIONS).map(([kind, [answer]]) => [kind, answer]),
) as ImportAnswers;

/** The assumptions with no alternative answer, in the review's order. */
const NOTICE_KINDS = [
  'unread_column',
  'misspelt_header',
  'unread_sheet',
  'locked_column',
  'unreadable_cell',
  'extra_cells',
  'truncated_code',
  'code_in_use',
  'unit_mismatch',
  'unknown_unit',
  'fractional_pieces',
  'damaged_text',
  'shortened_text',
  'omitted_value',
  'different_debt',
] as const;

export type AssumptionKind = QuestionKind | (typeof NOTICE_KINDS)[number];

export const ASSUMPTION_KINDS = [
  ...(Object.keys(IMPORT_QUESTIONS) as QuestionKind[]),
  ...NOTICE_KINDS,
];

export const isQuestionKind = (kind: AssumptionKind): kind is QuestionKind =>
  kind in IMPORT_QUESTIONS;

/** One decision that the import made about a doubtful cell, row, column or sheet. */
export interface Assumption {
  kind: AssumptionKind;
  /** As the spreadsheet numbers it. Absent for a column or a sheet. */
  row?: number;
  /** Of the row's product or customer, or of the column or sheet. */
  name: string;
  field?: ImportField;
  /** The doubtful text. */
  value?: string;
  /** The product that this row conflicts with. */
  otherName?: string;
}
