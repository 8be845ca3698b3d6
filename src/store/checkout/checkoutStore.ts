import {
  applyScaleLabel,
  buildProductLine,
  getPresentations,
  isMeasuredLine,
  parseScaleLabel,
  repriceLine,
  type CartEntry,
  type IdentifiedPresentation,
  type StoreDocument,
} from '@marchante/domain';
import { createStore } from 'zustand/vanilla';

import { createCartStore } from './cartStore';
import { createBarcodeIndex } from '../catalog/barcodeIndex';
import { createScaleCodeIndex } from '../catalog/productIndex';
import type { Workspace } from '../Workspace';

export type CheckoutSheet =
  | { type: 'newLinePrice' | 'price' | 'quantity' | 'line'; line: CartEntry }
  /** Without a line, the discount is the whole sale's. */
  | { type: 'discount'; line?: CartEntry }
  | { type: 'variants'; groupId: string; groupName: string }
  | { type: 'newProduct'; barcode: string | null; name: string }
  | { type: 'customer' | 'menu' | 'heldCarts' };

export interface CheckoutState {
  sheet: CheckoutSheet | null;
  openSheet(sheet: CheckoutSheet): void;
  closeSheet(): void;
  /** Saves the line in the cart and closes the sheet. */
  saveLine(line: CartEntry): void;
  /** Adds a new line that has its price, after asking for the quantity of a measured one. */
  addPricedLine(line: CartEntry): void;
  addProduct(product: StoreDocument<'products'>, presentation?: IdentifiedPresentation): void;
  /** Adds the product of a barcode or a scale label. Returns false when the catalog has none. */
  addByBarcode(text: string): boolean;
  /** Like `addByBarcode`, but asks for the name and price of an unknown barcode. */
  scanBarcode(text: string): void;
}

/** Turns scans and taps into cart lines, and holds the sheet that asks for whatever a line still lacks. */
export function createCheckoutStore(workspace: Workspace) {
  const { device } = workspace.services;
  const cartStore = workspace.getSingleton(createCartStore);
  const findByBarcode = workspace.readIndex(createBarcodeIndex);

  return createStore<CheckoutState>((set, get) => {
    function addByScaleLabel(text: string): boolean {
      const label = parseScaleLabel(text, workspace.getProfile().scaleLabelLayout);
      const product = label && workspace.readIndex(createScaleCodeIndex)(label.itemCode);
      const kilo = product && getPresentations(product).find(({ kind }) => kind === 'kilo');
      if (!label || !product || !kilo) return false;

      const line = buildProductLine(device.createId(), product, kilo);
      const weighedLine = applyScaleLabel(line, label);
      if (!weighedLine) get().addProduct(product, kilo);
      else if (line.isOpenPrice && label.valueType === 'weight')
        get().openSheet({ type: 'price', line: weighedLine });
      else get().saveLine(weighedLine);
      return true;
    }

    return {
      sheet: null,
      openSheet: (sheet) => set({ sheet }),
      closeSheet: () => set({ sheet: null }),

      saveLine(line) {
        set({ sheet: null });
        cartStore.getState().saveLine(line);
        device.vibrate('scan');
      },

      addPricedLine(line) {
        if (isMeasuredLine(line)) get().openSheet({ type: 'quantity', line });
        else get().saveLine(line);
      },

      addProduct(product, presentation = getPresentations(product)[0]) {
        const line = repriceLine(
          buildProductLine(device.createId(), product, presentation),
          cartStore.getState().cart.customerId,
          workspace.documents,
        );
        if (line.isOpenPrice) get().openSheet({ type: 'newLinePrice', line });
        else get().addPricedLine(line);
      },

      addByBarcode(text) {
        const match = findByBarcode(text);
        if (!match) return addByScaleLabel(text);
        get().addProduct(match.product, match.presentation);
        return true;
      },

      scanBarcode(text) {
        if (get().addByBarcode(text)) return;
        device.vibrate('error');
        get().openSheet({ type: 'newProduct', barcode: text, name: '' });
      },
    };
  });
}
