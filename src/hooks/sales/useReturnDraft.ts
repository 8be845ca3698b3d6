import {
  allocateReturnRefund,
  buildCartExchange,
  buildReturnLines,
  calculateReturnTotal,
  createEmptyCart,
  getRefundMethods,
  getReturnableQuantity,
  isCartEmpty,
  type PaymentMethod,
  type ReturnLine,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { getSaleLineName } from '@/i18n/saleLineName';
import { useTranslation } from '@/i18n/useTranslation';
import { listCarts } from '@/store/checkout/cartDraft';
import { createCartStore } from '@/store/checkout/cartStore';

import { useWorkspace } from '../appContext';
import { useCart } from '../checkout/useCart';
import { useDocument } from '../useDocuments';

export type ReturnDraft = ReturnType<typeof useReturnDraft>;

/** The return or exchange being prepared for `sale`. */
export function useReturnDraft(sale: StoreDocument<'sales'>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { createId } = workspace.services.device;
  const [chosenCustomerId, setCustomerId] = useState<string | null>(null);
  const customerId = sale.customerId ?? chosenCustomerId;
  const balanceCents = useDocument('balances', customerId)?.balanceCents ?? 0;
  const [mode, setMode] = useState<'refund' | 'exchange'>('refund');
  const [quantitiesMilli, setQuantitiesMilli] = useState<Record<number, number>>({});
  const [isWasteByLine, setIsWasteByLine] = useState<Record<number, boolean>>({});
  const [chosenMethod, setMethod] = useState<PaymentMethod>();

  const method = chosenMethod ?? getRefundMethods(sale)[0] ?? 'cash';
  const unfinishedExchange = useCart(
    (state) => listCarts(state).find(({ exchange }) => exchange?.saleId === sale.id)?.exchange,
  );

  const lines = buildReturnLines(sale, quantitiesMilli).map((line): ReturnLine =>
    isWasteByLine[line.lineIndex] ? { ...line, isWaste: true } : line,
  );
  const totalCents = calculateReturnTotal(sale, lines);
  const refunds = allocateReturnRefund(sale, totalCents, { method, balanceCents });

  async function submitReturn(shiftId: string | null): Promise<void> {
    await workspace.submit('saleReturn.create', createId(), {
      saleId: sale.id,
      shiftId,
      lines,
      refunds,
      ...(refunds.store_credit && chosenCustomerId && { customerId: chosenCustomerId }),
    });
  }

  /** Starts a cart with the returned lines. Returns whether that put a sale in progress on hold. */
  function startExchange(): boolean {
    const { cart, resumeCart } = workspace.getSingleton(createCartStore).getState();
    const namedLines = sale.lines.map((line) => ({ ...line, name: getSaleLineName(t, line) }));
    const exchange = buildCartExchange(createId(), { ...sale, lines: namedLines }, lines);
    resumeCart({ ...createEmptyCart(createId()), customerId: sale.customerId, exchange });
    return !isCartEmpty(cart);
  }

  return {
    mode,
    method,
    lines,
    totalCents,
    refunds,
    /** The sale's customer or, when it has none, the one chosen to receive store credit. */
    customerId,
    /** The goods of this sale that the current or a held cart is already exchanging. */
    unfinishedExchange,
    setCustomerId,
    setMode,
    setMethod,
    setQuantity: (lineIndex: number, quantityMilli: number) =>
      setQuantitiesMilli((current) => ({ ...current, [lineIndex]: quantityMilli })),
    setIsWaste: (lineIndex: number, isWaste: boolean) =>
      setIsWasteByLine((current) => ({ ...current, [lineIndex]: isWaste })),
    selectAllLines: () => setQuantitiesMilli(sale.lines.map(getReturnableQuantity)),
    submitReturn,
    startExchange,
  };
}
