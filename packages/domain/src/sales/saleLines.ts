import {
  calculateBaseQuantity,
  calculateLineTotal,
  ONE_UNIT,
  toMilli,
  ZERO_CENTS,
  ZERO_MILLI,
} from '../core/units';
import { countChargedContainers } from '../pricing/deposits';
import type { StockMovementLine } from '../shapes/inventory';
import type { LinePrice, SaleLine, SaleLineInput } from '../shapes/saleLine';

const UNRETURNED = { returnedMilli: ZERO_MILLI, refundedCents: ZERO_CENTS };

/** It names no product, so it has no stock, cost or product sales. */
function buildNonIncomeLine(
  line: Pick<SaleLine, 'kind' | 'name' | 'unitPriceCents' | 'quantityMilli'>,
): SaleLine {
  const totalCents = calculateLineTotal(line);
  return {
    ...line,
    ...UNRETURNED,
    productId: null,
    presentationId: null,
    presentationLabel: '',
    presentationKind: 'piece',
    baseUnit: 'piece',
    factorMilli: ONE_UNIT,
    baseQuantityMilli: line.quantityMilli,
    fixedAmountCents: null,
    taxRate: 'exempt',
    iepsBasisPoints: 0,
    costVersionId: null,
    tracksStock: false,
    subtotalCents: totalCents,
    discounts: [],
    totalCents,
  };
}

/** The stored lines of one priced line. A deposit or a principal is a line of its own, and is returned by itself. */
export function buildSaleLines(pricedLine: SaleLineInput & LinePrice): SaleLine[] {
  const { discount, promotions, deposit, principalCents, ...fields } = pricedLine;
  const { name, quantityMilli } = fields;
  const line = { ...fields, ...UNRETURNED, baseQuantityMilli: calculateBaseQuantity(fields) };
  const containerCount = countChargedContainers(pricedLine);

  const lines: SaleLine[] = [];
  if (principalCents) {
    lines.push(
      buildNonIncomeLine({
        kind: 'principal',
        name,
        unitPriceCents: principalCents,
        quantityMilli,
      }),
    );
    if (line.subtotalCents > 0) lines.push({ ...line, kind: 'commission' });
  } else lines.push(line);
  if (deposit && containerCount > 0)
    lines.push(
      buildNonIncomeLine({
        kind: 'deposit',
        name,
        unitPriceCents: deposit.unitCents,
        quantityMilli: toMilli(containerCount * ONE_UNIT),
      }),
    );
  return lines;
}

/** `sign` -1 takes the goods of `lines` out of stock, and 1 puts them back. */
export function listStockLines(lines: readonly SaleLine[], sign: 1 | -1): StockMovementLine[] {
  return lines.flatMap(({ productId, tracksStock, baseQuantityMilli }) =>
    productId && tracksStock ? [{ productId, deltaMilli: toMilli(sign * baseQuantityMilli) }] : [],
  );
}
