import { setLinePrice, type CartEntry } from './cartEntry';
import type { Cents } from '../core/units';

/** Sets a price that the cashier typed. Over a catalog price, it is marked for the server and ends any promotion. */
export function setTypedPrice(line: CartEntry, unitPriceCents: Cents): CartEntry {
  if (line.isOpenPrice || unitPriceCents === line.unitPriceCents)
    return setLinePrice(line, unitPriceCents);
  const { promotions, ...pricedLine } = setLinePrice(line, unitPriceCents);
  return { ...pricedLine, isOpenPrice: true, isPriceTyped: true };
}

/** Lets the next `repriceLine` give the line its catalog price again. An open-price line has none. */
export function clearTypedPrice({ isPriceTyped, ...line }: CartEntry): CartEntry {
  return isPriceTyped ? { ...line, isOpenPrice: false } : line;
}
