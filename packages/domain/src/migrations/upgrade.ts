import type { Migration, MigrationStep } from './migration';
import { V2_MIGRATIONS } from './v2';
import { resolvePermissions } from '../access/permissions';
import type { CollectionName, StoreDocument } from '../documents/types';
import { getItemType, type Item } from '../shapes/item';

/** The entry at index 0 leads from format 1 to 2, and so on. A release that changes a format adds an entry. */
const MIGRATIONS: Migration[][] = [V2_MIGRATIONS];

/** The format of the items, drafts and documents that this code writes. */
export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Format 1 stored no version in drafts and documents. */
const FIRST_SCHEMA_VERSION = 1;

function runSteps(
  value: unknown,
  schemaVersion: number,
  getStep: (migration: Migration) => MigrationStep | undefined,
): unknown {
  let upgraded = value;
  for (const migrations of MIGRATIONS.slice(schemaVersion - FIRST_SCHEMA_VERSION))
    for (const migration of migrations)
      upgraded = getStep(migration)?.(upgraded as never) ?? upgraded;
  return upgraded;
}

/** Returns a current or newer item as it is. A step can throw on a malformed payload. */
export function upgradeItem<StoredItem extends Item>(item: StoredItem): StoredItem {
  if (item.schemaVersion >= SCHEMA_VERSION) return item;
  const type = getItemType(item);
  const payload = runSteps(item.payload, item.schemaVersion, ({ items }) => items?.[type]);
  return { ...item, payload, schemaVersion: SCHEMA_VERSION };
}

/** The caller validates the result. A step can throw on a malformed draft. */
export function upgradeDraft(name: string, draft: { schemaVersion?: number }): unknown {
  const { schemaVersion = FIRST_SCHEMA_VERSION } = draft;
  return runSteps(draft, schemaVersion, ({ drafts }) => drafts?.[name]);
}

function runDocumentSteps(collection: CollectionName, document: StoreDocument): StoreDocument {
  const { schemaVersion = FIRST_SCHEMA_VERSION } = document;
  if (schemaVersion >= SCHEMA_VERSION) return document;
  const upgraded = runSteps(document, schemaVersion, ({ documents }) => documents?.[collection]);
  return { ...(upgraded as StoreDocument), schemaVersion: SCHEMA_VERSION };
}

/** Every read of a stored document calls this function, on the server and on the phone. */
export function upgradeDocument<Name extends CollectionName>(
  collection: Name,
  stored: StoreDocument<Name>,
): StoreDocument<Name> {
  const document = runDocumentSteps(collection, stored) as StoreDocument<Name>;
  if (collection !== 'members') return document;
  return { ...document, permissions: resolvePermissions(document as StoreDocument<'members'>) };
}
