import {
  formatMoney,
  getPresentations,
  getSaleUnit,
  getUnitSymbol,
  isMeasuredLine,
  type CartEntry,
  type PresentationKind,
  type StoreDocument,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

/** `$30.00 / kg` for a measured presentation, `$19.00` for a counted one. */
export function formatUnitPrice(t: TFunction, kind: PresentationKind, priceCents: number): string {
  const price = formatMoney(priceCents);
  const symbol = getUnitSymbol(getSaleUnit(kind));
  return symbol ? t('checkout.pricePerUnit', { price, symbol }) : price;
}

const formatCommission = (t: TFunction, cents: number) =>
  t('pricing.billPayment.commissionOf', { amount: formatMoney(cents) });

/** The shelf price of the default presentation. */
export function formatProductPrice(t: TFunction, product: StoreDocument<'products'>): string {
  const [{ kind, priceCents }] = getPresentations(product);
  if (product.isBillPayment) return formatCommission(t, priceCents);
  return product.isOpenPrice ? t('checkout.openPrice') : formatUnitPrice(t, kind, priceCents);
}

/** `$30.00 / kg` or `Caja de 24 · $96.00`. */
export function formatLinePrice(t: TFunction, line: CartEntry): string {
  if (line.principalCents) return formatCommission(t, line.unitPriceCents);
  const price = formatUnitPrice(t, line.presentationKind, line.unitPriceCents);
  return isMeasuredLine(line) ? price : `${line.presentationLabel} · ${price}`;
}
