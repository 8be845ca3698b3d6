import { createHash } from 'node:crypto';

import { isSlug, PROFILE_ID } from '@marchante/domain';
import { onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { CONTENT_SECURITY_POLICY } from './page/layout';
import { parsePageQuery, type PageQuery } from './page/pageQuery';
import { renderShopPage } from './page/shopPage';
import { renderStatusPage } from './page/statusPage';
import { getPublicCatalog } from './publicCatalog';
import { slugReservations } from './references';
import { readDocument } from '../shared/documents';

/** How long a cache can show a page after its store is unpublished. */
const MAX_CACHE_AGE_SECONDS = 30;

const SECURITY_HEADERS = {
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/** Returns undefined for an unknown or unpublished store. The profile is never cached. */
async function renderStorefront(slug: string, query: PageQuery): Promise<string | undefined> {
  if (!isSlug(slug)) return undefined;
  const storeId: string | undefined = (await slugReservations.doc(slug).get()).get('storeId');
  if (!storeId) return undefined;
  const profile = await readDocument({ storeId, collection: 'profile', id: PROFILE_ID });
  if (!profile?.storefront?.isEnabled) return undefined;
  const shop = { slug, name: profile.name, phoneNumber: profile.storefront.phoneNumber };
  return renderShopPage(shop, await getPublicCatalog(storeId), query);
}

/** Serves `<any prefix>/<slug>`. The page's links hold only a query string, so they keep the prefix. */
export const storefront = onRequest({ invoker: 'public' }, async (request, response) => {
  response.set({ ...SECURITY_HEADERS, 'Cache-Control': 'no-store' });
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }

  const slug = request.path.split('/').filter(Boolean).at(-1)?.toLowerCase() ?? '';
  const query = parsePageQuery(request.query);
  try {
    const page = await renderStorefront(slug, query);
    if (!page) {
      response.status(404).send(renderStatusPage('notFound', query));
      return;
    }
    // Express answers 304 when the request's If-None-Match equals this ETag.
    response.set('ETag', `"${createHash('sha256').update(page).digest('base64url')}"`);
    response.set('Cache-Control', `public, max-age=${MAX_CACHE_AGE_SECONDS}`).send(page);
  } catch (error) {
    logError(`Failed to render storefront ${slug}`, error);
    response.status(503).send(renderStatusPage('unavailable', query));
  }
});
