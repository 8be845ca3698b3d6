import {
  formatMoney,
  formatQuantityInput,
  type OrderQuote,
  type QuotedLine,
} from '@marchante/domain';

import type { Messages } from './messages';
import { getOfferUnit } from './offerParts';

/** `0.5 kg × Plátano (Kilo)`. */
export function formatQuotedLine({ quantityMilli, offer }: QuotedLine): string {
  return [formatQuantityInput(quantityMilli), getOfferUnit(offer), '×', offer.fullName]
    .filter(Boolean)
    .join(' ');
}

export const formatQuoteTotal = ({ totalCents }: OrderQuote, messages: Messages) =>
  totalCents === undefined ? messages.unknownTotal : formatMoney(totalCents);

/** The discounts that the total includes, and the amounts that it excludes. */
export function listTotalNotes({ lines, savingCents }: OrderQuote, messages: Messages): string[] {
  const openPriceNames = lines
    .filter((line) => line.totalCents === undefined)
    .map((line) => line.offer.fullName);
  return [
    savingCents > 0 && messages.saving(formatMoney(savingCents)),
    openPriceNames.length > 0 && messages.excludedOpenPrices(openPriceNames.join(', ')),
    lines.some((line) => line.offer.product.hasDeposit) && messages.excludedDeposits,
  ].filter((note) => note !== false);
}
