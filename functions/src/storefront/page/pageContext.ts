import {
  createPromotionLookup,
  type ListingCatalog,
  type PromotionLookup,
} from '@marchante/domain';

import { MESSAGES, type Messages } from './messages';
import type { PageQuery } from './pageQuery';

export interface Shop {
  slug: string;
  name: string;
  phoneNumber: string | null;
  /** Today in the store's timezone, which selects the promotions. */
  businessDate: string;
}

/** What every part of one page needs. */
export interface PageContext {
  query: PageQuery;
  messages: Messages;
  findPromotions: PromotionLookup;
}

export function createPageContext(
  shop: Shop,
  catalog: ListingCatalog,
  query: PageQuery,
): PageContext {
  const findPromotions = createPromotionLookup(catalog.promotions, () => shop.businessDate);
  return { query, messages: MESSAGES[query.lang], findPromotions };
}
