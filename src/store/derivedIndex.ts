import type { CollectionName } from '@marchante/domain';

import type { Unsubscribe } from '@/services/backend/types';
import type { CollectionListener } from '@/sync/DocumentView';

import type { Workspace } from './Workspace';

/** A value that follows a workspace's documents or items. Read it with `workspace.readIndex` or `useIndex`. */
export interface DerivedIndex<Value> {
  /** Returns the same value until a source changes. */
  getValue(): Value;
  subscribe(onChange: () => void): Unsubscribe;
}

/** A module-level function, of which each workspace keeps one result. */
export type IndexFactory<Value> = (workspace: Workspace) => DerivedIndex<Value>;

interface IndexDefinition<Value> {
  /** Runs at the first read after a change, so a change that nobody reads costs nothing. */
  computeValue(): Value;
  /** A change of one of these invalidates the value. */
  collections?: readonly CollectionName[];
  /** Updates the index's own state before the value is invalidated. */
  onChange?(collection: CollectionName, ...change: Parameters<CollectionListener>): void;
}

/** `invalidate` is for a source that is not a collection. */
export function createDerivedIndex<Value>(
  workspace: Workspace,
  { computeValue, collections = [], onChange }: IndexDefinition<Value>,
): DerivedIndex<Value> & { invalidate(): void } {
  const listeners = new Set<() => void>();
  let computed: { value: Value } | undefined;

  function invalidate(): void {
    computed = undefined;
    listeners.forEach((listener) => listener());
  }

  for (const collection of collections)
    workspace.addCleanup(
      workspace.documents.subscribe(collection, (changedIds) => {
        onChange?.(collection, changedIds);
        invalidate();
      }),
    );

  return {
    invalidate,
    getValue: () => (computed ??= { value: computeValue() }).value,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
