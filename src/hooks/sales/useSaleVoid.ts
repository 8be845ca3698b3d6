import { AppError, getVoidCash, type StoreDocument } from '@marchante/domain';

import { useWorkspace } from '../appContext';

/** Returns the action that voids `sale` as it is shown. `shiftId` is the shift that pays the refund. */
export function useSaleVoid(sale: StoreDocument<'sales'>) {
  const workspace = useWorkspace();
  return async (shiftId: string | null) => {
    // Another phone's return can arrive during the confirmation.
    const currentSale = workspace.documents.getDocument('sales', sale.id) ?? sale;
    if (currentSale.refundedCents !== sale.refundedCents) throw new AppError('refund_changed');
    await workspace.submit('saleVoid.create', sale.id, { shiftId, cashCents: getVoidCash(sale) });
  };
}
