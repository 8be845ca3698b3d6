import type { z } from 'zod';

import type { Assumption, AssumptionKind, ImportAnswers } from './assumptions';
import type { ColumnMapping, ImportField } from './importColumns';
import type { ImportRow, ImportTable, SheetCell } from './importTable';
import { isTruncatedCode } from './sheetCodes';
import {
  detectDecimalSeparator,
  parseSheetNumber,
  type DecimalSeparator,
  type NumberKind,
} from './sheetNumbers';
import type { SkippedRow, SkipReason } from './skippedRow';
import { nameSchema } from '../core/fieldSchemas';
import { foldText } from '../core/text';
import {
  MAX_PRICE_CENTS,
  MAX_QUANTITY_MILLI,
  toCents,
  toMilli,
  type Cents,
  type Milli,
} from '../core/units';

/** A value and the folded words that stand for it. */
export type Keywords<Value> = readonly (readonly [Value, RegExp])[];

export const findKeyword = <Value>(word: string | undefined, keywords: Keywords<Value>) =>
  word === undefined ? undefined : keywords.find(([, pattern]) => pattern.test(word))?.[0];

export const MAX_NAME_LENGTH = nameSchema.maxLength ?? Infinity;
const MAX_SHOWN_VALUE_LENGTH = 40;

export const YES_PATTERN = /^(y|yes|s|si|1|x|true|verdadero)$/;
export const NO_PATTERN = /^(n|no|0|false|falso)$/;
/** What people write for a product without a code. */
const NO_CODE_PATTERN = /^(0|-+|n\/a|s\/[cn]|sin c[oó]digo)$/i;
/** Accents that a wrong encoding has turned into symbols: `Pi�a`, `PiÃ±a`, `Pi¤a` and `Pi–a`. */
const DAMAGED_TEXT_PATTERN = /\ufffd|Ã[¡©\u00ad³º±¼‰“š‘]|[a-zA-Z][‡Ž‚„¢£¤¥]|[a-z][–—œ¡’][a-rt-z]/;
const BOOLEAN_KEYWORDS: Keywords<boolean> = [
  [true, YES_PATTERN],
  [false, NO_PATTERN],
];

export const normalizeText = (text: string) =>
  text
    .normalize('NFC')
    .replace(/ *[\u0000-\u001f\u007f\u00a0\u200b\ufeff]\s*/g, ' ')
    .trim();

/** Also removes the apostrophe with which an export keeps text from being a formula. */
const getCellText = (cell: SheetCell) =>
  typeof cell === 'number' ? String(cell) : normalizeText(cell.replace(/^'(?=[=+\-@'\t\r\n])/, ''));

/** Rounds without the error of binary fractions: 1.005 is 100.49999999999999 hundredths. */
const roundToInteger = (value: number) => Math.round(Number(value.toPrecision(12)));

/** A file, and the owner's choices about it. */
export interface ImportInput {
  table: ImportTable;
  mapping: ColumnMapping;
  answers: ImportAnswers;
}

interface ReaderOptions extends Pick<ImportInput, 'mapping' | 'answers'> {
  decimalSeparators: Record<NumberKind, DecimalSeparator | undefined>;
}

/** Reads one row's fields. A blank, unmapped or unreadable field is undefined; an unreadable one adds an assumption. */
export class RowReader {
  assumptions: Assumption[] = [];

  constructor(
    readonly source: ImportRow,
    private readonly options: ReaderOptions,
  ) {
    if (source.hasExtraCells) this.addAssumption('extra_cells', 'name', { value: undefined });
  }

  /** The copy's assumptions change independently. */
  copyReader(): RowReader {
    const reader = new RowReader(this.source, this.options);
    reader.assumptions = [...this.assumptions];
    return reader;
  }

  /** Keeps one assumption per `kind` and `field`. Its `value` defaults to the field's text. */
  addAssumption(
    kind: AssumptionKind,
    field?: ImportField,
    details?: Partial<Pick<Assumption, 'name' | 'value' | 'otherName'>>,
  ): undefined {
    if (this.assumptions.some((other) => other.kind === kind && other.field === field)) return;
    const value = field && this.getText(field)?.slice(0, MAX_SHOWN_VALUE_LENGTH);
    const name = this.getText('name') ?? '';
    this.assumptions.push({ kind, row: this.source.row, name, field, value, ...details });
  }

  buildSkippedRow(reason: SkipReason): SkippedRow {
    return { reason, row: this.source.row, name: this.getText('name') ?? '' };
  }

  getText(field: ImportField): string | undefined {
    const cell = this.getCell(field);
    return cell === '' ? undefined : getCellText(cell) || undefined;
  }

  /** The text folded, without a final period, for comparing with keywords. */
  getWord(field: ImportField): string | undefined {
    const text = this.getText(field);
    return text && foldText(text.normalize('NFKC')).replace(/\.$/, '');
  }

  /** Whether the cell ends in the tab with which the app's export keeps a spreadsheet from altering a code. */
  isExportedCode(field: ImportField): boolean {
    return String(this.getCell(field)).endsWith('\t');
  }

  /** Cuts the text at `maxLength`. `text` defaults to the field's own. */
  readText(field: ImportField, maxLength: number, text = this.getText(field)): string | undefined {
    if (text === undefined) return undefined;
    if (DAMAGED_TEXT_PATTERN.test(text)) this.addAssumption('damaged_text', field);
    if (text.length <= maxLength) return text;
    this.addAssumption('shortened_text', field);
    return text
      .slice(0, maxLength)
      .replace(/[\ud800-\udbff]$/, '')
      .trim();
  }

  readName(): string | undefined {
    return this.readText('name', MAX_NAME_LENGTH);
  }

