import {
  addCartPayment,
  AppError,
  getCartProgress,
  limitToDownPayment,
  type CartProgress,
  type LayawayTerms,
  type SalePayment,
} from '@marchante/domain';

import { createCartStore } from './cartStore';
import { createUnresolvedChargeIndex } from '../terminals/unresolvedChargeIndex';
import type { Workspace } from '../Workspace';

/** With `layawayTerms`, the progress of the down payment. */
export function readCartProgress(workspace: Workspace, layawayTerms?: LayawayTerms): CartProgress {
  const { cart } = workspace.getSingleton(createCartStore).getState();
  const progress = getCartProgress(
    cart,
    workspace.readIndex(createUnresolvedChargeIndex),
    workspace.documents,
  );
  return layawayTerms ? limitToDownPayment(progress, layawayTerms.downPaymentCents) : progress;
}

/** Point charges load after the first screen. A store without a terminal has none to wait for. */
export const areChargesLoading = (workspace: Workspace) =>
  Boolean(workspace.getProfile().terminal) && !workspace.syncStatus.getState().isCacheLoaded;

/**
 * Saves `payment` with the current cart, and returns the new progress. A Point payment is a document that the
 * progress already counts. It throws while the cart has an unresolved charge that is not in `dismissedChargeIds`.
 */
export function takeCartPayment(
  workspace: Workspace,
  payment: SalePayment | undefined,
  dismissedChargeIds: readonly string[] = [],
  layawayTerms?: LayawayTerms,
): CartProgress {
  const progress = readCartProgress(workspace, layawayTerms);
  if (progress.unresolvedCharges.some(({ id }) => !dismissedChargeIds.includes(id)))
    throw new AppError('charge_unresolved');
  if (!payment || payment.chargeId) return progress;
  // A charge can be approved between the last render and the tap.
  if (payment.amountCents > progress.remainingCents) throw new AppError('charge_unresolved');

  const { updateCart } = workspace.getSingleton(createCartStore).getState();
  updateCart((cart) => addCartPayment(cart, payment, progress.remainingCents));
  return readCartProgress(workspace, layawayTerms);
}
