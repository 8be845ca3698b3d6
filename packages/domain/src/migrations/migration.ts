import type { CollectionName } from '../documents/types';

/** Takes a value in the previous format, whose type each step declares, and returns it in the next. */
export type MigrationStep = (value: never) => object;

/** The steps of one format version. A value that has no step is the same in both versions. */
export interface Migration {
  /** By item type. A step receives the payload. */
  items?: Record<string, MigrationStep>;
  /** By draft name. */
  drafts?: Record<string, MigrationStep>;
  /**
   * By collection. A callable's patch does not raise a document's `schemaVersion`, so a step must keep the
   * new fields that it finds.
   */
  documents?: Partial<Record<CollectionName, MigrationStep>>;
}
