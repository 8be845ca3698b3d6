import { calculateBaseQuantity, ONE_UNIT, toCents, type Cents } from '../core/units';
import type { SaleLineInput } from '../shapes/saleLine';

type DepositLine = Pick<SaleLineInput, 'quantityMilli' | 'factorMilli' | 'deposit'>;

/** One container for each whole base unit, so a box of 24 has 24. */
export const countContainers = (line: DepositLine) =>
  Math.floor(calculateBaseQuantity(line) / ONE_UNIT);

/** It never exceeds the line's containers, which can shrink after they were counted. */
export const countBroughtContainers = (line: DepositLine) =>
  Math.min(line.deposit?.broughtCount ?? 0, countContainers(line));

export function setBroughtContainers<Line extends DepositLine>(line: Line, count: number): Line {
  const broughtCount = Math.min(Math.max(count, 0), countContainers(line));
  return line.deposit ? { ...line, deposit: { ...line.deposit, broughtCount } } : line;
}

/** The containers that the customer takes and did not bring. */
export const countChargedContainers = (line: DepositLine) =>
  line.deposit ? countContainers(line) - countBroughtContainers(line) : 0;

export const calculateDeposit = (line: DepositLine): Cents =>
  toCents(countChargedContainers(line) * (line.deposit?.unitCents ?? 0));
