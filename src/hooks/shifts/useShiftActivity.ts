import {
  getReadScope,
  listShiftActivity,
  type ShiftActivitySources,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { combineProgress, useDocumentQuery, type QueryFilter } from '../useDocumentQuery';

function useShiftDocuments<Name extends Exclude<keyof ShiftActivitySources, 'layaways'>>(
  collection: Name,
  shift: StoreDocument<'shifts'>,
  { filters = [], ids }: { filters?: QueryFilter[]; ids?: string[] } = {},
) {
  const { member } = useWorkspace();
  return useDocumentQuery(
    {
      collection,
      ids,
      filters: [['shiftId', '==', shift.id], ...filters],
      oldestMs: shift.createdAtMs,
    },
    { enabled: getReadScope(collection, member.permissions) !== 'none' },
  );
}

function useShiftLayaways(shift: StoreDocument<'shifts'>) {
  const { member } = useWorkspace();
  return useDocumentQuery(
    {
      collection: 'layaways',
      filters: [['shiftIds', 'array-contains', shift.id]],
      // A match can be older, but a phone keeps a layaway from its last use.
      oldestMs: shift.createdAtMs,
    },
    { enabled: getReadScope('layaways', member.permissions) !== 'none' },
  );
}

export function useShiftActivity(shift: StoreDocument<'shifts'>) {
  // An open shift has no late sales, so its screen never reads the list of sales.
  const lateSales = useShiftDocuments(
    'sales',
    shift,
    shift.close ? { filters: [['isLate', '==', true]] } : { ids: [] },
  );
  const saleReturns = useShiftDocuments('saleReturns', shift);
  const cashMovements = useShiftDocuments('cashMovements', shift);
  const creditMovements = useShiftDocuments('creditMovements', shift);
  const layaways = useShiftLayaways(shift);
  const activity = useMemo(
    () =>
      listShiftActivity(
        shift.id,
        {
          sales: lateSales.documents,
          saleReturns: saleReturns.documents,
          cashMovements: cashMovements.documents,
          creditMovements: creditMovements.documents,
          layaways: layaways.documents,
        },
        shift.externalActivity,
      ),
    [
      shift.id,
      shift.externalActivity,
      lateSales.documents,
      saleReturns.documents,
      cashMovements.documents,
      creditMovements.documents,
      layaways.documents,
    ],
  );
  return {
    activity,
    ...combineProgress([lateSales, saleReturns, cashMovements, creditMovements, layaways]),
  };
}
