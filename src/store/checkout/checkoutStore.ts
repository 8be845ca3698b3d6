import {
  applyScaleLabel,
  buildProductLine,
  getPresentations,
  isMeasuredLine,
  normalizeBarcode,
  ONE_UNIT,
  parseScaleLabel,
  setLineQuantity,
  splitMultiplier,
  type CartEntry,
  type IdentifiedPresentation,
  type StoreDocument,
} from '@marchante/domain';
import { createStore } from 'zustand/vanilla';

import { createArchivedProductIndex } from './archivedProductIndex';
import { refreshLine } from './cartPrices';
import { createCartStore } from './cartStore';
import { createBarcodeIndex } from '../catalog/barcodeIndex';
import { createScaleCodeIndex } from '../catalog/productIndex';
import type { Workspace } from '../Workspace';

export type CheckoutSheet =
  | { type: 'newLinePrice' | 'price' | 'quantity' | 'line'; line: CartEntry }
  | { type: 'principal' | 'broughtContainers'; line: CartEntry }
  /** Without a line, the discount is the whole sale's. */
  | { type: 'discount'; line?: CartEntry }
  /** `variantIds` are all of the model's, or those that a search named. */
  | { type: 'variants'; groupId: string; name: string; variantIds: string[] }
  | { type: 'newProduct'; barcode: string | null; name: string }
  | { type: 'archivedProduct'; barcode: string; product: StoreDocument<'products'> }
  | { type: 'customer' | 'menu' | 'heldCarts' | 'bareAmount' };

export interface CheckoutState {
  sheet: CheckoutSheet | null;
  /** What a phone shows. Null until this sale's first tile, scan or choice; then the cart shows once it has lines. */
  view: 'grid' | 'cart' | null;
  /** The grid's chip. Null is the first one. */
  category: string | null;
  /** The count that `5*` gives the next product. */
  multiplier: number | null;
  /** The scans that arrived while a sheet was open, oldest first. */
  pendingScans: string[];
  openSheet(sheet: CheckoutSheet): void;
  closeSheet(): void;
  showView(view: 'grid' | 'cart'): void;
  selectCategory(category: string | null): void;
  setMultiplier(multiplier: number | null): void;
  /** Saves the line in the cart and closes the sheet. */
  saveLine(line: CartEntry): void;
  /** Adds a new line that has its price, after asking for the quantity of a measured one. */
  addPricedLine(line: CartEntry): void;
  addProduct(product: StoreDocument<'products'>, presentation?: IdentifiedPresentation): void;
  /** Adds what a barcode or a scale label stands for. Returns false when neither catalog nor cart has it. */
  addByBarcode(text: string): boolean;
  /** Like `addByBarcode`, but asks about an archived or unknown barcode. While a sheet is open, the scan is queued. */
  scanBarcode(text: string): void;
  processPendingScan(): void;
}

/** Turns scans and taps into cart lines, and holds the sheet that asks for whatever a line still lacks. */
export function createCheckoutStore(workspace: Workspace) {
  const { device } = workspace.services;
  const cartStore = workspace.getSingleton(createCartStore);
  const findByBarcode = workspace.readIndex(createBarcodeIndex);

  const store = createStore<CheckoutState>((set, get) => {
    function addByScaleLabel(text: string): boolean {
      const label = parseScaleLabel(text, workspace.getProfile().scaleLabelLayout);
      const product = label && workspace.readIndex(createScaleCodeIndex)(label.itemCode);
      const kilo = product && getPresentations(product).find(({ kind }) => kind === 'kilo');
      if (!label || !product || !kilo) return false;

      set({ multiplier: null });
      const line = buildProductLine(device.createId(), product, kilo);
      const weighedLine = applyScaleLabel(line, label);
      if (!weighedLine) get().addProduct(product, kilo);
      else if (line.isOpenPrice && label.valueType === 'weight')
        get().openSheet({ type: 'price', line: weighedLine });
      else get().saveLine(weighedLine);
      return true;
    }

    function repeatUnlistedLine(text: string): boolean {
      const barcode = normalizeBarcode(text);
      const line = cartStore.getState().cart.lines.find((line) => line.unlistedBarcode === barcode);
      if (line) get().addPricedLine({ ...line, id: device.createId(), quantityMilli: ONE_UNIT });
      return line !== undefined;
    }

    function processScan(text: string): void {
      const { multiplier, rest: barcode } = splitMultiplier(text);
      if (multiplier) set({ multiplier });
      if (!barcode) return;
      set({ view: 'cart' });
      if (get().addByBarcode(barcode)) return;

      device.vibrate('error');
      const product = workspace.readIndex(createArchivedProductIndex)(barcode);
      get().openSheet(
        product
          ? { type: 'archivedProduct', barcode, product }
          : { type: 'newProduct', barcode: normalizeBarcode(barcode), name: '' },
      );
    }

    return {
      sheet: null,
      view: null,
      category: null,
      multiplier: null,
      pendingScans: [],
      openSheet: (sheet) => set({ sheet }),
      closeSheet: () => set({ sheet: null }),
      showView: (view) => set({ view }),
      selectCategory: (category) => set({ category }),
      setMultiplier: (multiplier) => set({ multiplier }),

      saveLine(line) {
        set({ sheet: null });
        cartStore.getState().saveLine(line);
        device.vibrate('scan');
      },

      addPricedLine(line) {
        const { multiplier } = get();
        set({ multiplier: null });
        if (isMeasuredLine(line)) get().openSheet({ type: 'quantity', line });
        else get().saveLine((multiplier && setLineQuantity(line, multiplier * ONE_UNIT)) || line);
      },

      addProduct(product, presentation = getPresentations(product)[0]) {
        const line = refreshLine(
          workspace,
          buildProductLine(device.createId(), product, presentation),
          cartStore.getState().cart.customerId,
        );
        if (product.isBillPayment) set({ sheet: { type: 'principal', line }, multiplier: null });
        else if (line.isOpenPrice) get().openSheet({ type: 'newLinePrice', line });
        else get().addPricedLine(line);
      },

      addByBarcode(text) {
        const match = findByBarcode(text);
        if (!match) return addByScaleLabel(text) || repeatUnlistedLine(text);
        get().addProduct(match.product, match.presentation);
        return true;
      },

      scanBarcode(text) {
        const { sheet, pendingScans } = get();
        if (sheet || pendingScans.length > 0) set({ pendingScans: [...pendingScans, text] });
        else processScan(text);
      },

      processPendingScan() {
        const [text, ...pendingScans] = get().pendingScans;
        if (get().sheet || text === undefined) return;
        set({ pendingScans });
        processScan(text);
      },
    };
  });

  workspace.addCleanup(
    cartStore.subscribe(({ cart }, { cart: previousCart }) => {
      const isEmptied = cart.lines.length === 0 && previousCart.lines.length > 0;
      if (isEmptied || cart.saleId !== previousCart.saleId)
        store.setState({ view: null, multiplier: null });
    }),
  );
  return store;
}
