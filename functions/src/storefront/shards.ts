import { gunzipSync, gzipSync } from 'node:zlib';

import {
  getHashBucket,
  groupBy,
  sortByName,
  type PublicProduct,
  type PublicPromotion,
} from '@marchante/domain';

/** Raise it when a shard's content changes shape. */
export const SHARD_FORMAT = 2;
/** Fixed, so that reading a catalog costs the same at any size. A shard must fit Firestore's 1 MiB. */
export const SHARD_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];

export interface PublicContent {
  products: ReadonlyMap<string, PublicProduct>;
  promotions: ReadonlyMap<string, PublicPromotion>;
}

interface Shard {
  products: PublicProduct[];
  promotions: PublicPromotion[];
}

const getShardIndex = (id: string) => getHashBucket(id, SHARD_INDEXES.length);

const groupByShard = <Value extends { id: string }>(values: ReadonlyMap<string, Value>) =>
  groupBy(values.values(), ({ id }) => getShardIndex(id));

const mapById = <Value extends { id: string }>(values: Value[]) =>
  new Map(values.map((value) => [value.id, value]));

function listChangedIds(previous: ReadonlyMap<string, object>, next: ReadonlyMap<string, object>) {
  return [...previous.keys(), ...next.keys()].filter(
    (id) =>
      previous.get(id) !== next.get(id) &&
      JSON.stringify(previous.get(id)) !== JSON.stringify(next.get(id)),
  );
}

function listChangedIndexes(previous: PublicContent, next: PublicContent): number[] {
  const changedIds = [
    ...listChangedIds(previous.products, next.products),
    ...listChangedIds(previous.promotions, next.promotions),
  ];
  return [...new Set(changedIds.map(getShardIndex))];
}

/**
 * Returns, by index, each shard in which `next` differs from `previous`, or every shard without `previous`. Its
 * products are in order of name, so that the sort after a load only merges the shards. No result depends on that order.
 */
export function encodeChangedShards(
  previous: PublicContent | undefined,
  next: PublicContent,
): Map<number, Buffer> {
  const productsByShard = groupByShard(next.products);
  const promotionsByShard = groupByShard(next.promotions);
  const indexes = previous ? listChangedIndexes(previous, next) : SHARD_INDEXES;
  return new Map(
    indexes.map((index) => {
      const shard: Shard = {
        products: sortByName(productsByShard.get(index) ?? []),
        promotions: promotionsByShard.get(index) ?? [],
      };
      return [index, gzipSync(JSON.stringify(shard))];
    }),
  );
}

export function decodeShards(contents: Buffer[]): PublicContent {
  const shards = contents.map((content): Shard => JSON.parse(gunzipSync(content).toString()));
  return {
    products: mapById(shards.flatMap((shard) => shard.products)),
    promotions: mapById(shards.flatMap((shard) => shard.promotions)),
  };
}
