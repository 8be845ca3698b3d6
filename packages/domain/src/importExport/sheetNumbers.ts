import type { SheetCell } from './importTable';

export type DecimalSeparator = '.' | ',';
export type NumberKind = 'money' | 'piece' | 'kg';

/** `1,250` and `1.250` read as both 1.25 and 1250. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

/** Removes the currency and spaces between thousands. A minus can precede, follow or be brackets. */
function splitSign(text: string): { sign: 1 | -1; digits: string } {
  const number = text
    .replace(/mxn|mx\$|m\.?n\.?$|pesos?|\$/gi, '')
    .replace(/(\d)\s(?=\d{3}(\D|$))/g, '$1')
    .trim();
  const negative = /^[-−–](.*)$|^(.*)-$|^\((.*)\)$/.exec(number);
  if (!negative) return { sign: 1, digits: number };
  // Excel's accounting format writes zero as a dash.
  return { sign: -1, digits: (negative[1] ?? negative[2] ?? negative[3])?.trim() || '0' };
}

function getOwnSeparator(digits: string): DecimalSeparator | undefined {
  if (!/^[.,]?\d/.test(digits)) return undefined;
  if (NUMBER_PATTERNS['.'].test(digits)) return '.';
  return NUMBER_PATTERNS[','].test(digits) ? ',' : undefined;
}

/** Returns the decimal separator of the unambiguous numbers, or undefined when they show none or both. */
export function detectDecimalSeparator(cells: readonly SheetCell[]): DecimalSeparator | undefined {
  const separators = new Set<DecimalSeparator>();
  for (const cell of cells) {
    if (typeof cell === 'number' || !/[.,]/.test(cell)) continue;
    const { digits } = splitSign(cell);
    const separator = AMBIGUOUS_NUMBER.test(digits) ? undefined : getOwnSeparator(digits);
    if (separator) separators.add(separator);
  }
  return separators.size === 1 ? [...separators][0] : undefined;
}

/** The decimal separator to read an ambiguous number with, or undefined when the file leaves it ambiguous. */
function resolveSeparator(
  digits: string,
  kind: NumberKind,
  fileSeparator: DecimalSeparator | undefined,
): DecimalSeparator | undefined {
  const writtenSeparator = digits.includes(',') ? ',' : '.';
  switch (kind) {
    case 'kg': {
      // No small shop holds ten tonnes of one product.
      if (digits.indexOf(writtenSeparator) > 1) return writtenSeparator;
      // Weights have three decimals far more often than they reach thousands.
      const separator = fileSeparator ?? '.';
      return writtenSeparator === separator ? separator : undefined;
    }
    case 'money':
      return fileSeparator ?? (writtenSeparator === ',' ? '.' : undefined);
    case 'piece':
      return fileSeparator;
  }
}

/** How to read a number such as `1,250` when the file leaves it ambiguous. */
export type NumberReading = 'thousands' | 'decimals';

/** Prices have two decimals at most, and weights rarely reach thousands. */
function guessReading(digits: string, kind: NumberKind): NumberReading {
  if (kind === 'piece') return digits.includes(',') ? 'thousands' : 'decimals';
  return kind === 'money' ? 'thousands' : 'decimals';
}

/**
 * Returns undefined when `text` is not a number. When the file does not resolve an ambiguous one, `chooseReading`
 * receives its likeliest reading and decides.
 */
export function parseSheetNumber(
  text: string,
  kind: NumberKind,
  fileSeparator: DecimalSeparator | undefined,
  chooseReading: (likeliest: NumberReading) => NumberReading,
): number | undefined {
  const { sign, digits } = splitSign(text);
  const isAmbiguous = AMBIGUOUS_NUMBER.test(digits);
  const separator = isAmbiguous
    ? resolveSeparator(digits, kind, fileSeparator)
    : getOwnSeparator(digits);
  if (separator)
    return sign * Number(digits.replace(separator === '.' ? /,/g : /\./g, '').replace(',', '.'));
  if (!isAmbiguous) return undefined;
  const reading = chooseReading(guessReading(digits, kind));
  return sign * Number(digits.replace(/[.,]/, reading === 'decimals' ? '.' : ''));
}
