import { getVoidRefunds, getVoidShiftId, type StoreDocument } from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useOpenShift } from '../shifts/useOpenShift';

export function useSaleVoid(sale: StoreDocument<'sales'>) {
  const workspace = useWorkspace();
  const openShiftId = useOpenShift()?.id ?? null;
  return {
    refunds: getVoidRefunds(sale),
    /** Null when the sale's shift has closed and the member has none open. */
    getPayingShiftId: () => getVoidShiftId(sale, openShiftId, workspace.documents),
    voidSale: (shiftId: string | null) => workspace.submit('saleVoid.create', sale.id, { shiftId }),
  };
}
