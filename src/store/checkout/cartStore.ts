import {
  AppError,
  assignCartCustomer,
  buildCartLayaway,
  buildCartPayload,
  createEmptyCart,
  dropOutgrownDiscounts,
  isCartEmpty,
  revertCartEdit,
  saveCartEntry,
  type Cart,
  type CartEdit,
  type CartEntry,
  type ExchangeRefund,
  type SalePayment,
} from '@marchante/domain';
import { createStore } from 'zustand/vanilla';

import { readCartDraft, writeCartDraft, type CartDraft, type HeldCart } from './cartDraft';
import { findRepricedName, refreshLine, refreshLines, type PriceNotice } from './cartPrices';
import type { Workspace } from '../Workspace';

const MAX_HELD_CART_COUNT = 20;

export interface CartState extends CartDraft {
  /** False until the stored carts have been read. */
  isLoaded: boolean;
  /** The latest change is in memory only. */
  hasSaveFailed: boolean;
  lastSaleId: string | null;
  /** The latest change of a price or a discount that the cashier did not ask for. */
  notice: PriceNotice | null;
  /** Also removes an amount discount that the update leaves too large, with a notice. */
  updateCart(update: (cart: Cart) => Cart): void;
  /** Undoes the edit of a `discountDropped` notice. */
  revertEdit(edit: CartEdit): void;
  /** Adds or replaces a line, at the price for the cart's customer. The product's other lines take that price too. */
  saveLine(line: CartEntry): void;
  setCustomer(customerId: string | null): void;
  /** Follows the catalog's prices, until the first payment fixes them. */
  refreshPrices(): void;
  /** Starts a new sale with an empty cart. */
  clearCart(): void;
  holdCart(): void;
  /** Puts a new cart on hold, and leaves the current one as it is. */
  addHeldCart(cart: Cart): void;
  /** Makes `cart`, a held or just cleared one, the current cart. A sale in progress goes on hold. */
  resumeCart(cart: Cart): void;
  /** Saves the sale and empties the cart. Rejects with an AppError, and then the cart is unchanged. */
  commitSale(
    shiftId: string,
    payments: SalePayment[],
    exchangeRefund?: ExchangeRefund,
  ): Promise<void>;
  /** Like `commitSale`, for a layaway whose down payment is `payments`. */
  commitLayaway(shiftId: string, payments: SalePayment[], dueDate: string): Promise<void>;
}

