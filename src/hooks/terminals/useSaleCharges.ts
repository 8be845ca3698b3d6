import { buildChargePayment, isChargeUsable, type SalePayment } from '@marchante/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createUnresolvedCharges } from '@/store/terminals/unresolvedCharges';

import { useWorkspace } from '../appContext';

export function useUnresolvedCharges() {
  return useStore(useWorkspace().getSingleton(createUnresolvedCharges)).charges;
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
