import { getPresentations, isMeasuredKind, type ProductChoice } from '@marchante/domain';
import type { TFunction } from 'i18next';

import { formatProductPrice } from '../formatUnitPrice';

type Product = ProductChoice['product'];

const getPrice = (product: Product) => getPresentations(product)[0].priceCents;

/** `$28.00 / kg`, `$19.00`, `$8.00 manojo`, or `Desde $549.00` for a model with several prices. */
export function formatTilePrice(t: TFunction, { product, products }: ProductChoice): string {
  const [cheapest = product] = [...products].sort(
    (first, second) => getPrice(first) - getPrice(second),
  );
  const price = formatProductPrice(t, cheapest);
  if (cheapest.isOpenPrice) return price;
  if (products.some((other) => getPrice(other) > getPrice(cheapest)))
    return t('checkout.grid.priceFrom', { price });
  const [{ kind, label }] = getPresentations(cheapest);
  // A bunch is stored as a piece. Other labels of a piece (`Pza`, `Par`) add nothing to the price.
  const isPlainPiece = kind === 'piece' && label !== t('starter.units.bunch');
  return isPlainPiece || isMeasuredKind(kind) ? price : `${price} ${label.toLowerCase()}`;
}
