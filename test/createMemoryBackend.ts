import { AppError, CALLABLES, getReadScope } from '@marchante/domain';

import { assertIndexed } from './assertIndexed';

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

/** One member's Backend on a MemoryServer. It refuses the reads that the rules refuse or that lack an index. */
export function createMemoryBackend(server, phone, getMemberId) {
  const { store } = server;

  function assertConnected() {
    if (!phone.isConnected) throw new AppError('offline');
  }

  function assertReadable(collection, isOwn) {
    assertConnected();
    const member = store.getDocument('members', getMemberId());
    const scope = member?.active ? getReadScope(collection, member.permissions) : 'none';
    if (scope === 'none' || (scope === 'own' && !isOwn)) throw new AppError('permission_denied');
  }

  function selectDocuments({ collection, filters = [], sinceMs = 0 }) {
    assertReadable(
      collection,
      filters.some(([field, , value]) => field === 'memberId' && value === getMemberId()),
    );
    const documents = store.collections.get(collection) ?? new Map();
    const ids = filters.find(([field, operator]) => field === 'id' && operator === 'in')?.[2];
    const candidates = ids
      ? ids.flatMap((id) => documents.get(id) ?? [])
      : server.getDocumentsUpdatedSince(collection, sinceMs);
    return candidates.filter((document) => matchesFilters(document, filters));
  }

  function toChangeBatch(documents, sinceMs) {
    const changedDocuments = documents.filter(
      (document) => server.getUpdatedAtMs(document) >= sinceMs,
    );
    const lastUpdatedAtMs = changedDocuments.reduce(
      (latestMs, document) => Math.max(latestMs, server.getUpdatedAtMs(document)),
      sinceMs,
    );
    return { documents: clone(changedDocuments), lastUpdatedAtMs };
  }

  function listen({ collection, sinceMs = 0 }, isMatch, deliver) {
    let isListening = true;
    const deliverLater = (documents) =>
      Promise.resolve().then(
        () => isListening && phone.isConnected && phone.receivesSnapshots && deliver(documents),
      );
    deliverLater(server.getDocumentsUpdatedSince(collection, sinceMs).filter(isMatch));
    const unsubscribe = store.subscribe((writes) => {
      const documents = writes
        .filter((write) => write.collection === collection && isMatch(write.document))
        .map((write) => write.document);
      if (documents.length > 0) deliverLater(documents);
    });
    return () => {
      isListening = false;
      unsubscribe();
    };
  }

  return {
    async callFunction(name, input) {
      assertConnected();
      return server.callables[name](CALLABLES[name].input.parse(input), getMemberId());
    },
    async sendUpload(uploadId, upload) {
      assertConnected();
      await phone.deliverUpload(uploadId, upload);
    },
    async getUploadResult(uploadId) {
      assertConnected();
      return clone(server.uploads.get(uploadId)?.result);
    },
    async getDocument(collection, id) {
      const document = store.getStoredDocument(collection, id);
      if (collection === 'members' && id === getMemberId()) assertConnected();
      else assertReadable(collection, document?.memberId === getMemberId());
      return clone(document);
    },
    async queryDocuments(query) {
      assertIndexed(query);
      const { orderBy: [field, direction] = ['id', 'asc'], startAfter, limit } = query;
      const sign = direction === 'asc' ? 1 : -1;
      const compare = (document, [value, id]) =>
        sign * (compareValues(document[field], value) || compareValues(document.id, id));
      const documents = selectDocuments(query)
        .filter((document) => !startAfter || compare(document, startAfter) > 0)
        .sort((first, second) => compare(first, [second[field], second.id]));
      return clone(documents.slice(0, limit));
    },
    async downloadChanges(query, onPage) {
      assertIndexed({ ...query, orderBy: ['updatedAt', 'asc'] });
      await onPage(toChangeBatch(selectDocuments(query), query.sinceMs));
    },
    listenToChanges({ collection, filters, sinceMs }, observer) {
      assertIndexed({ collection, filters, orderBy: ['updatedAt', 'asc'] });
      return listen(
        { collection, sinceMs },
        (document) => matchesFilters(document, filters),
        (documents) => {
          const batch = toChangeBatch(documents, sinceMs);
          if (batch.documents.length > 0) observer.onNext(batch);
        },
      );
    },
    listenToDocument(collection, id, observer) {
      return listen(
        { collection },
        (document) => document.id === id,
        (documents) => observer.onNext(clone(documents.at(-1))),
      );
    },
  };
}
