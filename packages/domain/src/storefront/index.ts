import { publicationUpdate } from './publicationItem';

export * from './callables';
export * from './listings';
export * from './publicationItem';
export * from './publicProduct';
export * from './slug';

export const storefrontItemTypes = { 'publication.update': publicationUpdate };
