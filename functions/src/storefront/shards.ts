import { gunzipSync, gzipSync } from 'node:zlib';

import {
  getHashBucket,
  groupBy,
  sortByName,
  type PublicPresentation,
  type PublicProduct,
} from '@marchante/domain';

/** Fixed, so that reading a catalog costs the same at any size. A shard must fit Firestore's 1 MiB. */
export const SHARD_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];

export type PublicProducts = ReadonlyMap<string, PublicProduct>;

const getShardIndex = (productId: string) => getHashBucket(productId, SHARD_INDEXES.length);

/**
 * Returns the content of each shard in which `next` differs from `previous`, by shard index. A shard is in
 * order of name, so that the sort after a load only merges the shards. No result depends on that order.
 */
export function encodeChangedShards(
  previous: PublicProducts,
  next: PublicProducts,
): Map<number, Buffer> {
  const isChanged = (id: string) =>
    previous.get(id) !== next.get(id) &&
    JSON.stringify(previous.get(id)) !== JSON.stringify(next.get(id));
  const changedIndexes = new Set(
    [...previous.keys(), ...next.keys()].filter(isChanged).map(getShardIndex),
  );
  const productsByShard = groupBy(next.values(), (product) => getShardIndex(product.id));
  return new Map(
    [...changedIndexes].map((index) => [
      index,
      gzipSync(JSON.stringify(sortByName(productsByShard.get(index) ?? []))),
    ]),
  );
}

/** Format 1 stored `isWeighed` in place of `saleUnit`. */
function upgradePresentation({
  isWeighed,
  ...presentation
}: PublicPresentation & { isWeighed?: boolean }): PublicPresentation {
  if (isWeighed === undefined) return presentation;
  return { ...presentation, saleUnit: isWeighed ? 'kg' : 'piece' };
}

export function decodeShards(shards: Buffer[]): PublicProducts {
  const products = shards.flatMap((shard): PublicProduct[] =>
    JSON.parse(gunzipSync(shard).toString()),
  );
  for (const product of products)
    product.presentations = product.presentations.map(upgradePresentation);
  return new Map(products.map((product) => [product.id, product]));
}
