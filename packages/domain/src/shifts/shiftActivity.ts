import { sortNewestFirst } from '../core/sortNewestFirst';
import { sumCents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import { getCollectedAmount, sumAllMethods, sumPaymentsByMethod } from '../payment/paymentTotals';
import type { CentsByMethod } from '../shapes/payments';
import type { CashMovement, Shift, ShiftActivity } from '../shapes/shifts';

export interface ShiftActivitySources {
  sales: readonly StoreDocument<'sales'>[];
  saleReturns: readonly StoreDocument<'saleReturns'>[];
  cashMovements: readonly StoreDocument<'cashMovements'>[];
  creditMovements: readonly StoreDocument<'creditMovements'>[];
  layaways?: readonly StoreDocument<'layaways'>[];
}

type ActivityDetails = Omit<ShiftActivity, 'memberId' | 'createdAtMs' | 'isLate'>;
type MovementFields = Pick<
  StoreDocument<'cashMovements'>,
  'id' | 'direction' | 'amountCents' | 'reason'
> &
  Partial<Pick<CashMovement, 'kind'>>;

const describeSale = (sale: StoreDocument<'sales'>): ActivityDetails => ({
  id: sale.id,
  type: 'sale',
  amountCents: sale.totalCents,
  cashCents: sale.isLayaway ? 0 : (sumPaymentsByMethod(sale.payments).cash ?? 0),
  description: sale.receiptNumber,
  saleId: sale.id,
});

export const describeReturn = (
  saleReturn: Pick<
    StoreDocument<'saleReturns'>,
    'id' | 'type' | 'refunds' | 'receiptNumber' | 'saleId'
  >,
): ActivityDetails => ({
  id: saleReturn.id,
  type: saleReturn.type,
  amountCents: 0 - sumAllMethods(saleReturn.refunds),
  cashCents: 0 - (saleReturn.refunds.cash ?? 0),
  description: saleReturn.receiptNumber,
  saleId: saleReturn.saleId,
});

export function describeCashMovement(movement: MovementFields): ActivityDetails {
  const isIncoming = movement.direction === 'in';
  const amountCents = isIncoming ? movement.amountCents : -movement.amountCents;
  const outgoingType = movement.kind === 'depositRefund' ? 'depositRefund' : 'cashOut';
  return {
    id: movement.id,
    type: isIncoming ? 'cashIn' : outgoingType,
    amountCents,
    cashCents: amountCents,
    description: movement.reason,
  };
}

export function describeCashMovementVoid(movement: MovementFields): ActivityDetails {
  const details = describeCashMovement(movement);
  const amountCents = -details.amountCents;
  return { ...details, type: 'cashMovementVoid', amountCents, cashCents: amountCents };
}

export function describeCreditMovement(
  movement: Pick<
    StoreDocument<'creditMovements'>,
    'id' | 'type' | 'deltaCents' | 'roundingCents' | 'method' | 'customerId'
  >,
): ActivityDetails {
  const paymentType = movement.type === 'void' ? 'customerPaymentVoid' : 'customerPayment';
  const amountCents = (movement.roundingCents ?? 0) - movement.deltaCents;
  return {
    id: movement.id,
    type: movement.type === 'payout' ? 'payout' : paymentType,
    amountCents,
    cashCents: movement.method === 'cash' ? amountCents : 0,
    customerId: movement.customerId,
  };
}

export const describeLayawayRefund = (
  { id, receiptNumber }: StoreDocument<'layaways'>,
  refunds: CentsByMethod,
): ActivityDetails => ({
  id,
  type: 'layawayRefund',
  amountCents: 0 - sumAllMethods(refunds),
  cashCents: 0 - (refunds.cash ?? 0),
  description: receiptNumber,
  layawayId: id,
});

/** The instalments and the refund of `layaway`, each with its shift. */
function listLayawayActivity(
  layaway: StoreDocument<'layaways'>,
): (ShiftActivity & { shiftId: string | null })[] {
  const { id: layawayId, receiptNumber, close, cancellation } = layaway;
  const payments = layaway.instalments.map((instalment, index) => {
    const { memberId, shiftId, paidAtMs, isLate, method, excessCents = 0 } = instalment;
    const amountCents = getCollectedAmount(instalment) + excessCents;
    return {
      id: `${layawayId}_${index}`,
      type: 'layawayPayment' as const,
      amountCents,
      cashCents: method === 'cash' ? amountCents : 0,
      description: receiptNumber,
      layawayId,
      memberId,
      shiftId,
      createdAtMs: paidAtMs,
      isLate,
    };
  });
  if (!close || !cancellation || sumAllMethods(cancellation.refunds) === 0) return payments;
  const { refunds, shiftId, isLate } = cancellation;
  const { memberId, closedAtMs: createdAtMs } = close;
  return [
    ...payments,
    { ...describeLayawayRefund(layaway, refunds), memberId, shiftId, createdAtMs, isLate },
  ];
}

function listCashMovementVoids(movements: ShiftActivitySources['cashMovements']): ShiftActivity[] {
  return movements.flatMap((movement) => {
    if (!movement.voided) return [];
    const { memberId, voidedAtMs, isLate } = movement.voided;
    return { ...describeCashMovementVoid(movement), memberId, createdAtMs: voidedAtMs, isLate };
  });
}

/**
 * Lists a shift's movements, newest first. Of its sales, only the late ones are included. `externalActivity`
 * is the shift's, and supplies the rows whose documents the reader lacks.
 */
export function listShiftActivity(
  shiftId: string,
  sources: ShiftActivitySources,
  externalActivity: Shift['externalActivity'] = {},
): ShiftActivity[] {
  const isInShift = (document: { shiftId?: string | null }) => document.shiftId === shiftId;

  function selectActivity<
    Document extends StoreDocument<Exclude<keyof ShiftActivitySources, 'layaways'>>,
  >(
    documents: readonly Document[],
    describeDocument: (document: Document) => ActivityDetails,
  ): ShiftActivity[] {
    return documents.filter(isInShift).map((document) => ({
      ...describeDocument(document),
      memberId: document.memberId,
      createdAtMs: document.createdAtMs,
      isLate: Boolean(document.isLate),
    }));
  }

  const lateSales = sources.sales.filter((sale) => sale.isLate);
  const rows = [
    ...selectActivity(lateSales, describeSale),
    ...selectActivity(sources.saleReturns, describeReturn),
    ...selectActivity(sources.cashMovements, describeCashMovement),
    ...listCashMovementVoids(sources.cashMovements.filter(isInShift)),
    ...selectActivity(sources.creditMovements, describeCreditMovement),
    ...(sources.layaways ?? []).flatMap(listLayawayActivity).filter(isInShift),
    ...Object.values(externalActivity),
  ];
  return sortNewestFirst([...new Map(rows.map((row) => [`${row.type}_${row.id}`, row])).values()]);
}

export interface CloseChange {
  displayedCashCents: number;
  /** The activity that the closing phone had not downloaded, oldest first. */
  activity: ShiftActivity[];
  /** The rest of the change: the phone's own items that the server lacks, or that came from the shift's phone. */
  otherCashCents: number;
}

/** How the expected cash that a closing phone showed became the close's. Undefined when they are equal. */
export function explainCloseChange({
  close,
  lateClose,
  externalActivity = {},
}: Shift): CloseChange | undefined {
  if (!close) return undefined;
  const { displayedCashCents, displayedActivityIds = [] } = lateClose ?? close;
  if (displayedCashCents === null || displayedCashCents === close.expectedCashCents)
    return undefined;

  const activity = Object.entries(externalActivity)
    .filter(([id, row]) => !displayedActivityIds.includes(id) && !row.isLate && row.cashCents !== 0)
    .map(([, row]) => row);
  const explainedCents = sumCents(activity.map((row) => row.cashCents));
  return {
    displayedCashCents,
    activity: sortNewestFirst(activity).reverse(),
    otherCashCents: close.expectedCashCents - displayedCashCents - explainedCents,
  };
}
