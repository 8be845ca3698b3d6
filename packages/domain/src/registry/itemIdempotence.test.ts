// A phone can download any part of an item's documents while the item is still in its outbox.
import { buildSampleItem, ITEM_SAMPLES } from '@test/itemSamples';

import { getDocumentChanges, ITEM_TYPES } from './itemTypes';
import { getItemWrites } from './itemWrites';
import { applyChange, includesItem, omitTombstone } from '../documents/changes';
import { COLLECTIONS } from '../documents/collections';
import { getDocumentPath } from '../documents/types';

const getWritePath = ({ collection, document }) => getDocumentPath({ collection, id: document.id });

const listSubsets = (values) =>
  values.reduce(
    (subsets, value) => [...subsets, ...subsets.map((subset) => [...subset, value])],
    [[]],
  );

function getFields(document) {
  if (!omitTombstone(document)) return undefined;
  const { version, schemaVersion, appliedSequences, ...fields } = document;
  return fields;
}

/** By path, the fields of the documents that `item` changes, on a phone that has downloaded `heldWrites`. */
function getDisplayedFields(store, item, heldWrites) {
  const heldDocuments = new Map(heldWrites.map((write) => [getWritePath(write), write.document]));
  const getCachedDocument = (collection, id) =>
    heldDocuments.get(getDocumentPath({ collection, id })) ??
    store.getStoredDocument(collection, id);
  const cache = {
    getDocument: (collection, id) => omitTombstone(getCachedDocument(collection, id)),
    getDocumentsCreatedAfter: (...parameters) => store.getDocumentsCreatedAfter(...parameters),
  };

  const displayed = new Map(heldDocuments);
  for (const change of getDocumentChanges(item, cache)) {
    const cached = getCachedDocument(change.collection, change.id);
    const current = displayed.get(getDocumentPath(change)) ?? cached;
    const changed = includesItem(cached, item) ? current : applyChange(current, change, item);
    if (changed !== current && isPredictedByPhone(item, { ...change, document: changed }))
      displayed.set(getDocumentPath(change), changed);
  }
  return Object.fromEntries([...displayed].map(([path, document]) => [path, getFields(document)]));
}

function isPredictedByPhone(item, { collection, document }) {
  if (collection === 'reviewFlags') return false;
  if (collection === 'rejectedItems') return !item.originalId;
  // A count's variance needs the stock from before it, so a phone that holds the counted stock lists none yet.
  if (collection === 'stockMovements') return document.reason !== 'count';
  if (collection === 'salesSummaries') return !['count', 'productCount'].includes(item.entity);
  return COLLECTIONS[collection].cache !== 'none';
}

function expectServerFields(store, item) {
  const { rejection, writes } = getItemWrites(item, store);
  const itemWrites = writes.filter((write) => isPredictedByPhone(item, write));
  const serverFields = Object.fromEntries(
    itemWrites.map((write) => [getWritePath(write), getFields(write.document)]),
  );

  expect([rejection, itemWrites.length > 0]).toEqual([null, true]);
  for (const heldWrites of listSubsets(itemWrites))
    expect(getDisplayedFields(store, item, heldWrites)).toEqual(serverFields);
}

test('every item type has a sample', () => {
  expect(Object.keys(ITEM_SAMPLES).sort()).toEqual(Object.keys(ITEM_TYPES).sort());
});

test.each(Object.keys(ITEM_SAMPLES))(
  "%s shows the server's figures whichever of its documents the phone holds",
  (type) => {
    const { store, item } = buildSampleItem(type);

    expectServerFields(store, item);
  },
);

const RETAINING_TYPES = Object.keys(ITEM_TYPES).filter(
  (type) => ITEM_TYPES[type].getRetainedEffects,
);

test.each(RETAINING_TYPES)("the retry of %s shows the server's figures too", (type) => {
  const { store, item } = buildSampleItem(type);
  store.processItem(item, { rejection: 'item_failed', retainsEffects: true });

  expectServerFields(store, store.buildRetry(item));
});
