import type { Cart } from './cart';
import { formatQuantity } from '../core/numberText';
import { calculateBaseQuantity, sumMilli } from '../core/units';
import { getSaleUnit } from '../shapes/measuredUnits';

/**
 * How much of `products` the cart holds, such as `2` or `1.250`, or undefined for none. Lines of different
 * presentations add up in the base unit.
 */
export function formatTileQuantity(
  cart: Cart,
  products: readonly { id: string }[],
): string | undefined {
  const lines = cart.lines.filter((line) => products.some(({ id }) => id === line.productId));
  const [firstLine] = lines;
  if (!firstLine) return undefined;
  const { presentationKind, factorMilli, baseUnit } = firstLine;
  const isUniform = lines.every(
    (line) => line.presentationKind === presentationKind && line.factorMilli === factorMilli,
  );
  return isUniform
    ? formatQuantity(
        sumMilli(lines.map((line) => line.quantityMilli)),
        getSaleUnit(presentationKind),
      )
    : formatQuantity(sumMilli(lines.map(calculateBaseQuantity)), baseUnit);
}
