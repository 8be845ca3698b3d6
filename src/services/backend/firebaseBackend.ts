import { CALLABLES, type CallableDefinition, type CallableOutput } from '@marchante/domain';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
  Timestamp,
  where,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { toStoreDocument } from './firestoreDocuments';
import { createFirestoreListeners } from './firestoreListeners';
import type { Backend, ChangePosition, DocumentQuery } from './types';
import type { Connection } from '../firebase/Connection';
import { REQUEST_TIMEOUT_MS, runRequest } from '../firebase/requests';

const DOWNLOAD_PAGE_SIZE = 500;

function buildConstraints({ filters = [], ...documentQuery }: DocumentQuery): QueryConstraint[] {
  const constraints: QueryConstraint[] = filters.map(([field, operator, value]) =>
    where(field === 'id' ? documentId() : field, operator, value),
  );
  if (documentQuery.orderBy)
    constraints.push(
      orderBy(...documentQuery.orderBy),
      orderBy(documentId(), documentQuery.orderBy[1]),
    );
  if (documentQuery.startAfter) constraints.push(startAfter(...documentQuery.startAfter));
  if (documentQuery.limit) constraints.push(limit(documentQuery.limit));
  return constraints;
}

function getPosition(snapshot: QueryDocumentSnapshot): ChangePosition {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('updatedAt');
  return [seconds, nanoseconds, snapshot.id];
}

const startAfterPosition = ([seconds, nanoseconds, id]: ChangePosition) =>
  startAfter(new Timestamp(seconds, nanoseconds), id);

export function createFirebaseBackend(connection: Connection, storeId: string | null): Backend {
  const { clients } = connection;
  const storePath = `stores/${storeId}`;
  const getReference = (name: string, id: string) =>
    doc(clients.liteFirestore, storePath, name, id);

  // The SDKs send a request without a token when its refresh fails, which would read as a denied permission.
  const runSignedInRequest = <Result>(request: () => Promise<Result>) =>
    runRequest(async () => {
      await (await connection.getSignedInUser()).getIdToken();
      return request();
    });

  async function runQuery(
    name: string,
    constraints: QueryConstraint[],
  ): Promise<QueryDocumentSnapshot[]> {
    const snapshot = await runSignedInRequest(() =>
      getDocs(query(collection(clients.liteFirestore, storePath, name), ...constraints)),
    );
    return snapshot.docs;
  }

  return {
    ...createFirestoreListeners(clients, storePath),

    async callFunction(name, input) {
      const { access, output }: CallableDefinition = CALLABLES[name];
      const request = async () =>
        output.parse(
          (await httpsCallable(clients.functions, name, { timeout: REQUEST_TIMEOUT_MS })(input))
            .data,
        );
      return (await (access === 'anyone'
        ? runRequest(request)
        : runSignedInRequest(request))) as CallableOutput<typeof name>;
    },

    sendUpload: (uploadId, upload) =>
      runSignedInRequest(() => setDoc(getReference('uploads', uploadId), upload)),

    async getUploadResult(uploadId) {
      return (await runSignedInRequest(() => getDoc(getReference('uploads', uploadId)))).get(
        'result',
      );
    },

    async getDocument(name, id) {
      const snapshot = await runSignedInRequest(() => getDoc(getReference(name, id)));
      return snapshot.exists() ? toStoreDocument<typeof name>(snapshot) : undefined;
    },

    async queryDocuments(documentQuery) {
      const snapshots = await runQuery(documentQuery.collection, buildConstraints(documentQuery));
      return snapshots.map((snapshot) => toStoreDocument(snapshot));
    },

    async downloadChanges(
      { collection: name, filters, sinceMs, startAfter: firstPosition },
      onPage,
    ) {
      const constraints = buildConstraints({
        collection: name,
        filters: [...filters, ['updatedAt', '>=', Timestamp.fromMillis(sinceMs)]],
        orderBy: ['updatedAt', 'asc'],
        limit: DOWNLOAD_PAGE_SIZE,
      });
      let position = firstPosition;
      let page: QueryDocumentSnapshot[];
      do {
        page = await runQuery(
          name,
          position ? [...constraints, startAfterPosition(position)] : constraints,
        );
        const lastSnapshot = page.at(-1);
        position = lastSnapshot && getPosition(lastSnapshot);
        await onPage({ documents: page.map((snapshot) => toStoreDocument(snapshot)), position });
      } while (page.length === DOWNLOAD_PAGE_SIZE);
    },
  };
}
