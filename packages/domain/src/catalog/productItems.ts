import { z } from 'zod';

import { getDefaultPresentation } from './productLists';
import { getRestoredCodeRejection } from './restoredCodes';
import type { ErrorCode } from '../core/errorCodes';
import { idSchema } from '../core/fieldSchemas';
import { priceSchema, signedQuantitySchema } from '../core/units';
import { couldAuthorHold } from '../definitions/authorRole';
import { defineItemType } from '../definitions/itemType';
import {
  createDocument,
  includesItem,
  updateDocument,
  upsertDocument,
  type DocumentChange,
} from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { buildCostVersionFields } from '../inventory/averageCost';
import { addStockDelta, getMovementRecordChanges } from '../inventory/stockChanges';
import type { StockMovementLine } from '../shapes/inventory';
import type { ItemHeader } from '../shapes/item';
import { presentationSchema, productDetailsSchema, type ProductDetails } from '../shapes/product';

/** A product writes up to three documents, and a transaction about 450. */
export const MAX_BATCH_PRODUCT_COUNT = 120;

const MAX_SUPPLIER_EDIT_COUNT = 10;

export const newCostSchema = z.object({ versionId: idSchema, costCents: priceSchema });
export type NewCost = z.infer<typeof newCostSchema>;

const createCostVersion = (productId: string, { versionId, costCents }: NewCost) =>
  createDocument('costVersions', versionId, { productId, costCents });

/** Creates a cost version and makes it the product's current one. */
function getCostChanges(productId: string, cost: NewCost): DocumentChange[] {
  return [
    createCostVersion(productId, cost),
    updateDocument('products', productId, (product) =>
      buildCostVersionFields(product, cost.versionId),
    ),
  ];
}

/** The cost versions of a rejected item, which its phone's later sales name. No product takes them. */
export function getRetainedCostChanges(
  item: ItemHeader,
  costs: [productId: string, cost: NewCost | null][],
  documents: DocumentReader,
): DocumentChange[] {
  if (!couldAuthorHold(item, 'viewCost', documents)) return [];
  return costs.flatMap(([productId, cost]) => (cost ? [createCostVersion(productId, cost)] : []));
}

/** By presentation id: the changed fields, all fields of a new presentation, or null to remove it. */
const presentationEditsSchema = z.record(idSchema, presentationSchema.partial().nullable());

function editPresentations(
  current: ProductDetails['presentations'],
  edits: z.infer<typeof presentationEditsSchema>,
) {
  const presentations = { ...current };
  for (const [id, edit] of Object.entries(edits)) {
    // An edit of a presentation that another phone removed is incomplete, and is dropped.
    const edited = edit && presentationSchema.safeParse({ ...current[id], ...edit }).data;
    if (edited) presentations[id] = edited;
    else delete presentations[id];
  }
  return productDetailsSchema.shape.presentations.safeParse(presentations).data;
}

/** By supplier id: whether the product gains or loses that supplier. */
const supplierEditsSchema = z
  .record(idSchema, z.boolean())
  .refine((edits) => Object.keys(edits).length <= MAX_SUPPLIER_EDIT_COUNT);

const newProductSchema = z.object({
  details: productDetailsSchema,
  cost: newCostSchema.nullable(),
  /** Null leaves the stock unknown. */
  startingStockMilli: signedQuantitySchema.nullable(),
  /** The id is derived from a file's row. When another phone has imported that row, its product is kept. */
  isImported: z.literal(true).optional(),
  suppliers: supplierEditsSchema.optional(),
});

export const productEditSchema = z.object({
  /** Only the changed fields. The base unit is fixed because stock and costs are measured in it. */
  details: productDetailsSchema.omit({ presentations: true, baseUnit: true }).partial(),
  presentations: presentationEditsSchema,
  /** Null keeps the cost. */
  cost: newCostSchema.nullable(),
  /** Makes the cost unknown again. */
  isCostCleared: z.literal(true).optional(),
  suppliers: supplierEditsSchema.optional(),
});
export type ProductEdit = z.infer<typeof productEditSchema>;

const productChangeSchema = z.discriminatedUnion('op', [
  newProductSchema.extend({ op: z.literal('create'), productId: idSchema }),
  productEditSchema.extend({ op: z.literal('update'), productId: idSchema }),
]);
export type ProductChange = z.infer<typeof productChangeSchema>;

const getEditedFields = ({ presentations }: ProductDetails, edit: ProductEdit) => ({
  ...edit.details,
  presentations: editPresentations(presentations, edit.presentations) ?? presentations,
});

function getPhoneRejection(changes: ProductChange[], documents: DocumentReader) {
  const editedProducts = changes.flatMap((change) => {
    const product = documents.getDocument('products', change.productId);
    return product && change.op === 'update'
      ? [{ ...product, ...getEditedFields(product, change) }]
      : [];
  });
  return getRestoredCodeRejection(editedProducts, documents);
}

function getStateRejection(
  change: ProductChange,
  documents: DocumentReader,
): ErrorCode | undefined {
  const product = documents.getDocument('products', change.productId);
  if (change.op === 'create') return product && !change.isImported ? 'duplicate_id' : undefined;
  if (!product) return 'not_found';
  const presentations = editPresentations(product.presentations, change.presentations);
  return presentations ? undefined : 'invalid_presentation_count';
}

