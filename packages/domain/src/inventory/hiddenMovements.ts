import { z } from 'zod';

import { groupBy } from '../core/arrays';
import { sumMilli, toMilli } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { countedQuantitySchema } from '../shapes/count';

type Movement = StoreDocument<'stockMovements'>;

/** A line of a count in progress. */
export const countDraftLineSchema = countedQuantitySchema.extend({
  /** The stock at `countedAtMs`. Only for a member who cannot read the other members' movements. */
  systemStockMilli: z.int().optional(),
});
export type CountDraftLine = z.infer<typeof countDraftLineSchema>;

function buildMovement({ productId, countedAtMs }: CountDraftLine, deltaMilli: number): Movement {
  return {
    id: `hidden_${productId}`,
    version: 0,
    createdAtMs: countedAtMs + 1,
    reason: deltaMilli < 0 ? 'sale' : 'receive',
    referenceId: '',
    memberId: '',
    note: null,
    lines: [{ productId, deltaMilli: toMilli(deltaMilli) }],
    productIds: [productId],
  };
}

/** For each line, the change of stock since it was counted that the readable movements do not explain. */
function inferHiddenMovements(lines: readonly CountDraftLine[], documents: DocumentReader) {
  const sinceMs = Math.min(...lines.map((line) => line.countedAtMs));
  const deltasByProduct = groupBy(
    documents
      .getDocumentsCreatedAfter('stockMovements', sinceMs)
      .flatMap(({ createdAtMs, lines }) => lines.map((line) => ({ ...line, createdAtMs }))),
    (delta) => delta.productId,
  );
  return lines.flatMap((line) => {
    const { productId, countedAtMs, systemStockMilli = 0 } = line;
    const readableMilli = sumMilli(
      (deltasByProduct.get(productId) ?? [])
        .filter(({ createdAtMs }) => createdAtMs > countedAtMs)
        .map(({ deltaMilli }) => deltaMilli),
    );
    const stockMilli = documents.getDocument('stock', productId)?.quantityMilli ?? 0;
    const hiddenMilli = stockMilli - systemStockMilli - readableMilli;
    return hiddenMilli === 0 ? [] : [buildMovement(line, hiddenMilli)];
  });
}

/** A reader in which another member's sale during a count does not show as a variance. */
export function includeHiddenMovements(
  lines: readonly CountDraftLine[],
  documents: DocumentReader,
): DocumentReader {
  const linesWithStock = lines.filter((line) => line.systemStockMilli !== undefined);
  if (linesWithStock.length === 0) return documents;
  const hiddenMovements = inferHiddenMovements(linesWithStock, documents);
  return {
    getDocument: (collection, id) => documents.getDocument(collection, id),
    getDocumentsCreatedAfter(collection, timestampMs) {
      const readable = documents.getDocumentsCreatedAfter(collection, timestampMs);
      return collection === 'stockMovements'
        ? [...readable, ...(hiddenMovements as typeof readable)]
        : readable;
    },
  };
}
