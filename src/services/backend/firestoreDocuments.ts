import { upgradeDocument, type CollectionName, type StoreDocument } from '@marchante/domain';

import type { ChangeBatch } from './types';

/** What the lite and the full SDK's snapshots have in common. */
interface Snapshot {
  ref: { parent: { id: string } };
  data(): Record<string, unknown> | undefined;
  get(field: 'updatedAt'): { toMillis(): number };
}

export function toStoreDocument<Name extends CollectionName>(
  snapshot: Snapshot,
): StoreDocument<Name> {
  const { updatedAt: _updatedAt, ...document } = snapshot.data() ?? {};
  return upgradeDocument(
    snapshot.ref.parent.id as Name,
    document as unknown as StoreDocument<Name>,
  );
}

export function toChangeBatch<Name extends CollectionName>(
  snapshots: Snapshot[],
  sinceMs: number,
): ChangeBatch<Name> {
  return {
    documents: snapshots.map((snapshot) => toStoreDocument<Name>(snapshot)),
    lastUpdatedAtMs: snapshots.reduce(
      (latestMs, snapshot) => Math.max(latestMs, snapshot.get('updatedAt').toMillis()),
      sinceMs,
    ),
  };
}
