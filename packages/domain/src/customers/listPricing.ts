import { z } from 'zod';

import type { ListPriceEdit } from './priceListItems';
import { splitIntoChunks } from '../core/arrays';
import { parseMoney } from '../core/numberText';
import { MAX_PRICE_CENTS, scaleInteger, toCents, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import type { ListPrice } from '../shapes/customers';
import { MAX_PRESENTATION_COUNT } from '../shapes/product';

const WHOLE_BASIS_POINTS = 10_000;

/** A typed percentage above 0 and below 100, such as `7.5` or `10 %`, to hundredths of a percent. */
export const percentageTextSchema = z
  .string()
  .transform((text): number => parseMoney(text.replace('%', '')) ?? 0)
  .refine(
    (basisPoints) => basisPoints > 0 && basisPoints < WHOLE_BASIS_POINTS,
    'invalid_list_percentage',
  );

/** `basisPoints` is negative for a discount: −1000 is 10% off. */
export function applyPercentage(priceCents: Cents, basisPoints: number): Cents {
  const adjustedCents = scaleInteger(
    priceCents,
    WHOLE_BASIS_POINTS + basisPoints,
    WHOLE_BASIS_POINTS,
  );
  return toCents(Math.min(adjustedCents, MAX_PRICE_CENTS));
}

/** Prices every presentation from its regular price, so that applying a percentage twice does not compound. */
export function buildPercentageEdits(
  products: readonly StoreDocument<'products'>[],
  basisPoints: number,
): ListPriceEdit[] {
  return products.map((product) => ({
    productId: product.id,
    pricesCents: Object.fromEntries(
      Object.entries(product.presentations).map(([presentationId, { priceCents }]) => [
        presentationId,
        applyPercentage(priceCents, basisPoints),
      ]),
    ),
  }));
}

export function buildRemovalEdits(listPrices: readonly ListPrice[]): ListPriceEdit[] {
  return listPrices.flatMap(({ productId, pricesCents }) =>
    // Prices of removed presentations stay in the document, so it can hold more than one edit allows.
    splitIntoChunks(Object.keys(pricesCents), MAX_PRESENTATION_COUNT).map((presentationIds) => ({
      productId,
      pricesCents: Object.fromEntries(presentationIds.map((id) => [id, null])),
    })),
  );
}