  readValue<Value>(field: ImportField, schema: z.ZodType<Value>, text = this.getText(field)) {
    if (text === undefined) return undefined;
    const result = schema.safeParse(text);
    return result.success ? result.data : this.addAssumption('unreadable_cell', field);
  }

  readKeyword<Value>(field: ImportField, keywords: Keywords<Value>): Value | undefined {
    const word = this.getWord(field);
    if (word === undefined) return undefined;
    return findKeyword(word, keywords) ?? this.addAssumption('unreadable_cell', field);
  }

  readBoolean(field: ImportField): boolean | undefined {
    return this.readKeyword(field, BOOLEAN_KEYWORDS);
  }

  /** Reads a code as it was before a spreadsheet marked it as text (`'015`, `="015"`) or as a number (`15.0`, `1,015`, `1.015E+3`). */
  readCode(field: ImportField): string | undefined {
    if (this.isExportedCode(field)) return this.getText(field);
    const code = this.getText(field)
      ?.replace(/^'(?=\d)|^="(.*)"$/, '$1')
      .replace(/^\d{1,3}((,\d{3})+|([. ]\d{3}){3,})$/, (digits) => digits.replace(/\D/g, ''))
      .replace(/^(\d)[.,](\d+)e\+?(\d+)$/i, (text, first, rest, exponent) =>
        rest.length === Number(exponent) ? first + rest : text,
      )
      .replace(/^(\d+)[.,]0+$/, '$1');
    if (!code || NO_CODE_PATTERN.test(code)) return undefined;
    // A workbook keeps 15 digits of a number.
    const hasLostDigits = typeof this.getCell(field) === 'number' && code.length > 15;
    if (hasLostDigits || isTruncatedCode(code)) return this.addAssumption('truncated_code', field);
    if (/^#.+[!?]$|^#N\/[AD]$/.test(code)) return this.addAssumption('unreadable_cell', field);
    return code;
  }

  readMoney(field: ImportField): Cents | undefined {
    const pesos = this.readNumber(field, 'money');
    if (pesos === undefined) return undefined;
    const cents = this.roundInRange(field, pesos * 100, 0, MAX_PRICE_CENTS);
    return cents === undefined ? undefined : toCents(cents);
  }

  /** `text` defaults to the field's own. */
  readQuantity(
    field: ImportField,
    kind: NumberKind,
    minMilli: number,
    text?: string,
  ): Milli | undefined {
    const quantity = this.readNumber(field, kind, text);
    if (quantity === undefined) return undefined;
    const milli = this.roundInRange(field, quantity * 1000, minMilli, MAX_QUANTITY_MILLI);
    return milli === undefined ? undefined : toMilli(milli);
  }

  /** Reads `8%`, `8` and `0.08` as 800. */
  readBasisPoints(field: ImportField, maxBasisPoints: number): number | undefined {
    const text = this.getText(field);
    const rate = this.readNumber(field, 'kg', text?.replace(/%$/, ''));
    if (rate === undefined) return undefined;
    const isFraction = rate < 1 && !text?.endsWith('%');
    return this.roundInRange(field, rate * (isFraction ? 10_000 : 100), 0, maxBasisPoints);
  }

  private getCell(field: ImportField): SheetCell {
    const { mapping } = this.options;
    const columnIndex = mapping[field];
    if (columnIndex === undefined) return '';
    // The extra separator can be anywhere in the row, so only the cells up to the name are trusted.
    if (this.source.hasExtraCells && columnIndex > (mapping.name ?? 0)) return '';
    return this.source.cells[columnIndex] ?? '';
  }

  private readNumber(field: ImportField, kind: NumberKind, text = this.getText(field)) {
    const cell = this.getCell(field);
    if (typeof cell === 'number') return cell;
    if (text === undefined) return undefined;
    const { decimalSeparators, answers } = this.options;
    const number = parseSheetNumber(
      text.normalize('NFKC'),
      kind,
      decimalSeparators[kind],
      (likeliest) => {
        const question = likeliest === 'thousands' ? 'thousands_number' : 'decimal_number';
        this.addAssumption(question, field);
        return answers[question];
      },
    );
    return number ?? this.addAssumption('unreadable_cell', field);
  }

  private roundInRange(field: ImportField, value: number, min: number, max: number) {
    // Adding 0 turns -0 into 0.
    const integer = roundToInteger(value) + 0;
    return integer >= min && integer <= max
      ? integer
      : this.addAssumption('unreadable_cell', field);
  }
}

const MONEY_FIELDS = ['price', 'cost', 'wholesalePrice', 'debt', 'creditLimit'] as const;
const QUANTITY_FIELDS = ['stock', 'lowStock'] as const;

export function createRowReaders({ table: { rows }, mapping, answers }: ImportInput): RowReader[] {
  const alignedRows = rows.filter(({ hasExtraCells }) => !hasExtraCells);
  const detectSeparator = (fields: readonly ImportField[]) =>
    detectDecimalSeparator(
      fields
        .flatMap((field) => mapping[field] ?? [])
        .flatMap((columnIndex) => alignedRows.map(({ cells }) => cells[columnIndex] ?? '')),
    );
  const fileSeparator = detectSeparator([...MONEY_FIELDS, ...QUANTITY_FIELDS]);
  // People who write prices with a point can still write weights with a comma.
  const weightSeparator = fileSeparator ?? detectSeparator(QUANTITY_FIELDS);
  const decimalSeparators = { money: fileSeparator, piece: fileSeparator, kg: weightSeparator };
  const options = { mapping, answers, decimalSeparators };
  return rows.map((row) => new RowReader(row, options));
}
