import { cartSchema, isItemOfType, timestampSchema, type Cart } from '@marchante/domain';
import { z } from 'zod';

import { addExchangeRefund } from './releasedExchanges';
import type { Workspace } from '../Workspace';

const DRAFT_NAME = 'carts';

const COMMIT_ITEM_TYPES = ['sale.create', 'exchange.create', 'layaway.create'] as const;

const heldCartSchema = z.object({ cart: cartSchema, heldAtMs: timestampSchema });
export type HeldCart = z.infer<typeof heldCartSchema>;

// One key holds all carts, so that a crash cannot leave a cart both current and held.
const cartDraftSchema = z.object({
  cart: cartSchema,
  heldCarts: z.array(heldCartSchema),
  /** Saved before the sale is submitted. After a crash, it means that the sale may already exist. */
  isCommitting: z.boolean(),
  /** The receipt number of that sale. */
  receiptNumber: z.string().optional(),
});
export type CartDraft = z.infer<typeof cartDraftSchema>;

const storedDraftSchema = cartDraftSchema.extend({
  /** Set by the upgrade from format 1. */
  lacksExchangeRefunds: z.literal(true).optional(),
});

export const listCarts = ({ cart, heldCarts }: CartDraft): Cart[] => [
  cart,
  ...heldCarts.map((held) => held.cart),
];

export function writeCartDraft(workspace: Workspace, draft: CartDraft): Promise<void> {
  return workspace.drafts.write(DRAFT_NAME, draft);
}

async function isSaleCommitted(workspace: Workspace, draft: CartDraft): Promise<boolean> {
  const { saleId } = draft.cart;
  const nextNumber = workspace.getNextReceiptNumber();
  // A rejected sale is in the outbox only, and a confirmed one is in the `sales` cache only.
  for (const item of workspace.getPendingItems())
    if (item.entityId === saleId && COMMIT_ITEM_TYPES.some((type) => isItemOfType(item, type)))
      return true;
  await workspace.waitUntilCacheLoaded();
  const { documents } = workspace;
  if (documents.getDocument('sales', saleId) ?? documents.getDocument('layaways', saleId))
    return true;
  // A full phone evicts that cache, and then only the used receipt number shows that the sale exists.
  const isNumberUsed = (draft.receiptNumber ?? nextNumber) !== nextNumber;
  return isNumberUsed && !workspace.syncStatus.getState().hasDownloaded;
}

function addExchangeRefunds(workspace: Workspace, draft: CartDraft): CartDraft {
  return {
    ...draft,
    cart: addExchangeRefund(workspace, draft.cart),
    heldCarts: draft.heldCarts.map((held) => ({
      ...held,
      cart: addExchangeRefund(workspace, held.cart),
    })),
  };
}

async function readStoredDraft(workspace: Workspace): Promise<CartDraft | undefined> {
  const stored = await workspace.drafts.read(DRAFT_NAME, storedDraftSchema);
  if (!stored?.lacksExchangeRefunds) return stored;
  const { lacksExchangeRefunds, ...draft } = stored;
  await workspace.waitUntilCacheLoaded();
  return addExchangeRefunds(workspace, draft);
}

/** Returns the stored draft, with `emptyCart` in place of a cart whose sale was committed. */
export async function readCartDraft(
  workspace: Workspace,
  emptyCart: Cart,
): Promise<CartDraft | undefined> {
  const draft = await readStoredDraft(workspace);
  if (!draft?.isCommitting) return draft;
  const isCommitted = await isSaleCommitted(workspace, draft);
  return { ...draft, cart: isCommitted ? emptyCart : draft.cart, isCommitting: false };
}

/** The stored carts of any member of this phone. */
export async function readMemberCarts(workspace: Workspace, memberId: string): Promise<Cart[]> {
  const stored = await workspace.openMemberDrafts(memberId).read(DRAFT_NAME, storedDraftSchema);
  if (!stored) return [];
  const draft = stored.lacksExchangeRefunds ? addExchangeRefunds(workspace, stored) : stored;
  return listCarts(draft);
}
