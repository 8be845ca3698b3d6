import { useState } from 'react';

import { useDrawerCheck } from '@/hooks/shifts/useDrawerCheck';
import { usePayingShiftLookup } from '@/hooks/shifts/useShifts';

import { PayingShiftSheet } from './PayingShiftSheet';

interface ShiftRequest {
  cashCents: number;
  onAnswer(shiftId: string | undefined): void;
}

/** Finds the drawer that pays a refund or a payout. The caller renders `payingShiftSheet`. */
export function usePayingShift() {
  const listPayingShifts = usePayingShiftLookup();
  const checkDrawer = useDrawerCheck();
  const [request, setRequest] = useState<ShiftRequest>();

  async function askForShift(cashCents: number): Promise<string | undefined> {
    const { ownShift, otherShifts } = listPayingShifts();
    if (ownShift && otherShifts.length === 0) return ownShift.id;
    const shiftId = await new Promise<string | undefined>((onAnswer) =>
      setRequest({ cashCents, onAnswer }),
    );
    setRequest(undefined);
    return shiftId;
  }

  /**
   * Resolves with undefined when the member cancels. A `cashCents` of 0 asks nothing, and gives the
   * member's own shift or null. `requiredShiftId` skips the choice.
   */
  async function choosePayingShift(cashCents: number, requiredShiftId?: string) {
    if (cashCents === 0)
      return { shiftId: requiredShiftId ?? listPayingShifts().ownShift?.id ?? null };
    const shiftId = requiredShiftId ?? (await askForShift(cashCents));
    return shiftId && (await checkDrawer(shiftId, cashCents)) ? { shiftId } : undefined;
  }

  const payingShiftSheet = request && (
    <PayingShiftSheet
      cashCents={request.cashCents}
      onSelect={request.onAnswer}
      onClose={() => request.onAnswer(undefined)}
    />
  );
  return { choosePayingShift, payingShiftSheet };
}
