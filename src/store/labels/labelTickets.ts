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

/**
 * The regular price of the default presentation, since a label outlasts a promotion. A variant's size and colour are
 * in the subtitle, so that they stay when a long name is cut.
 */
export async function buildLabelTicket(
  product: Product,
  barcodeText: string | undefined,
): Promise<Ticket> {
  const { kind, label, priceCents } = getDefaultPresentation(product);
  const { variant } = product;
  return {
    title: variant?.groupName ?? product.name,
    subtitle: [variant?.size, variant?.color, kind !== 'piece' && label]
      .filter(Boolean)
      .join(' · '),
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
