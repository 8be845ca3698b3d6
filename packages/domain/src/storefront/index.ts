import { publicationUpdate } from './publicationItem';

export * from './callables';
export * from './listings';
export * from './orderCart';
export * from './orderLink';
export * from './orderQuote';
export * from './publicationItem';
export * from './publicProduct';
export * from './publicPromotion';
export * from './slug';

export const storefrontItemTypes = { 'publication.update': publicationUpdate };
