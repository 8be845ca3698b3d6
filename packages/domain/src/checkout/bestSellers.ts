import { getModelId } from '../catalog/variants';
import { DAY_MS } from '../core/time';
import type { DocumentReader } from '../documents/types';

const RANKING_PERIOD_MS = 14 * DAY_MS;
const MAX_BEST_SELLER_COUNT = 120;

/**
 * The choice keys of what was sold most often in the last two weeks, best first. It counts the lines of the
 * sales in `documents`, so it needs no summary, and kilos compare with pieces.
 */
export function rankBestSellers(documents: DocumentReader, nowMs: number): string[] {
  const lineCounts = new Map<string, number>();
  for (const sale of documents.getDocumentsCreatedAfter('sales', nowMs - RANKING_PERIOD_MS)) {
    if (sale.status === 'voided') continue;
    for (const { productId } of sale.lines) {
      const product = productId && documents.getDocument('products', productId);
      if (!product || product.isArchived) continue;
      const key = getModelId(product);
      lineCounts.set(key, (lineCounts.get(key) ?? 0) + 1);
    }
  }
  return [...lineCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_BEST_SELLER_COUNT)
    .map(([key]) => key);
}
