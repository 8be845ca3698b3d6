import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSalePayload } from '@dev/memory/payloads';
import { buildPromotionTerms } from '@dev/memory/promotions';
import { getFunctionsUrl } from '@dev/ports';
import { getPresentations, HOUR_MS } from '@marchante/domain';
import { admin, createEmulatorPhone, ports, publishTestStore } from '@test/emulatorPhone';
import { createJpegBase64 } from '@test/MemoryPhotos';
import { Query, Timestamp } from 'firebase-admin/firestore';

import { getPublicCatalog, refreshPublicCatalog } from './publicCatalog';
import { getManifestReference, getShardReference } from './references';
import { removeStorefront } from './removeStorefront';

// The modules under test share the test's connection to the emulator.
jest.mock('../shared/firebase', () => require('@test/emulatorPhone').admin);

const PUBLISHED = { isEnabled: true, phoneNumber: '55 1234 5678' };

const fetchPage = (slug, options?) =>
  fetch(`${getFunctionsUrl('127.0.0.1', ports)}/storefront/${slug}`, options);
const fetchText = async (slug) => (await fetchPage(slug)).text();

const expireSnapshot = ({ storeId }) =>
  getManifestReference(storeId).update({ refreshedAtMs: Date.now() - 31_000 });

async function openStorefront(name = `Tienda ${randomUUID().slice(0, 8)}`) {
  const store = new MemoryStore({ plan: 'free', name });
  const product = store.addProduct({
    name: 'Refresco',
    priceCents: 1900,
    stockMilli: 1000,
    isPublished: true,
    photoId: randomUUID(),
  });
  const hiddenProduct = store.addProduct({
    name: 'Cigarros',
    stockMilli: 5000,
    photoId: randomUUID(),
  });
  const cashierId = store.addMember('cashier');
  await publishTestStore(store);
  const phone = await createEmulatorPhone().signIn(store.ownerId);
  for (const { photoId } of [product, hiddenProduct])
    await phone.backend.callFunction('savePhoto', { photoId, jpegBase64: createJpegBase64() });
  const updateStorefront = (input) => phone.backend.callFunction('updateStorefront', input);
  const { slug } = await updateStorefront(PUBLISHED);

  /** Uploads the items, then returns the page as it is once its snapshot has expired. */
  async function fetchTextAfter(...items) {
    for (const item of items) await phone.workspace.submit(...item);
    await phone.sync();
    await expireSnapshot(store);
    return fetchText(slug);
  }
  return { store, slug, product, hiddenProduct, cashierId, updateStorefront, fetchTextAfter };
}

