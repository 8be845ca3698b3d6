import {
  allocateReturnRefund,
  buildReturnLines,
  createEmptyCart,
  getRefundMethods,
  getReturnableQuantity,
  sumReturnLines,
  type PaymentMethod,
  type ReturnLine,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { createCartStore } from '@/store/checkout/cartStore';

import { useWorkspace } from '../appContext';
import { useDocument } from '../useDocuments';

export type ReturnDraft = ReturnType<typeof useReturnDraft>;

/** The return or exchange being prepared for `sale`. */
export function useReturnDraft(sale: StoreDocument<'sales'>) {
  const workspace = useWorkspace();
  const { resumeCart } = workspace.getSingleton(createCartStore).getState();
  const [chosenCustomerId, setCustomerId] = useState<string | null>(null);
  const customerId = sale.customerId ?? chosenCustomerId;
  const balanceCents = useDocument('balances', customerId)?.balanceCents ?? 0;
  const [mode, setMode] = useState<'refund' | 'exchange'>('refund');
  const [quantitiesMilli, setQuantitiesMilli] = useState<Record<number, number>>({});
  const [isWasteByLine, setIsWasteByLine] = useState<Record<number, boolean>>({});
  const [chosenMethod, setMethod] = useState<PaymentMethod>();

  const method =
    chosenMethod ?? (mode === 'refund' ? getRefundMethods(sale)[0] : undefined) ?? 'cash';
  const lines = buildReturnLines(sale, quantitiesMilli).map((line): ReturnLine =>
    isWasteByLine[line.lineIndex] ? { ...line, isWaste: true } : line,
  );
  const totalCents = sumReturnLines(lines);
  const refunds = allocateReturnRefund(sale, totalCents, { method, balanceCents });

  /** An exchange also starts a cart for the same customer, which puts a sale in progress on hold. */
  async function submitReturn(shiftId: string | null): Promise<void> {
    const { createId } = workspace.services.device;
    const exchangeSaleId = mode === 'exchange' ? createId() : undefined;
    await workspace.submit('saleReturn.create', createId(), {
      saleId: sale.id,
      shiftId,
      lines,
      refunds,
      ...(refunds.store_credit && chosenCustomerId && { customerId: chosenCustomerId }),
      exchangeSaleId,
    });
    if (exchangeSaleId)
      resumeCart({ ...createEmptyCart(exchangeSaleId), customerId: sale.customerId });
  }

  return {
    mode,
    method,
    lines,
    totalCents,
    refunds,
    /** The sale's customer or, when it has none, the one chosen to receive store credit. */
    customerId,
    setCustomerId,
    setMode,
    setMethod,
    setQuantity: (lineIndex: number, quantityMilli: number) =>
      setQuantitiesMilli((current) => ({ ...current, [lineIndex]: quantityMilli })),
    setIsWaste: (lineIndex: number, isWaste: boolean) =>
      setIsWasteByLine((current) => ({ ...current, [lineIndex]: isWaste })),
    selectAllLines: () => setQuantitiesMilli(sale.lines.map(getReturnableQuantity)),
    submitReturn,
  };
}
