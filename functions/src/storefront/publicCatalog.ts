import { randomUUID } from 'node:crypto';

import {
  applyCatalogChanges,
  applyPromotionChanges,
  buildListingCatalog,
  type ListingCatalog,
} from '@marchante/domain';
import { LRUCache } from 'lru-cache';

import { readCatalogChanges, readPublishedContent } from './catalogChanges';
import { getManifestReference, getShardReference } from './references';
import {
  decodeShards,
  encodeChangedShards,
  SHARD_FORMAT,
  SHARD_INDEXES,
  type PublicContent,
} from './shards';
import { firestore } from '../shared/firebase';

/** A page view refreshes a snapshot that is older than this. */
const MAX_SNAPSHOT_AGE_MS = 30_000;
const MAX_CACHED_PRODUCT_COUNT = 100_000;

interface Manifest {
  /** Absent in format 1. */
  format?: number;
  /** Changes whenever a shard does. */
  version: string;
  refreshedAtMs: number;
}

interface Snapshot {
  version: string;
  content: PublicContent;
  catalog: ListingCatalog;
}

/** This instance's decoded snapshots, by store id. Each use checks the version against the manifest. */
const snapshots = new LRUCache<string, Snapshot>({
  maxSize: MAX_CACHED_PRODUCT_COUNT,
  sizeCalculation: (snapshot) => snapshot.content.products.size + 1,
});
/** Lets simultaneous page views of one store share their reads. */
const pendingLoads = new Map<string, Promise<ListingCatalog>>();

function buildSnapshot(version: string, content: PublicContent): Snapshot {
  const catalog = buildListingCatalog(content.products.values(), content.promotions.values());
  return { version, content, catalog };
}

/** A snapshot holds only copies, so one in another format is built again instead of upgraded. */
const isReadable = (manifest: Manifest | undefined): manifest is Required<Manifest> =>
  manifest?.format === SHARD_FORMAT;

async function readManifest(storeId: string): Promise<Manifest | undefined> {
  return (await getManifestReference(storeId).get()).data() as Manifest | undefined;
}

async function readSnapshot(storeId: string, { version }: Manifest): Promise<Snapshot> {
  const cached = snapshots.get(storeId);
  if (cached?.version === version) return cached;
  const shards = await firestore.getAll(
    ...SHARD_INDEXES.map((index) => getShardReference(storeId, index)),
  );
  const contents = shards.filter((shard) => shard.exists).map((shard) => shard.get('entries'));
  const snapshot = buildSnapshot(version, decodeShards(contents));
  snapshots.set(storeId, snapshot);
  return snapshot;
}

/** Writes nothing when another instance has replaced `previous`, because its shards are as recent. */
async function saveSnapshot(
  storeId: string,
  { previous, next, shards }: { previous?: Manifest; next: Manifest; shards: Map<number, Buffer> },
): Promise<void> {
  const reference = getManifestReference(storeId);
  await firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    if (stored.get('refreshedAtMs') !== previous?.refreshedAtMs) return;
    transaction.set(reference, next);
    for (const [index, entries] of shards)
      transaction.set(getShardReference(storeId, index), { entries });
  });
}

async function refreshSnapshot(storeId: string, manifest: Manifest | undefined): Promise<Snapshot> {
  const refreshedAtMs = Date.now();
  const current = isReadable(manifest) ? await readSnapshot(storeId, manifest) : undefined;
  const changes =
    manifest && current
      ? await readCatalogChanges(storeId, { ...manifest, ...current.content })
      : await readPublishedContent(storeId);
  const content = {
    products: applyCatalogChanges(current?.content.products ?? new Map(), changes),
    promotions: applyPromotionChanges(current?.content.promotions ?? new Map(), changes.promotions),
  };
  const shards = encodeChangedShards(current?.content, content);
  const snapshot = current && shards.size === 0 ? current : buildSnapshot(randomUUID(), content);

  const next = { format: SHARD_FORMAT, version: snapshot.version, refreshedAtMs };
  await saveSnapshot(storeId, { previous: manifest, next, shards });
  snapshots.set(storeId, snapshot);
  return snapshot;
}

async function loadCatalog(storeId: string): Promise<ListingCatalog> {
  const manifest = await readManifest(storeId);
  const isFresh = isReadable(manifest) && Date.now() - manifest.refreshedAtMs < MAX_SNAPSHOT_AGE_MS;
  const snapshot = isFresh ? readSnapshot(storeId, manifest) : refreshSnapshot(storeId, manifest);
  return (await snapshot).catalog;
}

/** The store's published products, at most MAX_SNAPSHOT_AGE_MS old. */
export function getPublicCatalog(storeId: string): Promise<ListingCatalog> {
  const load =
    pendingLoads.get(storeId) ?? loadCatalog(storeId).finally(() => pendingLoads.delete(storeId));
  pendingLoads.set(storeId, load);
  return load;
}

export async function refreshPublicCatalog(storeId: string): Promise<void> {
  await refreshSnapshot(storeId, await readManifest(storeId));
}
