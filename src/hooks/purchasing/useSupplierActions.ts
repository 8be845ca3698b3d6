import {
  hasChangedFields,
  pickChangedFields,
  type StoreDocument,
  type SupplierDetails,
} from '@marchante/domain';

import { useWorkspace } from '../appContext';

export function useSupplierActions() {
  const workspace = useWorkspace();
  return {
    /** Creates a supplier, or updates the fields that differ from `initial`. Returns its id. */
    async saveSupplier(details: SupplierDetails, initial?: StoreDocument<'suppliers'>) {
      const supplierId = initial?.id ?? workspace.services.device.createId();
      if (!initial) await workspace.submit('supplier.create', supplierId, details);
      else if (hasChangedFields<SupplierDetails>(initial, details))
        await workspace.submit(
          'supplier.update',
          supplierId,
          pickChangedFields<SupplierDetails>(initial, details),
        );
      return supplierId;
    },
    setOmitsCosts: (supplierId: string, omitsCosts: boolean) =>
      workspace.submit('supplier.update', supplierId, { omitsCosts }),
    setArchived: (supplierId: string, isArchived: boolean) =>
      workspace.submit('supplier.update', supplierId, { isArchived }),
  };
}
