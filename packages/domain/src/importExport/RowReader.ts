import type { z } from 'zod';

import type { ColumnMapping, ImportField } from './importColumns';
import type { ImportRow, SheetCell } from './importTable';
import { isTruncatedCode } from './sheetCodes';
import { parseSheetNumber, type DecimalSeparator, type NumberKind } from './sheetNumbers';
import { SkipError, type SkipReason } from './skippedRow';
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

export const YES_PATTERN = /^(y|yes|s|si|1|x|true|verdadero)$/;
export const NO_PATTERN = /^(n|no|0|false|falso)$/;
/** What people write for a product without a code. */
const NO_CODE_PATTERN = /^(0|-+|n\/a|s\/[cn]|sin c[oó]digo)$/i;
/** An undecodable byte, or UTF-8 that Excel opened as Windows-1252 and saved again (`PiÃ±a`). */
const DAMAGED_TEXT_PATTERN = /\ufffd|Ã[¡©\u00ad³º±¼‰“š‘]/;
const BOOLEAN_KEYWORDS: Keywords<boolean> = [
  [true, YES_PATTERN],
  [false, NO_PATTERN],
];

/** Also removes the apostrophe with which an export keeps text from being a formula. */
function cleanText(cell: SheetCell): string {
  if (typeof cell === 'number') return String(cell);
  return cell
    .normalize('NFC')
    .replace(/ *[\u0000-\u001f\u007f\u00a0\u200b\ufeff]\s*/g, ' ')
    .trim()
    .replace(/^'(?=[=+\-@'])/, '');
}

/** Rounds without the error of binary fractions: 1.005 is 100.49999999999999 hundredths. */
const roundToInteger = (value: number) => Math.round(Number(value.toPrecision(12)));

/** Reads one row's fields. A blank or unmapped field is undefined, and an unreadable one throws a SkipError. */
export class RowReader {
  constructor(
    readonly source: ImportRow,
    private readonly mapping: ColumnMapping,
    private readonly decimalSeparators: Record<NumberKind, DecimalSeparator | undefined>,
  ) {}

  createError(reason: SkipReason, field: ImportField): SkipError {
    return new SkipError({ reason, field, value: this.getText(field)?.slice(0, 40) });
  }

  getText(field: ImportField): string | undefined {
    const cell = this.getCell(field);
    return cell === '' ? undefined : cleanText(cell) || undefined;
  }

  /** The text folded, without a final period, for comparing with keywords. */
  getWord(field: ImportField): string | undefined {
    const text = this.getText(field);
    return text && foldText(text.normalize('NFKC')).replace(/\.$/, '');
  }

  /** `text` defaults to the field's own. */
  readText(field: ImportField, maxLength: number, text = this.getText(field)): string | undefined {
    if (text === undefined) return undefined;
    if (text.length > maxLength) throw this.createError('too_long', field);
    if (DAMAGED_TEXT_PATTERN.test(text)) throw this.createError('damaged_text', field);
    return text;
  }

  readValue<Value>(field: ImportField, schema: z.ZodType<Value>, text = this.getText(field)) {
    if (text === undefined) return undefined;
    const result = schema.safeParse(text);
    if (!result.success) throw this.createError('invalid_value', field);
    return result.data;
  }

  readKeyword<Value>(
    field: ImportField,
    keywords: Keywords<Value>,
    reason: SkipReason = 'invalid_value',
  ) {
    const word = this.getWord(field);
    if (word === undefined) return undefined;
    const match = keywords.find(([, pattern]) => pattern.test(word));
    if (!match) throw this.createError(reason, field);
    return match[0];
  }

  readBoolean(field: ImportField): boolean | undefined {
    return this.readKeyword(field, BOOLEAN_KEYWORDS);
  }

  /** Reads a code as it was before a spreadsheet marked it as text (`'015`, `="015"`) or as a number (`15.0`, `1,015`). */
  readCode(field: ImportField): string | undefined {
    const code = this.getText(field)
      ?.replace(/^'(?=\d)|^="(.*)"$/, '$1')
      .replace(/^\d{1,3}((,\d{3})+|(\.\d{3}){3,})$/, (digits) => digits.replace(/\D/g, ''))
      .replace(/^(\d+)[.,]0+$/, '$1');
    if (!code || NO_CODE_PATTERN.test(code)) return undefined;
    // A workbook keeps 15 digits of a number.
    const hasLostDigits = typeof this.getCell(field) === 'number' && code.length > 15;
    if (hasLostDigits || isTruncatedCode(code)) throw this.createError('truncated_code', field);
    if (/^#.+[!?]$|^#N\/[AD]$/.test(code)) throw this.createError('invalid_value', field);
    return code;
  }

  readMoney(field: ImportField): Cents | undefined {
    const pesos = this.readNumber(field, 'money');
    return pesos === undefined
      ? undefined
      : toCents(this.checkRange(field, pesos * 100, 0, MAX_PRICE_CENTS));
  }

  /** `text` defaults to the field's own. */
  readQuantity(
    field: ImportField,
    kind: NumberKind,
    minMilli: number,
    text?: string,
  ): Milli | undefined {
    const quantity = this.readNumber(field, kind, text);
    return quantity === undefined
      ? undefined
      : toMilli(this.checkRange(field, quantity * 1000, minMilli, MAX_QUANTITY_MILLI));
  }

  /** Reads `8%`, `8` and `0.08` as 800. */
  readBasisPoints(field: ImportField, maxBasisPoints: number): number | undefined {
    const text = this.getText(field);
    const rate = this.readNumber(field, 'kg', text?.replace(/%$/, ''));
    if (rate === undefined) return undefined;
    const isFraction = rate < 1 && !text?.endsWith('%');
    return this.checkRange(field, rate * (isFraction ? 10_000 : 100), 0, maxBasisPoints);
  }

  private getCell(field: ImportField): SheetCell {
    const columnIndex = this.mapping[field];
    return columnIndex === undefined ? '' : (this.source.cells[columnIndex] ?? '');
  }

  private readNumber(field: ImportField, kind: NumberKind, text = this.getText(field)) {
    const cell = this.getCell(field);
    if (typeof cell === 'number') return cell;
    if (text === undefined) return undefined;
    const number = parseSheetNumber(text.normalize('NFKC'), kind, this.decimalSeparators[kind]);
    if (typeof number !== 'number') throw this.createError(number, field);
    return number;
  }

  private checkRange(field: ImportField, value: number, min: number, max: number): number {
    const integer = roundToInteger(value);
    if (!(integer >= min && integer <= max)) throw this.createError('out_of_range', field);
    return integer;
  }
}
