import { choosePromotions, type EligibleLine, type PromotionChoice } from './choosePromotions';
import { findAmountPromotion } from './saleByAmount';
import {
  calculateBaseQuantity,
  calculateLineTotal,
  ONE_UNIT,
  scaleInteger,
  toCents,
  type Cents,
} from '../core/units';
import type { LinePrice, SaleLineInput } from '../shapes/saleLine';

type PromotionPrice = Pick<LinePrice, 'subtotalCents'> & Partial<PromotionChoice>;

/** Expresses a half kilo in kilos, as `getPromotionUnit` does. */
function toEligibleLine(line: SaleLineInput, subtotalCents: Cents): EligibleLine {
  const { unitPriceCents, quantityMilli, factorMilli, promotions = [] } = line;
  if (line.presentationKind !== 'halfKilo')
    return { unitPriceCents, quantityMilli, subtotalCents, promotions };
  return {
    unitPriceCents: toCents(scaleInteger(unitPriceCents, ONE_UNIT, factorMilli)),
    quantityMilli: calculateBaseQuantity(line),
    subtotalCents,
    promotions,
  };
}

interface Entry {
  line: SaleLineInput;
  eligible: EligibleLine;
}

function compareText(first: string, second: string): number {
  return first === second ? 0 : first < second ? -1 : 1;
}

/** Breaks ties by everything that a total depends on, so that the order of the scans cannot matter. */
const compareDearestFirst = (first: Entry, second: Entry) =>
  second.eligible.unitPriceCents - first.eligible.unitPriceCents ||
  compareText(first.line.presentationId ?? '', second.line.presentationId ?? '') ||
  compareText(first.line.productId ?? '', second.line.productId ?? '') ||
  second.eligible.quantityMilli - first.eligible.quantityMilli ||
  second.eligible.subtotalCents - first.eligible.subtotalCents ||
  compareText(JSON.stringify(first.line.discount), JSON.stringify(second.line.discount));

function priceWithoutGroup(line: SaleLineInput): PromotionPrice {
  const amountCents = line.fixedAmountCents ?? calculateLineTotal(line);
  const promotion = findAmountPromotion(line);
  if (!promotion) return { subtotalCents: amountCents };
  const savingCents = toCents(Math.max(calculateLineTotal(line) - amountCents, 0));
  return { subtotalCents: toCents(amountCents + savingCents), promotion, savingCents };
}

/** By line index: the regular price, and the promotion that the line gets. */
export function applyPromotions(lines: readonly SaleLineInput[]): PromotionPrice[] {
  const entries = lines.map((line) => {
    const price = priceWithoutGroup(line);
    const isEligible = Boolean(line.promotions?.length) && !price.promotion;
    return { line, price, eligible: isEligible && toEligibleLine(line, price.subtotalCents) };
  });
  const choices = choosePromotions(
    entries
      .filter((entry): entry is typeof entry & Entry => entry.eligible !== false)
      .sort(compareDearestFirst)
      .map(({ eligible }) => eligible),
  );
  return entries.map(({ price, eligible }) =>
    eligible ? { ...price, ...choices.get(eligible) } : price,
  );
}
