import {
  formatMoney,
  getDefaultPresentation,
  type LabelCounts,
  type StoreDocument,
  type Ticket,
} from '@marchante/domain';

import { addMissingBarcodes, findLabelBarcode } from './labelBarcodes';
import { encodeBarcode } from '../printing/encodeBarcode';
import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/** The name and the shelf price of the default presentation. A promotion would outlive its paper. */
export async function buildLabelTicket(
  product: Product,
  barcodeText: string | undefined,
): Promise<Ticket> {
  const { kind, label, priceCents } = getDefaultPresentation(product);
  return {
    title: product.name,
    subtitle: kind === 'piece' ? '' : label,
    figure: product.isOpenPrice ? undefined : formatMoney(priceCents),
    sections: [],
    barcode: barcodeText ? await encodeBarcode(barcodeText) : undefined,
  };
}

/** Returns one ticket for each copy. It first saves the missing barcodes, so that no printed code is unknown. */
export async function prepareLabels(
  workspace: Workspace,
  products: readonly Product[],
  counts: LabelCounts,
): Promise<Ticket[]> {
  await addMissingBarcodes(workspace, products);
  const copies = products.map(async (previous) => {
    const product = workspace.documents.getDocument('products', previous.id) ?? previous;
    const ticket = await buildLabelTicket(product, findLabelBarcode(workspace, product));
    return Array<Ticket>(counts.get(product.id) ?? 0).fill(ticket);
  });
  return (await Promise.all(copies)).flat();
}
