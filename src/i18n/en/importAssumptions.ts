import type { importAssumptions as spanish } from '../es/importAssumptions';

export const importAssumptions: typeof spanish = {
  fractional_stock: {
    title_one: '{{total}} has stock with decimals',
    title_other: '{{total}} have stock with decimals',
    hint: 'How are they sold?',
    answers: { kg: 'Kilo', l: 'Liter', m: 'Meter', piece: 'Piece' },
  },
  wholesale_minimum: {
    title_one: '{{total}} has a wholesale price',
    title_other: '{{total}} have a wholesale price',
    hint: 'From what quantity?',
    answers: { '3': '3', '6': '6', '12': '12', ignore: 'Leave out' },
  },
  thousands_number: {
    title_one: '{{total}} number looks like thousands',
    title_other: '{{total}} numbers look like thousands',
    hint: 'How is 1.250 or 1,250 read?',
    answers: { thousands: '1250', decimals: '1.25' },
  },
  decimal_number: {
    title_one: '{{total}} number seems to have decimals',
    title_other: '{{total}} numbers seem to have decimals',
    hint: 'How is 1.250 or 1,250 read?',
    answers: { decimals: '1.25', thousands: '1250' },
  },
  missing_price: {
    title_one: '{{total}} has no price',
    title_other: '{{total}} have no price',
    hint: 'The file does not say what it sells for.',
    answers: { ask: 'Ask at the sale', skip: 'Leave out' },
  },
  duplicate_code: {
    title_one: '{{total}} repeated code',
    title_other: '{{total}} repeated codes',
    hint: 'Which product keeps the code?',
    answers: { first: 'The first', last: 'The last' },
  },
  duplicate_name: {
    title_one: '{{total}} repeated name',
    title_other: '{{total}} repeated names',
    hint: 'Nothing tells them from an earlier row.',
    answers: { separate: 'Import all', skip: 'Only the first' },
  },
  reused_key: {
    title_one: '{{total}} key belongs to another product',
    title_other: '{{total}} keys belong to other products',
    hint: 'The key matches, but the name does not.',
    answers: { create: 'Another product', update: 'The same one' },
  },
  archived_match: {
    title_one: '{{total}} is archived',
    title_other: '{{total}} are archived',
    hint: 'You already have them, under Archived.',
    answers: { restore: 'Restore', keep: 'Keep archived' },
  },
  different_stock: {
    title_one: '{{total}} has a different stock',
    title_other: '{{total}} have a different stock',
    hint: 'Replacing it is recorded as a count.',
    answers: { keep: 'Keep mine', replace: 'Use the file’s' },
  },
  stock_text: {
    title_one: '{{total}} has text as its stock',
    title_other: '{{total}} have text as their stock',
    hint: 'They have a word in place of a quantity.',
    answers: { untracked: 'Do not track', unknown: 'Count later' },
  },
  missing_tax_rate: {
    title_one: '{{total}} has no IVA rate',
    title_other: '{{total}} have no IVA rate',
    hint: 'Only an invoice needs it.',
    answers: { unset: 'Choose when invoicing', suggested: 'Use the suggested' },
  },
  unread_column: {
    title_one: '{{total}} column with numbers was not read',
    title_other: '{{total}} columns with numbers were not read',
    hint: 'If you need it, choose it under Columns.',
  },
  misspelt_header: {
    title_one: '{{total}} misspelled header',
    title_other: '{{total}} misspelled headers',
    hint: 'It was read as the closest one.',
  },
  unread_sheet: {
    title_one: '{{total}} sheet was not read',
    title_other: '{{total}} sheets were not read',
    hint: 'Only one sheet of a file is read.',
  },
  locked_column: {
    title_one: '{{total}} column is not imported',
    title_other: '{{total}} columns are not imported',
    hint: 'Your plan or permissions do not include it. Once they do, import the file again.',
  },
  unreadable_cell: {
    title_one: '{{total}} value is not understood',
    title_other: '{{total}} values are not understood',
    hint: 'The rest of the row is imported.',
  },
  extra_cells: {
    title_one: '{{total}} row has extra cells',
    title_other: '{{total}} rows have extra cells',
    hint: 'It is read only up to the name.',
  },
  truncated_code: {
    title_one: '{{total}} code was cut by Excel',
    title_other: '{{total}} codes were cut by Excel',
    hint: 'It lost digits. Scan it into the product later.',
  },
  code_in_use: {
    title_one: '{{total}} code is already in use',
    title_other: '{{total}} codes are already in use',
    hint: 'It stays with the product that has it.',
  },
  unit_mismatch: {
    title_one: '{{total}} comes in another unit',
    title_other: '{{total}} come in another unit',
    hint: 'Its price, cost and stock do not change.',
  },
  unknown_unit: {
    title_one: '{{total}} has an unknown unit',
    title_other: '{{total}} have an unknown unit',
    hint: 'They sell in whole units with that name.',
  },
  fractional_pieces: {
    title_one: '{{total}} has a fraction of a piece',
    title_other: '{{total}} have a fraction of a piece',
    hint: 'They sell by the piece, as the file says.',
  },
  damaged_text: {
    title_one: '{{total}} text has damaged accents',
    title_other: '{{total}} texts have damaged accents',
    hint: 'It is saved as it is, and you can correct it later.',
  },
  shortened_text: {
    title_one: '{{total}} text is too long',
    title_other: '{{total}} texts are too long',
    hint: 'Only its start is saved.',
  },
  omitted_value: {
    title_one: '{{total}} value cannot be used',
    title_other: '{{total}} values cannot be used',
    hint: 'It is incomplete or past a limit. The rest is imported.',
  },
  different_debt: {
    title_one: '{{total}} has a different balance',
    title_other: '{{total}} have a different balance',
    hint: 'They already have an account here, so it does not change.',
  },
};
