import {
  allocateRefund,
  buildReturnLines,
  getDefaultExchangeMethod,
  getDefaultRefundMethod,
  getReturnableQuantity,
  sumReturnLines,
  type PaymentMethod,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { createCartStore } from '@/store/cart/cartStore';

import { useWorkspace } from '../appContext';
import { useDocument } from '../useDocuments';

export type ReturnDraft = ReturnType<typeof useReturnDraft>;

/** The return or exchange being prepared for `sale`. */
export function useReturnDraft(sale: StoreDocument<'sales'>) {
  const workspace = useWorkspace();
  const balanceCents = useDocument('balances', sale.customerId)?.balanceCents ?? 0;
  const [mode, setMode] = useState<'refund' | 'exchange'>('refund');
  const [quantitiesMilli, setQuantitiesMilli] = useState<Record<number, number>>({});
  const [chosenMethod, setMethod] = useState<PaymentMethod>();

  const getDefaultMethod = mode === 'exchange' ? getDefaultExchangeMethod : getDefaultRefundMethod;
  const method = chosenMethod ?? getDefaultMethod(sale, balanceCents);
  const lines = buildReturnLines(sale, quantitiesMilli);
  const totalCents = sumReturnLines(lines);
  const refunds = allocateRefund(sale, totalCents, method);

  /** Returns the sale id of an empty cart for the same customer. A sale in progress is put on hold. */
  function startExchangeSale(): string {
    const cartStore = workspace.getSingleton(createCartStore);
    cartStore.getState().setCustomer(sale.customerId);
    return cartStore.getState().cart.saleId;
  }

  return {
    mode,
    method,
    lines,
    totalCents,
    refunds,
    setMode,
    setMethod,
    setQuantity: (lineIndex: number, quantityMilli: number) =>
      setQuantitiesMilli((current) => ({ ...current, [lineIndex]: quantityMilli })),
    selectAllLines: () => setQuantitiesMilli(sale.lines.map(getReturnableQuantity)),
    submitReturn: (shiftId: string | null) =>
      workspace.submit('saleReturn.create', workspace.services.device.createId(), {
        saleId: sale.id,
        shiftId,
        lines,
        refunds,
        exchangeSaleId: mode === 'exchange' ? startExchangeSale() : undefined,
      }),
  };
}
