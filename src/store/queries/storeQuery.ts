import type { CollectionName, StoreDocument } from '@marchante/domain';

import type { DocumentQuery, QueryFilter } from '@/services/backend/types';
import type { DocumentView } from '@/sync/DocumentView';

export type { QueryFilter };

/** A set of documents, wherever they are: on the phone, or only on the server. */
export interface StoreQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  /** Selects by id, in place of `filters`. An id that the member cannot read is left out. */
  ids?: readonly string[];
  /** Each combination needs its index in firestore.indexes.json, also with `memberId` for the `own` scope. */
  filters?: QueryFilter[];
  /** The server's paging order, by default newest first. A range filter needs its own field here. */
  orderBy?: DocumentQuery['orderBy'];
  /** No match was created before this time. If the phone's history reaches it, the server is not asked. */
  oldestMs?: number;
}

const compareWith =
  (isMatch: (actual: number | string, value: number | string) => boolean) =>
  (actual: unknown, value: unknown) =>
    typeof actual === typeof value && isMatch(actual as number | string, value as number | string);

const OPERATORS: Record<QueryFilter[1], (actual: unknown, value: unknown) => boolean> = {
  '==': (actual, value) => actual === value,
  '<': compareWith((actual, value) => actual < value),
  '<=': compareWith((actual, value) => actual <= value),
  '>': compareWith((actual, value) => actual > value),
  '>=': compareWith((actual, value) => actual >= value),
  in: (actual, values) => (values as unknown[]).includes(actual),
  'array-contains': (actual, value) => Array.isArray(actual) && actual.includes(value),
};

/** Returns the reader of a field. `path` can be nested, as in `content.kind`. */
export function createFieldReader(path: string): (document: StoreDocument) => unknown {
  const keys = path.split('.');
  return (document) =>
    keys.reduce<unknown>((value, key) => (value as Record<string, unknown>)?.[key], document);
}

/** Applies `filters` as the server does. */
export function filterDocuments<Document extends StoreDocument>(
  documents: readonly Document[],
  filters: readonly QueryFilter[] = [],
): readonly Document[] {
  return filters.reduce((matches, [path, operator, value]) => {
    const readField = createFieldReader(path);
    return matches.filter((document) => OPERATORS[operator](readField(document), value));
  }, documents);
}

/** The phone's documents of the query, before its `filters`. A query by id reads no other document. */
export function getCandidates<Name extends CollectionName>(
  { collection, ids }: StoreQuery<Name>,
  documents: DocumentView,
): readonly StoreDocument<Name>[] {
  return ids
    ? ids.flatMap((id) => documents.getDocument(collection, id) ?? [])
    : documents.getDocuments(collection);
}
