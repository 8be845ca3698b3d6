import {
  collection,
  doc,
  onSnapshot,
  query,
  Timestamp,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { toChangeBatch, toStoreDocument } from './firestoreDocuments';
import type { Backend } from './types';
import type { FirebaseClients } from '../firebase/clients';
import { toAppError } from '../firebase/requests';

// Metadata changes are needed to see the moment at which a snapshot stops being `fromCache`.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createFirestoreListeners(
  { firestore }: FirebaseClients,
  storePath: string,
): Pick<Backend, 'listenToChanges' | 'listenToDocument'> {
  return {
    listenToChanges({ collection: name, filters, sinceMs }, observer) {
      const changesQuery = query(
        collection(firestore, storePath, name),
        ...filters.map((filter) => where(...filter)),
        where('updatedAt', '>=', Timestamp.fromMillis(sinceMs)),
      );
      // A `fromCache` snapshot can be partial, so its changes wait for the next complete one.
      let changedSnapshots: QueryDocumentSnapshot[] = [];
      return onSnapshot(changesQuery, LISTEN_OPTIONS, {
        next(snapshot) {
          for (const change of snapshot.docChanges())
            if (change.type !== 'removed') changedSnapshots.push(change.doc);
          if (snapshot.metadata.fromCache || changedSnapshots.length === 0) return;
          observer.onNext(toChangeBatch(changedSnapshots, sinceMs));
          changedSnapshots = [];
        },
        error: (error) => observer.onError(toAppError(error)),
      });
    },

    listenToDocument(name, id, observer) {
      return onSnapshot(doc(firestore, storePath, name, id), LISTEN_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache)
            observer.onNext(snapshot.exists() ? toStoreDocument<typeof name>(snapshot) : undefined);
        },
        error: (error) => observer.onError(toAppError(error)),
      });
    },
  };
}
