import { calculateBaseQuantity, ONE_UNIT, toCents, type Cents } from '../core/units';
import type { SaleLineInput } from '../shapes/saleLine';

type DepositLine = Pick<SaleLineInput, 'quantityMilli' | 'factorMilli' | 'deposit'>;

/** One container for each whole base unit, so a box of 24 has 24. */
export const countContainers = (line: DepositLine) =>
  Math.floor(calculateBaseQuantity(line) / ONE_UNIT);

/** The containers that the customer takes and did not bring. */
export const countChargedContainers = (line: DepositLine) =>
  line.deposit ? Math.max(countContainers(line) - line.deposit.broughtCount, 0) : 0;

export const calculateDeposit = (line: DepositLine): Cents =>
  toCents(countChargedContainers(line) * (line.deposit?.unitCents ?? 0));
