import {
  isPublicProduct,
  MINUTE_MS,
  type CatalogChanges,
  type CollectionName,
  type StoreDocument,
} from '@marchante/domain';
import { Timestamp, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';

import type { PublicContent } from './shards';
import { getCollectionReference, toStoreDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

/** A write takes its `updatedAt` during its commit request, which times out after this long. */
const COMMIT_TIMEOUT_MS = MINUTE_MS;

interface ContentChanges extends CatalogChanges {
  promotions: StoreDocument<'promotions'>[];
}

function toDocuments<Name extends CollectionName>(snapshots: DocumentSnapshot[]) {
  return snapshots.flatMap((snapshot) => toStoreDocument<Name>(snapshot) ?? []);
}

/** Unlike `readQuery`, it returns tombstones too. */
async function readWithTombstones<Name extends CollectionName>(query: Query) {
  return toDocuments<Name>((await query.get()).docs);
}

async function readStock(storeId: string, products: StoreDocument<'products'>[]) {
  if (products.length === 0) return [];
  const stock = getCollectionReference(storeId, 'stock');
  return toDocuments<'stock'>(await firestore.getAll(...products.map(({ id }) => stock.doc(id))));
}

/** Reads what the first snapshot needs: every published product, with its stock, and the promotions. */
export async function readPublishedContent(storeId: string): Promise<ContentChanges> {
  const products = await readWithTombstones<'products'>(
    getCollectionReference(storeId, 'products').where('isPublished', '==', true),
  );
  const promotions = await readWithTombstones<'promotions'>(
    getCollectionReference(storeId, 'promotions').where('removedAtMs', '==', null),
  );
  return { products, promotions, stock: await readStock(storeId, products) };
}

/** Reads the products, stock and promotions written since `snapshot` was last refreshed. */
export async function readCatalogChanges(
  storeId: string,
  snapshot: PublicContent & { refreshedAtMs: number },
): Promise<ContentChanges> {
  const since = Timestamp.fromMillis(snapshot.refreshedAtMs - COMMIT_TIMEOUT_MS);
  const readChanged = <Name extends CollectionName>(collection: Name) =>
    readWithTombstones<Name>(
      getCollectionReference(storeId, collection).where('updatedAt', '>=', since),
    );
  const [products, changedStock, promotions] = await Promise.all([
    readChanged('products'),
    readChanged('stock'),
    readChanged('promotions'),
  ]);
  const addedProducts = products.filter(
    (product) => isPublicProduct(product) && !snapshot.products.has(product.id),
  );
  return {
    products,
    promotions,
    stock: [...changedStock, ...(await readStock(storeId, addedProducts))],
  };
}
