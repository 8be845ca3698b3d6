import { AppError, CALLABLES } from '@marchante/domain';

import { assertIndexed } from './assertIndexed';
import {
  assertCallAllowed,
  assertDocumentReadable,
  assertQueryReadable,
  assertUploadAllowed,
} from './memoryRules';

const OPERATORS = {
  '==': (actual, value) => actual === value,
  '<': (actual, value) => actual < value,
  '<=': (actual, value) => actual <= value,
  '>': (actual, value) => actual > value,
  '>=': (actual, value) => actual >= value,
  in: (actual, values) => values.includes(actual),
  'array-contains': (actual, value) => actual.includes(value),
};

const clone = (value) => value && JSON.parse(JSON.stringify(value));
const compareValues = (first, second) => Number(first > second) - Number(first < second);
const getField = (document, path) => path.split('.').reduce((value, key) => value?.[key], document);
const matchesFilters = (document, filters = []) =>
  filters.every(([field, operator, value]) =>
    OPERATORS[operator](getField(document, field), value),
  );

const toPosition = (updatedAtMs, id) => [
  Math.floor(updatedAtMs / 1000),
  (updatedAtMs % 1000) * 1e6,
  id,
];
const comparePositions = (first, second) =>
  first[0] - second[0] || first[1] - second[1] || compareValues(first[2], second[2]);

/**
 * One connection's Backend on a MemoryServer. It refuses what the rules refuse and a query that lacks an index,
 * and adds what Firestore would bill to `phone.readCount`. `getToken` throws when the connection has none.
 */
export function createMemoryBackend(server, phone, getToken) {
  const { store } = server;

  function startRequest() {
    phone.beforeRequest();
    if (!phone.isConnected) throw new AppError('offline');
  }

  /** A query costs at least one read, and the rules read the member document. */
  function deliverDocuments(documents) {
    phone.readCount += Math.max(documents.length, 1) + 1;
    return clone(documents);
  }

  function selectDocuments(query) {
    const { collection, filters = [], sinceMs = 0 } = query;
    assertQueryReadable(store, getToken(), query);
    const ids = filters.find(([field, operator]) => field === 'id' && operator === 'in')?.[2];
    const candidates = ids
      ? ids.flatMap((id) => store.getStoredDocument(collection, id) ?? [])
      : server.getDocumentsUpdatedSince(collection, sinceMs);
    return candidates.filter((document) => matchesFilters(document, filters));
  }

  /** The rules run again for each snapshot, and a refusal ends the listener. */
  function listen({ collection, isMatch, assertReadable, readInitial }, deliver, onError) {
    let isListening = true;
    async function deliverLater(readDocuments) {
      await Promise.resolve();
      if (!isListening || !phone.isConnected || !phone.receivesSnapshots) return;
      try {
        assertReadable();
      } catch (error) {
        isListening = false;
        return onError(error);
      }
      deliver(readDocuments());
    }
    deliverLater(readInitial);
    const unsubscribe = store.subscribe((writes) => {
      const documents = writes
        .filter((write) => write.collection === collection && isMatch(write.document))
        .map((write) => write.document);
      if (documents.length > 0) deliverLater(() => documents);
    });
    return () => {
      isListening = false;
      unsubscribe();
    };
  }

  return {
    async callFunction(name, input) {
      startRequest();
      const token = CALLABLES[name].access === 'anyone' ? undefined : getToken();
      assertCallAllowed(store, token, name, server.getTimeMs());
      return server.callables[name](CALLABLES[name].input.parse(input), token?.userId);
    },

    async sendUpload(uploadId, upload) {
      startRequest();
      assertUploadAllowed(store, getToken(), upload, server.getTimeMs());
      await phone.deliverUpload(uploadId, upload);
    },

    async getUploadResult(uploadId) {
      startRequest();
      const upload = server.uploads.get(uploadId);
      if (upload?.authorId !== getToken().userId) throw new AppError('permission_denied');
      phone.readCount++;
      return clone(upload.result);
    },

    async getDocument(collection, id) {
      startRequest();
      assertDocumentReadable(store, getToken(), collection, id);
      return deliverDocuments([store.getStoredDocument(collection, id)])[0] ?? undefined;
    },

    async queryDocuments(query) {
      startRequest();
      assertIndexed(query);
      const { orderBy: [field, direction] = ['id', 'asc'], startAfter, limit } = query;
      const sign = direction === 'asc' ? 1 : -1;
      const compare = (document, [value, id]) =>
        sign * (compareValues(document[field], value) || compareValues(document.id, id));
      const documents = selectDocuments(query)
        .filter((document) => !startAfter || compare(document, startAfter) > 0)
        .sort((first, second) => compare(first, [second[field], second.id]));
      return deliverDocuments(documents.slice(0, limit));
    },

    async downloadChanges({ startAfter, ...query }, onPage) {
      assertIndexed({ ...query, orderBy: ['updatedAt', 'asc'] });
      startRequest();
      const entries = selectDocuments(query)
        .map((document) => ({
          document,
          position: toPosition(server.getUpdatedAtMs(document), document.id),
        }))
        .filter(({ position }) => !startAfter || comparePositions(position, startAfter) > 0)
        .sort((first, second) => comparePositions(first.position, second.position));
      for (let index = 0; index <= entries.length; index += server.pageSize) {
        if (index > 0) startRequest();
        const page = entries.slice(index, index + server.pageSize);
        const documents = deliverDocuments(page.map((entry) => entry.document));
        await onPage({ documents, position: page.at(-1)?.position });
      }
    },

    listenToChanges(query, { onNext, onError }) {
      assertIndexed({ ...query, orderBy: ['updatedAt', 'asc'] });
      const source = {
        collection: query.collection,
        isMatch: (document) => matchesFilters(document, query.filters),
        assertReadable: () => assertQueryReadable(store, getToken(), query),
        readInitial: () => selectDocuments(query),
      };
      function deliver(changedDocuments) {
        const documents = deliverDocuments(changedDocuments);
        const lastUpdatedAtMs = changedDocuments.reduce(
          (latestMs, document) => Math.max(latestMs, server.getUpdatedAtMs(document)),
          query.sinceMs,
        );
        if (documents.length > 0) onNext({ documents, lastUpdatedAtMs });
      }
      return listen(source, deliver, onError);
    },

    listenToDocument(collection, id, { onNext, onError }) {
      const source = {
        collection,
        isMatch: (document) => document.id === id,
        assertReadable: () => assertDocumentReadable(store, getToken(), collection, id),
        readInitial: () => [store.getStoredDocument(collection, id)],
      };
      function deliver(documents) {
        phone.readCount++;
        onNext(clone(documents.at(-1)));
      }
      return listen(source, deliver, onError);
    },
  };
}
