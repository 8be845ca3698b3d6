import {
  describeSaleLine,
  formatMoney,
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

/** A line of a receipt at its regular price, and under it what its promotion took off. */
export function buildSaleLineRows(t: TFunction, line: SaleLine): TicketRow[] {
  const row = { label: describeStoredLine(t, line), value: formatMoney(line.subtotalCents) };
  const savingCents = sumDiscounts([line], 'promotion');
  if (!line.promotion || savingCents === 0) return [row];
  const label = formatPromotionLabel(t, line.promotion.rule, line.presentationKind);
  return [
    row,
    { label: t('pricing.ticket.promotion', { label }), value: formatMoney(-savingCents) },
  ];
}