function getRejection(
  item: ItemHeader,
  changes: ProductChange[],
  documents: DocumentReader,
): ErrorCode | undefined {
  const author = documents.getDocument('members', item.authorId);
  const setsHiddenCost =
    changes.some((change) => change.cost || 'isCostCleared' in change) &&
    !author?.permissions.includes('viewCost');
  // Every product is read before the first rejection is returned, so that the server loads them in one batch.
  const rejection = changes.map((change) => getStateRejection(change, documents)).find(Boolean);
  return rejection ?? (setsHiddenCost ? 'permission_denied' : undefined);
}

type ProductCreation = Extract<ProductChange, { op: 'create' }>;

function getCreationChanges({ productId, details, cost }: ProductCreation): DocumentChange[] {
  const creation = createDocument('products', productId, {
    ...details,
    costVersionId: null,
    zoneIds: [],
  });
  if (!cost) return [creation];
  return [
    creation,
    // The version is stored even when the product keeps another, because the phone's sales refer to it.
    createCostVersion(productId, cost),
    updateDocument('products', productId, (product) =>
      product.costVersionId ? undefined : { costVersionId: cost.versionId },
    ),
  ];
}

function getEditChanges(change: Extract<ProductChange, { op: 'update' }>): DocumentChange[] {
  return [
    updateDocument('products', change.productId, (product) => ({
      ...getEditedFields(product, change),
      ...(change.isCostCleared && { costVersionId: null }),
    })),
    ...(change.cost ? getCostChanges(change.productId, change.cost) : []),
  ];
}

function getSupplierChanges({ productId, suppliers }: ProductChange): DocumentChange[] {
  if (!suppliers) return [];
  return [
    updateDocument('products', productId, ({ supplierIds = [] }) => ({
      supplierIds: [...new Set([...supplierIds, ...Object.keys(suppliers)])].filter(
        (supplierId) => suppliers[supplierId] !== false,
      ),
    })),
  ];
}

const getProductChanges = (change: ProductChange): DocumentChange[] => [
  ...(change.op === 'create' ? getCreationChanges(change) : getEditChanges(change)),
  ...getSupplierChanges(change),
];

/** Must precede the edit's own change, since it compares the edit with the stored price. */
function getPriceTimeChanges({ createdAtMs }: ItemHeader, change: ProductChange): DocumentChange[] {
  if (change.op === 'create' || Object.keys(change.presentations).length === 0) return [];
  return [
    updateDocument('products', change.productId, (product) => {
      const { priceCents } = getDefaultPresentation(getEditedFields(product, change));
      const isChanged = priceCents !== getDefaultPresentation(product).priceCents;
      return isChanged ? { priceChangedAtMs: createdAtMs } : undefined;
    }),
  ];
}

function addStartingStock(
  { createdAtMs }: ItemHeader,
  { productId, deltaMilli, isImported }: StockMovementLine & Pick<ProductCreation, 'isImported'>,
): DocumentChange {
  return upsertDocument('stock', productId, (stock) => {
    // A phone can download the other import's stock while its own item is still queued.
    if (stock?.isImported) return undefined;
    const changedStock = addStockDelta(stock, { reason: 'initial', deltaMilli, createdAtMs });
    return changedStock && isImported ? { ...changedStock, isImported } : changedStock;
  });
}

function getChanges(
  item: ItemHeader,
  changes: ProductChange[],
  documents: DocumentReader,
): DocumentChange[] {
  function isCreatedByItem(productId: string): boolean {
    const product = documents.getDocument('products', productId);
    return !product || includesItem(product, item);
  }

  const stockedCreations = changes
    .filter((change) => change.op === 'create')
    .flatMap(({ productId, startingStockMilli: deltaMilli, isImported }) =>
      deltaMilli !== null && isCreatedByItem(productId)
        ? [{ productId, deltaMilli, isImported }]
        : [],
    );
  const lines = stockedCreations
    .filter(({ deltaMilli }) => deltaMilli !== 0)
    .map(({ productId, deltaMilli }) => ({ productId, deltaMilli }));
  return [
    ...changes.flatMap((change) => getPriceTimeChanges(item, change)),
    ...changes.flatMap(getProductChanges),
    ...getMovementRecordChanges(item, { reason: 'initial', lines }),
    ...stockedCreations.map((change) => addStartingStock(item, change)),
  ];
}

function defineProductItemType<Payload>(
  payloadSchema: z.ZodType<Payload>,
  listChanges: (payload: Payload, entityId: string) => ProductChange[],
) {
  return defineItemType({
    payloadSchema,
    access: { permission: 'editCatalog' },
    getPhoneRejection: (item, documents) =>
      getPhoneRejection(listChanges(item.payload, item.entityId), documents),
    getRejection: (item, documents) =>
      getRejection(item, listChanges(item.payload, item.entityId), documents),
    getRetainedEffects: (item, documents) => ({
      changes: getRetainedCostChanges(
        item,
        listChanges(item.payload, item.entityId).map(({ productId, cost }) => [productId, cost]),
        documents,
      ),
      reviewReasons: [],
    }),
    getChanges: (item, documents) =>
      getChanges(item, listChanges(item.payload, item.entityId), documents),
  });
}

export const productCreate = defineProductItemType(newProductSchema, (payload, productId) => [
  { ...payload, op: 'create', productId },
]);

export const productUpdate = defineProductItemType(productEditSchema, (payload, productId) => [
  { ...payload, op: 'update', productId },
]);

/** Creates and updates several products at once: a model's variants, or a part of an import. */
export const productBatchCreate = defineProductItemType(
  z.object({
    changes: z
      .array(productChangeSchema)
      .min(1)
      .max(MAX_BATCH_PRODUCT_COUNT)
      .refine(
        (changes) => new Set(changes.map(({ productId }) => productId)).size === changes.length,
      ),
  }),
  (payload) => payload.changes,
);
