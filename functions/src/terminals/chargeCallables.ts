import {
  abandonCharge,
  AppError,
  applyCashierReport,
  CHARGE_TIMEOUT_MS,
  getErrorCode,
  isChargeUsable,
  ZERO_CENTS,
  type ParsedCallableInput,
} from '@marchante/domain';

import { readCallerCharge, updateCharge, type Charge } from './chargeDocuments';
import { reconcileCharge } from './reconcileCharge';
import { terminalSecrets } from './sellerAccount';
import { defineCallable, type MemberCaller } from '../shared/defineCallable';
import {
  getCollectionReference,
  insertDocument,
  readDocument,
  readQuery,
} from '../shared/documents';
import { firestore } from '../shared/firebase';

const OPTIONS = { secrets: terminalSecrets };

type ChargeRequest = ParsedCallableInput<'createTerminalCharge'>;

/** Returns an earlier charge of the cart that a new one would duplicate. */
async function findUnfinishedCharge(
  { cartSaleId, knownChargeIds }: ChargeRequest,
  { storeId, member }: MemberCaller,
): Promise<Charge | undefined> {
  const charges = await readQuery<'payments'>(
    getCollectionReference(storeId, 'payments').where('cartSaleId', '==', cartSaleId),
  );
  const unknownCharges = charges.filter(
    ({ id, memberId }) => memberId === member.id && !knownChargeIds.includes(id),
  );
  for (const earlier of unknownCharges) {
    const charge = await reconcileCharge(storeId, earlier);
    if (charge.status === 'pending' || isChargeUsable(charge)) return charge;
  }
  return undefined;
}

async function insertCharge(
  { chargeId, cartSaleId, amountCents }: ChargeRequest,
  { storeId, member, profile }: MemberCaller,
): Promise<void> {
  if (!profile.terminal) throw new AppError('terminal_account_missing');
  const { terminalId } = profile.terminal;
  if (!terminalId) throw new AppError('terminal_not_selected');

  const location = { storeId, collection: 'payments', id: chargeId } as const;
  await firestore.runTransaction(async (transaction) => {
    const existing = await readDocument(location, transaction);
    if (existing && (existing.amountCents !== amountCents || existing.cartSaleId !== cartSaleId))
      throw new AppError('duplicate_id');
    if (existing) return;
    insertDocument(transaction, location, {
      memberId: member.id,
      amountCents,
      cartSaleId,
      terminalId,
      status: 'pending',
      declineReason: null,
      saleId: null,
      deadlineMs: Date.now() + CHARGE_TIMEOUT_MS,
      orderId: null,
      orderState: 'sending',
      isApprovedByCashier: false,
      refundedCents: ZERO_CENTS,
    });
  });
}

/** The charge is saved before its order is sent, so no order exists without a document. */
export const createTerminalCharge = defineCallable(
  'createTerminalCharge',
  async (request, caller) => {
    const unfinished = await findUnfinishedCharge(request, caller);
    if (unfinished) return { chargeId: unfinished.id };

    const { chargeId } = request;
    await insertCharge(request, caller);
    try {
      await reconcileCharge(caller.storeId, await readCallerCharge(chargeId, caller));
    } catch (error) {
      // The order may exist, so the charge stays pending and the next refresh sends it again.
      if (getErrorCode(error) !== 'provider_unavailable') throw error;
    }
    return { chargeId };
  },
  OPTIONS,
);

export const refreshTerminalCharge = defineCallable(
  'refreshTerminalCharge',
  async ({ chargeId }, caller) => {
    await reconcileCharge(caller.storeId, await readCallerCharge(chargeId, caller));
    return { chargeId };
  },
  OPTIONS,
);

export const cancelTerminalCharge = defineCallable(
  'cancelTerminalCharge',
  async ({ chargeId, reason }, caller) => {
    const { storeId } = caller;
    const { id } = await readCallerCharge(chargeId, caller);
    const charge = await updateCharge({ storeId, id }, (current) => abandonCharge(current, reason));
    await reconcileCharge(storeId, charge);
    return { chargeId };
  },
  OPTIONS,
);

export const reportTerminalResult = defineCallable(
  'reportTerminalResult',
  async ({ chargeId, isPaid }, caller) => {
    const { id } = await readCallerCharge(chargeId, caller);
    await updateCharge({ storeId: caller.storeId, id }, (charge) =>
      applyCashierReport(charge, isPaid),
    );
    return { chargeId };
  },
);
