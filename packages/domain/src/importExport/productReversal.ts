import { z } from 'zod';

import type { PlannedProduct } from './importPlan';
import { buildNewCost, buildProductUpdates, type CreateId } from '../catalog/productChanges';
import { productEditSchema, type ProductChange, type ProductEdit } from '../catalog/productItems';
import { hasChangedFields } from '../core/changedFields';
import { idSchema } from '../core/fieldSchemas';
import { priceSchema, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';

const fieldEditsSchema = productEditSchema.pick({ details: true, presentations: true });

/** What an import changed in an existing product: those fields, `before` and `after` it. */
export const productEditRecordSchema = z.object({
  productId: idSchema,
  before: fieldEditsSchema,
  after: fieldEditsSchema,
  cost: z.object({ versionId: idSchema, previousCents: priceSchema.nullable() }).optional(),
  addedSupplierId: idSchema.optional(),
});
export type ProductEditRecord = z.infer<typeof productEditRecordSchema>;

const pickEdits = (change: ProductChange | undefined) =>
  change?.op === 'update'
    ? { details: change.details, presentations: change.presentations }
    : { details: {}, presentations: {} };

/** Undefined when `planned` edits no existing product. */
export function recordProductEdit(planned: PlannedProduct): ProductEditRecord | undefined {
  const { productId, current, details, change, currentCostCents, supplier } = planned;
  if (!current || !change) return undefined;
  return {
    productId,
    before: pickEdits(buildProductUpdates({ ...current, ...details }, current)[0]),
    after: pickEdits(change),
    cost: change.cost
      ? { versionId: change.cost.versionId, previousCents: currentCostCents }
      : undefined,
    addedSupplierId: supplier?.id,
  };
}

/** The fields of `before` whose value in `current` is still that of `after`, so that later edits survive an undo. */
export function pickRevertibleFields<Fields extends object>(
  current: object,
  { before, after }: { before: Fields; after: Partial<Fields> },
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(before).filter(
      ([key]) => !hasChangedFields(current, { [key]: Reflect.get(after, key) }),
    ),
  ) as Partial<Fields>;
}

function revertPresentations(
  { before, after }: ProductEditRecord,
  product: StoreDocument<'products'>,
): ProductEdit['presentations'] {
  const edits: ProductEdit['presentations'] = {};
  for (const [id, fields] of Object.entries(before.presentations)) {
    const presentation = product.presentations[id];
    if (!presentation) continue;
    // Null removes a presentation that the import added.
    const edit =
      fields &&
      pickRevertibleFields(presentation, { before: fields, after: after.presentations[id] ?? {} });
    const isOnlyPresentation = Object.keys(product.presentations).length === 1;
    if (edit ? Object.keys(edit).length > 0 : !isOnlyPresentation) edits[id] = edit;
  }
  return edits;
}

const revertCost = (previousCents: Cents | null, createId: CreateId) =>
  previousCents === null
    ? { isCostCleared: true as const }
    : { cost: buildNewCost(previousCents, createId) };

/**
 * Returns the update that reverts the fields of `record` that `product` still has. The list is empty when it has
 * none.
 */
export function revertProductEdit(
  record: ProductEditRecord,
  product: StoreDocument<'products'>,
  createId: CreateId,
): ProductChange[] {
  const { before, after, cost, addedSupplierId } = record;
  const details = pickRevertibleFields(product, { before: before.details, after: after.details });
  const presentations = revertPresentations(record, product);
  const otherEdits = {
    ...(cost?.versionId === product.costVersionId && revertCost(cost.previousCents, createId)),
    ...(addedSupplierId &&
      product.supplierIds?.includes(addedSupplierId) && {
        suppliers: { [addedSupplierId]: false },
      }),
  };
  if (Object.keys({ ...details, ...presentations, ...otherEdits }).length === 0) return [];
  return [
    { op: 'update', productId: product.id, details, presentations, cost: null, ...otherEdits },
  ];
}
