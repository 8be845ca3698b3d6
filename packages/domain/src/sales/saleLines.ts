import {
  calculateBaseQuantity,
  calculateLineTotal,
  toCents,
  ZERO_CENTS,
  ZERO_MILLI,
  type Cents,
} from '../core/units';
import type { SaleLine, SaleLineInput } from '../shapes/saleLine';

/** The line's amount before discounts. */
export function calculateLineSubtotal(
  line: Pick<SaleLineInput, 'fixedAmountCents' | 'unitPriceCents' | 'quantityMilli'>,
): Cents {
  return line.fixedAmountCents ?? calculateLineTotal(line);
}

export function buildSaleLine(line: SaleLineInput): SaleLine {
  return {
    ...line,
    baseQuantityMilli: calculateBaseQuantity(line),
    totalCents: toCents(calculateLineSubtotal(line) - line.discountCents),
    returnedMilli: ZERO_MILLI,
    refundedCents: ZERO_CENTS,
  };
}
