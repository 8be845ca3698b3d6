import {
  describeSaleLine,
  formatMoney,
  getSaleUnit,
  getUnitSymbol,
  ONE_UNIT,
  sumDiscounts,
  type SaleLine,
  type TicketRow,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { getSaleLineName } from '@/i18n/saleLineName';

import { formatPromotionLabel } from './promotionLabel';

/** `2 × Envase de Refresco`. One top-up or commission needs no count. */
export function describeStoredLine(t: TFunction, line: SaleLine): string {
  const name = getSaleLineName(t, line);
  const isBillPayment = line.kind === 'principal' || line.kind === 'commission';
  return isBillPayment && line.quantityMilli === ONE_UNIT
    ? name
    : describeSaleLine({ ...line, name });
}

/** `0.750 kg Jitomate a $30.00/kg` or `2 × Refresco a $19.00 c/u`. A single piece's amount is its price. */
function describePricedLine(t: TFunction, line: SaleLine): string {
  const description = describeStoredLine(t, line);
  const price = formatMoney(line.unitPriceCents);
  const symbol = getUnitSymbol(getSaleUnit(line.presentationKind));
  if (symbol) return t('checkout.ticket.measuredLine', { description, price, symbol });
  return line.quantityMilli === ONE_UNIT
    ? description
    : t('checkout.ticket.countedLine', { description, price });
}

/** A line of a receipt at its regular price, and under it what its promotion took off. */
export function buildSaleLineRows(t: TFunction, line: SaleLine): TicketRow[] {
  const row = { label: describePricedLine(t, line), value: formatMoney(line.subtotalCents) };
  const savingCents = sumDiscounts([line], 'promotion');
  if (!line.promotion || savingCents === 0) return [row];
  const label = formatPromotionLabel(t, line.promotion.rule, line.presentationKind);
  return [
    row,
    { label: t('pricing.ticket.promotion', { label }), value: formatMoney(-savingCents) },
  ];
}