describe('publishing', () => {
  test('two stores with one name get different readable slugs', async () => {
    const suffix = randomUUID().slice(0, 8);
    const first = await openStorefront(`La Güera ${suffix}`);
    const second = await openStorefront(`La Güera ${suffix}`);

    expect(first.slug).toBe(`la-guera-${suffix}`);
    expect(second.slug).toMatch(new RegExp(`^la-guera-${suffix}-\\d+$`));
  });

  test('an unpublished store is not found at once, and returns under the same slug', async () => {
    const { slug, updateStorefront } = await openStorefront();
    await fetchPage(slug);

    await updateStorefront({ isEnabled: false });
    expect((await fetchPage(slug)).status).toBe(404);

    await updateStorefront({ isEnabled: true });
    expect((await fetchPage(slug)).status).toBe(200);
  });

  test('a cashier cannot publish', async () => {
    const { cashierId } = await openStorefront();
    const { workspace } = await createEmulatorPhone().signIn(cashierId);

    await expect(workspace.callFunction('updateStorefront', PUBLISHED)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test('removeStorefront deletes the slug and the catalog', async () => {
    const { store, slug } = await openStorefront();
    await removeStorefront(store.storeId);

    expect((await fetchPage(slug)).status).toBe(404);
    expect(await getManifestReference(store.storeId).listCollections()).toEqual([]);
  });
});

describe('the page', () => {
  let storefront;
  beforeAll(async () => {
    storefront = await openStorefront();
  });

  test('shows only published products', async () => {
    const text = await fetchText(storefront.slug);

    expect(text).toContain('Refresco');
    expect(text).not.toContain('Cigarros');
  });

  test('is cacheable for 30 seconds under a strict content policy', async () => {
    const { headers } = await fetchPage(storefront.slug);

    expect(headers.get('cache-control')).toBe('public, max-age=30');
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none';(?!.*unsafe)/);
  });

  test("serves a published product's photo for the browser's cache only", async () => {
    const response = await fetchPage(`${storefront.slug}?photo=${storefront.product.photoId}`);

    expect(response.headers.get('cache-control')).toBe('private, max-age=31536000, immutable');
    expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(createJpegBase64());
  });

  test("refuses a hidden product's photo", async () => {
    const { slug, hiddenProduct } = storefront;

    expect((await fetchPage(`${slug}?photo=${hiddenProduct.photoId}`)).status).toBe(404);
  });

  test('serves a pictogram for any cache', async () => {
    const { headers } = await fetchPage(`${storefront.slug}?pictogram=banana`);

    expect(headers.get('content-type')).toContain('image/svg+xml');
    expect(headers.get('cache-control')).toBe('public, max-age=2592000');
  });

  test('explains an order link that was cut', async () => {
    expect(await fetchText(`${storefront.slug}?order=2x4f`)).toContain('está incompleto');
  });

  test('responds with 304 while it is unchanged', async () => {
    const etag = (await fetchPage(storefront.slug)).headers.get('etag');
    // Without its own Cache-Control, fetch adds `no-cache` to a conditional request.
    const headers = { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' };

    expect((await fetchPage(storefront.slug, { headers })).status).toBe(304);
  });

  test.each(['no-existe', '', '__name__'])('of the slug %j is an uncached 404', async (slug) => {
    const response = await fetchPage(slug);

    expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
    expect(await response.text()).toContain('No encontramos esta tienda');
  });
});

describe('an expired snapshot', () => {
  test('takes a new price', async () => {
    const { product, fetchTextAfter } = await openStorefront();
    const presentations = { [getPresentations(product)[0].id]: { priceCents: 2150 } };

    expect(
      await fetchTextAfter([
        'product.update',
        product.id,
        { details: {}, presentations, cost: null },
      ]),
    ).toContain('$21.50');
  });

  test('marks a product whose last piece was sold', async () => {
    const { product, fetchTextAfter } = await openStorefront();
    const shiftId = randomUUID();

    expect(
      await fetchTextAfter(
        ['shift.create', shiftId, { openingCashCents: 0 }],
        ['sale.create', randomUUID(), buildSalePayload({ shiftId, lines: [{ product }] })],
      ),
    ).toContain('Agotado');
  });

  test('takes a new promotion', async () => {
    const { product, fetchTextAfter } = await openStorefront();
    const additions = [{ id: randomUUID(), terms: buildPromotionTerms({ product }) }];

    expect(
      await fetchTextAfter(['promotionBatch.create', randomUUID(), { additions, removedIds: [] }]),
    ).toContain('3 por $25');
  });

  test('stops serving the photo of a product that was hidden', async () => {
    const { store, slug, product, fetchTextAfter } = await openStorefront();
    const payload = { productIds: [product.id], isPublished: false };
    await fetchTextAfter(['publication.update', store.storeId, payload]);

    expect((await fetchPage(`${slug}?photo=${product.photoId}`)).status).toBe(404);
  });

  test('follows the publication of products', async () => {
    const { store, product, hiddenProduct, fetchTextAfter } = await openStorefront();
    const text = await fetchTextAfter(
      ['publication.update', store.storeId, { productIds: [product.id], isPublished: false }],
      ['publication.update', store.storeId, { productIds: [hiddenProduct.id], isPublished: true }],
    );

    expect(text).toContain('Cigarros');
    expect(text).not.toMatch(/Refresco|Agotado/);
  });
});

test('a snapshot in format 1 is built again', async () => {
  const { store, slug } = await openStorefront();
  const entries = gzipSync(JSON.stringify([{ id: 'old', name: 'Viejo', presentations: [] }]));
  await getShardReference(store.storeId, 0).set({ entries });
  await getManifestReference(store.storeId).set({ version: 'old', refreshedAtMs: Date.now() });

  expect(await fetchText(slug)).toContain('Refresco');
});

describe('the reads of a page view', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Loads an expired snapshot that this process has not cached, after one product changed. */
  async function countReads(productCount) {
    const store = new MemoryStore();
    for (let index = 0; index < productCount; index++) store.addProduct({ isPublished: true });
    const products = admin.firestore.collection(`stores/${store.storeId}/products`);
    const updatedAt = Timestamp.fromMillis(Date.now() - HOUR_MS);
    const batch = admin.firestore.batch();
    for (const product of store.getDocuments('products'))
      batch.set(products.doc(product.id), { ...product, updatedAt });
    await batch.commit();
    await refreshPublicCatalog(store.storeId);
    await products.doc(store.getDocuments('products')[0].id).update({ updatedAt: Timestamp.now() });
    await getManifestReference(store.storeId).update({ version: randomUUID() });
    await expireSnapshot(store);

    const spies = [jest.spyOn(admin.firestore, 'getAll'), jest.spyOn(Query.prototype, 'get')];
    expect((await getPublicCatalog(store.storeId)).entries).toHaveLength(productCount);
    const results = await Promise.all(
      spies.flatMap((spy) => spy.mock.results.map((result) => result.value)),
    );
    jest.restoreAllMocks();
    return results.flatMap((result) => result.docs ?? result).length;
  }

  test.each([40, 400])(
    'are the manifest, 8 shards and the changed product, at %d products',
    async (productCount) => {
      expect(await countReads(productCount)).toBe(10);
    },
  );
});
