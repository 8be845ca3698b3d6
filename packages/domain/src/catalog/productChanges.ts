import {
  MAX_BATCH_PRODUCT_COUNT,
  type NewCost,
  type ProductChange,
  type ProductEdit,
} from './productItems';
import { pickChangedFields } from '../core/changedFields';
import type { Cents, Milli } from '../core/units';
import type { StoreDocument } from '../documents/types';
import { MAX_UPLOAD_BYTE_COUNT } from '../documents/upload';
import type { ProductDetails } from '../shapes/product';

/** Leaves room for the item's header. */
const MAX_BATCH_BYTE_COUNT = MAX_UPLOAD_BYTE_COUNT - 2_000;

export type CreateId = () => string;

function getPresentationEdits(
  current: ProductDetails['presentations'],
  presentations: ProductDetails['presentations'],
): ProductEdit['presentations'] {
  const edits: ProductEdit['presentations'] = {};
  for (const id of Object.keys(current)) if (!presentations[id]) edits[id] = null;
  for (const [id, presentation] of Object.entries(presentations)) {
    const edit = current[id] ? pickChangedFields(current[id], presentation) : presentation;
    if (Object.keys(edit).length > 0) edits[id] = edit;
  }
  return edits;
}

export function buildNewCost(costCents: Cents | null, createId: CreateId): NewCost | null {
  return costCents === null ? null : { versionId: createId(), costCents };
}

export function buildProductCreate(
  product: { details: ProductDetails; costCents: Cents | null; stockMilli: Milli | null },
  createId: CreateId,
  productId = createId(),
): Extract<ProductChange, { op: 'create' }> {
  return {
    op: 'create',
    productId,
    details: product.details,
    cost: buildNewCost(product.costCents, createId),
    startingStockMilli: product.details.tracksStock ? product.stockMilli : null,
  };
}

/**
 * Returns an update with only the `fields` that differ from `product`, so that it keeps other phones' edits
 * of the rest. The list is empty when nothing differs.
 */
export function buildProductUpdates(
  product: StoreDocument<'products'>,
  fields: Partial<ProductDetails>,
  cost: NewCost | null = null,
): ProductChange[] {
  const { presentations = product.presentations, baseUnit: _baseUnit, ...otherFields } = fields;
  const edit = {
    details: pickChangedFields<ProductEdit['details']>(product, otherFields),
    presentations: getPresentationEdits(product.presentations, presentations),
    cost,
  };
  const isChanged = cost || Object.keys({ ...edit.details, ...edit.presentations }).length > 0;
  return isChanged ? [{ op: 'update', productId: product.id, ...edit }] : [];
}

/** Yields the changes in batches that each fit one outbox item. */
export function* splitIntoBatches(changes: readonly ProductChange[]): Generator<ProductChange[]> {
  const textEncoder = new TextEncoder();
  let batch: ProductChange[] = [];
  let batchByteCount = 0;
  for (const change of changes) {
    const byteCount = textEncoder.encode(JSON.stringify(change)).length + 1;
    if (
      batch.length === MAX_BATCH_PRODUCT_COUNT ||
      batchByteCount + byteCount > MAX_BATCH_BYTE_COUNT
    ) {
      yield batch;
      batch = [];
      batchByteCount = 0;
    }
    batch.push(change);
    batchByteCount += byteCount;
  }
  if (batch.length > 0) yield batch;
}
