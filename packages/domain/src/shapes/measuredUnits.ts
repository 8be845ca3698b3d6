import type { BaseUnit, PresentationKind } from './product';
import { formatQuantity } from '../core/numberText';

/** A base unit that takes three decimals and sells by amount. */
export type MeasuredUnit = Exclude<BaseUnit, 'piece'>;

export const UNIT_SYMBOLS: Record<MeasuredUnit, string> = { kg: 'kg', m: 'm', l: 'L' };

const MEASURED_KIND_UNITS: Partial<Record<PresentationKind, MeasuredUnit>> = {
  kilo: 'kg',
  meter: 'm',
  liter: 'l',
};

export const isMeasuredUnit = (unit: BaseUnit): unit is MeasuredUnit => unit !== 'piece';

/** Undefined for pieces. */
export const getUnitSymbol = (unit: BaseUnit) =>
  isMeasuredUnit(unit) ? UNIT_SYMBOLS[unit] : undefined;

/** The unit of a line's quantity. A counted presentation, such as a box or a half kilo, is in pieces. */
export const getSaleUnit = (kind: PresentationKind): BaseUnit =>
  MEASURED_KIND_UNITS[kind] ?? 'piece';

export const isMeasuredKind = (kind: PresentationKind) => isMeasuredUnit(getSaleUnit(kind));

export const isMeasuredLine = (line: { presentationKind: PresentationKind }) =>
  isMeasuredKind(line.presentationKind);

/** `0.750 kg`, `2.5 m`, `0.5 L`, or `24` for pieces. */
export function formatQuantityWithUnit(milli: number, unit: BaseUnit): string {
  const quantity = formatQuantity(milli, unit);
  return isMeasuredUnit(unit) ? `${quantity} ${UNIT_SYMBOLS[unit]}` : quantity;
}
