import { useWorkspace } from '../appContext';

/** Returns the action that voids the sale. `shiftId` is the shift that pays the refund. */
export function useSaleVoid(saleId: string) {
  const workspace = useWorkspace();
  return (shiftId: string | null) => workspace.submit('saleVoid.create', saleId, { shiftId });
}
