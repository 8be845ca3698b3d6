import { buildGlobalConcepts } from './concepts';
import type { Sale } from '../shapes/sales';

/** Within the provider's limit of 1 MB, also once it is encoded in Base64. */
export const MAX_CFDI_BYTE_COUNT = 700_000;

// Upper bounds of the XML's parts.
const HEADER_BYTE_COUNT = 10_000;
const CONCEPT_BYTE_COUNT = 320;
const TAX_BYTE_COUNT = 115;

/** Returns the first of `sales` that fit in one global invoice. Every invoiceable line must have its rate. */
export function takeFittingSales<RatedSale extends Sale>(sales: readonly RatedSale[]): RatedSale[] {
  let byteCount = HEADER_BYTE_COUNT;
  const overflowIndex = sales.findIndex((sale) => {
    for (const { transfers } of buildGlobalConcepts([sale]))
      byteCount += CONCEPT_BYTE_COUNT + transfers.length * TAX_BYTE_COUNT;
    return byteCount > MAX_CFDI_BYTE_COUNT;
  });
  return sales.slice(0, overflowIndex < 0 ? undefined : overflowIndex);
}