/** The member's current and held carts. Every change is saved, so they survive a restart. */
export function createCartStore(workspace: Workspace) {
  const { documents, clock } = workspace;
  const createCart = () => createEmptyCart(workspace.services.device.createId());
  let lastCommit: Promise<unknown> = Promise.resolve();

  async function saveDraft(fields: Partial<CartDraft>): Promise<void> {
    store.setState(fields);
    const { cart, heldCarts, isCommitting, receiptNumber } = store.getState();
    await writeCartDraft(workspace, { cart, heldCarts, isCommitting, receiptNumber });
  }

  function updateDraft(fields: Partial<CartDraft>): void {
    const reportSave = (hasSaveFailed: boolean) => {
      if (hasSaveFailed !== store.getState().hasSaveFailed) store.setState({ hasSaveFailed });
    };
    saveDraft(fields).then(
      () => reportSave(false),
      () => reportSave(true),
    );
  }

  function updateCart(update: (cart: Cart) => Cart): void {
    const { cart, isLoaded, isCommitting } = store.getState();
    // Saving now would overwrite the stored carts.
    if (!isLoaded) return void loading.then(() => updateCart(update));
    // The commit ends by replacing the cart, which would drop this update.
    if (isCommitting) return void lastCommit.then(() => updateCart(update));
    const updatedCart = update(cart);
    if (updatedCart === cart) return;
    const { cart: after, droppedCents } = dropOutgrownDiscounts(cart, updatedCart);
    updateDraft({ cart: after });
    if (droppedCents > 0)
      store.setState({
        notice: {
          type: 'discountDropped',
          amountCents: droppedCents,
          edit: { before: cart, after },
        },
      });
  }

  /** Brings the lines of `productId`, or all lines, to today's prices, with a notice when the total changes. */
  function followCatalog(cart: Cart, productId?: string | null): Cart {
    const refreshedCart = refreshLines(workspace, cart, productId);
    const name = findRepricedName(cart, refreshedCart);
    if (name) store.setState({ notice: { type: 'priceChanged', name } });
    return refreshedCart;
  }

  function getHeldCartsWithCurrent(): HeldCart[] {
    const { cart, heldCarts } = store.getState();
    return isCartEmpty(cart) ? heldCarts : [...heldCarts, { cart, heldAtMs: clock.getTimeMs() }];
  }

  function assertCanHoldCart(): void {
    if (store.getState().heldCarts.length >= MAX_HELD_CART_COUNT)
      throw new AppError('held_carts_full', { parameters: { limit: MAX_HELD_CART_COUNT } });
  }

  const refreshCartPrices = (cart: Cart) => (cart.payments.length > 0 ? cart : followCatalog(cart));

  async function runCommit(
    submitCart: (receiptNumber: string) => Promise<unknown>,
    lastSaleId: string | null,
  ): Promise<void> {
    try {
      const receiptNumber = workspace.getNextReceiptNumber();
      await saveDraft({ isCommitting: true, receiptNumber });
      await submitCart(receiptNumber);
    } catch (error) {
      updateDraft({ isCommitting: false });
      throw error;
    }
    store.setState({ lastSaleId });
    updateDraft({ cart: createCart(), isCommitting: false });
  }

  function commitCart(...parameters: Parameters<typeof runCommit>): Promise<void> {
    const commit = runCommit(...parameters);
    lastCommit = commit.catch(() => undefined);
    return commit;
  }

  const store = createStore<CartState>((_set, get) => ({
    cart: createCart(),
    heldCarts: [],
    isCommitting: false,
    isLoaded: false,
    hasSaveFailed: false,
    lastSaleId: null,
    notice: null,

    updateCart,
    revertEdit: (edit) => updateCart((cart) => refreshCartPrices(revertCartEdit(cart, edit))),
    saveLine: (line) =>
      updateCart((cart) =>
        saveCartEntry(
          followCatalog(cart, line.productId),
          refreshLine(workspace, line, cart.customerId),
        ),
      ),
    setCustomer: (customerId) =>
      updateCart((cart) => {
        const assignedCart = assignCartCustomer(cart, customerId, documents);
        return assignedCart === cart ? cart : refreshLines(workspace, assignedCart);
      }),
    refreshPrices: () => updateCart(refreshCartPrices),
    clearCart: () => updateCart(createCart),

    holdCart() {
      assertCanHoldCart();
      updateDraft({ cart: createCart(), heldCarts: getHeldCartsWithCurrent() });
    },

    addHeldCart(cart) {
      assertCanHoldCart();
      updateDraft({ heldCarts: [...get().heldCarts, { cart, heldAtMs: clock.getTimeMs() }] });
    },

    resumeCart(cart) {
      updateDraft({
        cart,
        heldCarts: getHeldCartsWithCurrent().filter((held) => held.cart.saleId !== cart.saleId),
      });
      updateCart(refreshCartPrices);
    },

    commitSale(shiftId, payments, exchangeRefund) {
      const { cart } = get();
      const submitSale = (receiptNumber: string) =>
        workspace.submit(
          cart.exchange ? 'exchange.create' : 'sale.create',
          cart.saleId,
          buildCartPayload(cart, { receiptNumber, shiftId, payments, exchangeRefund }, documents),
        );
      return commitCart(submitSale, cart.saleId);
    },

    commitLayaway(shiftId, payments, dueDate) {
      const { cart } = get();
      const submitLayaway = (receiptNumber: string) =>
        workspace.submit(
          'layaway.create',
          cart.saleId,
          buildCartLayaway(cart, { receiptNumber, shiftId, payments, dueDate }),
        );
      return commitCart(submitLayaway, null);
    },
  }));

  // An unreadable draft must not stop the shop from selling.
  const loading = readCartDraft(workspace, createCart())
    .catch(() => undefined)
    .then((draft) => {
      // Saved again at once, because a committed sale eventually leaves the cache.
      if (draft) updateDraft(draft);
      store.setState({ isLoaded: true });
    });

  return store;
}
