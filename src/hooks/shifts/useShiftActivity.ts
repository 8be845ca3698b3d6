import { listShiftActivity, type ShiftActivity } from '@marchante/domain';
import { useMemo } from 'react';

import { useDocuments } from '../useDocuments';

export function useShiftActivity(shiftId: string): ShiftActivity[] {
  const sales = useDocuments('sales');
  const saleReturns = useDocuments('saleReturns');
  const cashMovements = useDocuments('cashMovements');
  const creditMovements = useDocuments('creditMovements');
  return useMemo(
    () => listShiftActivity(shiftId, { sales, saleReturns, cashMovements, creditMovements }),
    [shiftId, sales, saleReturns, cashMovements, creditMovements],
  );
}
