import { calculatePrincipal, findPricedLine, sumDiscounts } from '@marchante/domain';
import { useShallow } from 'zustand/react/shallow';

import { useCart } from './useCart';

/**
 * What a cart row shows, which other lines can change through a mixed promotion. The amounts include a top-up's
 * principal, and exclude the deposit and the sale's discount, which have rows of their own.
 */
export function useLinePrice(lineId: string) {
  return useCart(
    useShallow(({ cart }) => {
      const line = findPricedLine(cart, lineId);
      if (!line) return { subtotalCents: 0, totalCents: 0, promotionRule: undefined };
      const principalCents = calculatePrincipal(line);
      return {
        subtotalCents: line.subtotalCents + principalCents,
        totalCents: line.totalCents + sumDiscounts([line], 'sale') + principalCents,
        promotionRule: sumDiscounts([line], 'promotion') > 0 ? line.promotion?.rule : undefined,
      };
    }),
  );
}
