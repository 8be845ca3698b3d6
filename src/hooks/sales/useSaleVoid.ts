import { getVoidCash, type StoreDocument } from '@marchante/domain';

import { useWorkspace } from '../appContext';

/** Returns the action that voids `sale` as it is shown. `shiftId` is the shift that pays the refund. */
export function useSaleVoid(sale: StoreDocument<'sales'>) {
  const workspace = useWorkspace();
  return (shiftId: string | null) =>
    workspace.submit('saleVoid.create', sale.id, { shiftId, cashCents: getVoidCash(sale) });
}
