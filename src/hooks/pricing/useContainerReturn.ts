import { formatMoney, groupBy, sumCents, ZERO_CENTS, type Cents } from '@marchante/domain';
import { useState } from 'react';

import { createReturnableIndex } from '@/store/pricing/productIndexes';

import { useShiftActions } from '../shifts/useShiftActions';
import { usePermission } from '../useAccess';
import { useIndex } from '../useIndex';

/** The length of a cash movement's reason. */
const MAX_REASON_LENGTH = 120;

/** False in a shop without returnable products, so that the action takes no room there. */
export function useCanReturnContainers(): boolean {
  const hasReturnables = useIndex(createReturnableIndex).length > 0;
  return usePermission('moveCash') && hasReturnables;
}

/** The containers being returned. Those with the same deposit are counted together. */
export function useContainerReturn() {
  const { addCashMovement } = useShiftActions();
  const returnables = useIndex(createReturnableIndex);
  const [countsByDeposit, setCountsByDeposit] = useState<Record<number, number>>({});
  const containers = [...groupBy(returnables, (product) => product.depositCents ?? ZERO_CENTS)]
    .map(([depositCents, products]) => ({
      depositCents,
      products,
      count: countsByDeposit[depositCents] ?? 0,
    }))
    .sort((first, second) => first.depositCents - second.depositCents);
  const totalCents = sumCents(containers.map(({ depositCents, count }) => depositCents * count));

  const submitRefund = (shiftId: string) =>
    addCashMovement({
      shiftId,
      direction: 'out',
      kind: 'depositRefund',
      amountCents: totalCents,
      reason: containers
        .filter(({ count }) => count > 0)
        .map(({ depositCents, count }) => `${count} × ${formatMoney(depositCents)}`)
        .join(', ')
        .slice(0, MAX_REASON_LENGTH),
    });

  return {
    containers,
    totalCents,
    setCount: (depositCents: Cents, count: number) =>
      setCountsByDeposit((current) => ({ ...current, [depositCents]: count })),
    submitRefund,
  };
}
