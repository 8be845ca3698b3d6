import { createHash } from 'node:crypto';

import {
  getBusinessDate,
  getPictogramSvg,
  isSlug,
  parseOrder,
  PICTOGRAMS,
  PROFILE_ID,
  type ListingCatalog,
} from '@marchante/domain';
import { onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { CONTENT_SECURITY_POLICY } from './page/layout';
import { renderAppButton, renderOrderPage } from './page/orderPage';
import type { Shop } from './page/pageContext';
import { parsePageQuery, type PageQuery } from './page/pageQuery';
import { buildQuoteResponse } from './page/quoteResponse';
import { renderShopPage } from './page/shopPage';
import { renderStatusPage } from './page/statusPage';
import { getPublicCatalog } from './publicCatalog';
import { slugReservations } from './references';
import { readDocument } from '../shared/documents';

const CACHE_CONTROL = {
  /** Bounds how long a cache can show a page after its store is unpublished. */
  page: 'public, max-age=30',
  /** A photo never changes. `private` keeps a shared cache from serving it after its product is hidden. */
  photo: 'private, max-age=31536000, immutable',
  pictogram: 'public, max-age=2592000',
};

const SECURITY_HEADERS = {
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

interface Reply {
  status?: number;
  contentType?: string;
  cacheControl?: string;
  body: string | Buffer;
}

const IMAGE_NOT_FOUND: Reply = { status: 404, body: '' };

interface Storefront {
  storeId: string;
  shop: Shop;
  catalog: ListingCatalog;
}

/** Returns undefined for an unknown or unpublished store. The profile is never cached. */
async function readStorefront(slug: string): Promise<Storefront | undefined> {
  if (!isSlug(slug)) return undefined;
  const storeId: string | undefined = (await slugReservations.doc(slug).get()).get('storeId');
  if (!storeId) return undefined;
  const profile = await readDocument({ storeId, collection: 'profile', id: PROFILE_ID });
  if (!profile?.storefront?.isEnabled) return undefined;
  const shop = {
    slug,
    name: profile.name,
    phoneNumber: profile.storefront.phoneNumber,
    businessDate: getBusinessDate({ timestampMs: Date.now(), timezone: profile.timezone }),
  };
  return { storeId, shop, catalog: await getPublicCatalog(storeId) };
}

function buildPictogramReply(name: string): Reply {
  const pictogram = PICTOGRAMS.find((entry) => entry.name === name);
  if (!pictogram) return IMAGE_NOT_FOUND;
  const body = getPictogramSvg(pictogram.name);
  return { contentType: 'image/svg+xml', cacheControl: CACHE_CONTROL.pictogram, body };
}

async function buildPhotoReply({ storeId, catalog }: Storefront, id: string): Promise<Reply> {
  const photo =
    catalog.photoIds.has(id) && (await readDocument({ storeId, collection: 'photos', id }));
  if (!photo) return IMAGE_NOT_FOUND;
  const body = Buffer.from(photo.jpegBase64, 'base64');
  return { contentType: 'image/jpeg', cacheControl: CACHE_CONTROL.photo, body };
}

function buildQuoteReply({ shop, catalog }: Storefront, text: string, query: PageQuery): Reply {
  const lines = parseOrder(text);
  if (!lines) return { status: 400, contentType: 'text', body: 'Invalid `quote` parameter' };
  const body = JSON.stringify(buildQuoteResponse(lines, { shop, catalog, query }));
  return { contentType: 'json', body };
}

function buildPageReply({ shop, catalog }: Storefront, query: PageQuery): Reply {
  if (!query.order)
    return { cacheControl: CACHE_CONTROL.page, body: renderShopPage(shop, catalog, query) };
  const lines = parseOrder(query.order);
  return lines
    ? { body: renderOrderPage(lines, { shop, catalog, query }) }
    : { status: 400, body: renderStatusPage('invalidOrder', query) };
}

async function buildReply(slug: string, parameters: Record<string, unknown>): Promise<Reply> {
  const { pictogram, photo, quote } = parameters;
  if (typeof pictogram === 'string') return buildPictogramReply(pictogram);

  const query = parsePageQuery(parameters);
  const storefront = await readStorefront(slug);
  if (!storefront) {
    // The shop can still charge an order that arrived before it unpublished its storefront.
    const action = query.order && isSlug(slug) ? renderAppButton(slug, query) : undefined;
    return { status: 404, body: renderStatusPage('notFound', query, action) };
  }
  if (typeof photo === 'string') return buildPhotoReply(storefront, photo);
  if (typeof quote === 'string') return buildQuoteReply(storefront, quote, query);
  return buildPageReply(storefront, query);
}

/** Serves `<any prefix>/<slug>`. The page's links hold only a query string, so they keep the prefix. */
export const storefront = onRequest({ invoker: 'public' }, async (request, response) => {
  response.set({ ...SECURITY_HEADERS, 'Cache-Control': 'no-store' });
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }

  const slug = request.path.split('/').filter(Boolean).at(-1)?.toLowerCase() ?? '';
  try {
    const reply = await buildReply(slug, request.query);
    const { status = 200, contentType = 'html', cacheControl, body } = reply;
    if (cacheControl) {
      // Express responds with 304 when the request's If-None-Match equals this ETag.
      response.set('ETag', `"${createHash('sha256').update(body).digest('base64url')}"`);
      response.set('Cache-Control', cacheControl);
    }
    response.status(status).type(contentType).send(body);
  } catch (error) {
    logError(`Failed to render storefront ${slug}`, error);
    response.status(503).send(renderStatusPage('unavailable', parsePageQuery(request.query)));
  }
});
