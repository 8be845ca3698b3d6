import { buildChargePayment, isChargeUsable, type SalePayment } from '@marchante/domain';
import { useMemo } from 'react';

import { createUnresolvedChargeIndex } from '@/store/terminals/unresolvedChargeIndex';

import { useIndex } from '../useIndex';

export function useUnresolvedCharges() {
  return useIndex(createUnresolvedChargeIndex);
}

/** The approved Point charges of the cart with this sale id that no sale has used yet. */
export function useSaleCharges(saleId: string): SalePayment[] {
  const charges = useUnresolvedCharges();
  return useMemo(
    () =>
      charges
        .filter((charge) => charge.cartSaleId === saleId && isChargeUsable(charge))
        .map(buildChargePayment),
    [charges, saleId],
  );
}
