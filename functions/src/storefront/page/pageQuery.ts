import { z } from 'zod';

export const MAX_SEARCH_LENGTH = 80;

// A shared link can be cut or mistyped, so an invalid parameter falls back to its default.
const pageQuerySchema = z.object({
  q: z
    .string()
    .transform((text) => text.trim().slice(0, MAX_SEARCH_LENGTH))
    .catch(''),
  category: z.string().max(60).catch(''),
  page: z.coerce.number().int().min(1).catch(1),
  /** The id of the listing to show alone, with all its offers. */
  product: z.uuid().catch(''),
  /** The lines of an order to show in place of the catalog. */
  order: z.string().catch(''),
  /** Overrides the browser's colour scheme. */
  theme: z.enum(['light', 'dark']).optional().catch(undefined),
  lang: z.enum(['es', 'en']).catch('es'),
  /** Changes the URL of the owner's preview, so that no cache serves it. */
  preview: z.string().max(20).catch(''),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

const DEFAULT_QUERY = pageQuerySchema.parse({});

export const parsePageQuery = (parameters: unknown) => pageQuerySchema.parse(parameters);

/** The parameters of `query` with `changes` that differ from their defaults. The link leads to the catalog's first page. */
export function getLinkParameters(
  query: PageQuery,
  changes: Partial<PageQuery>,
): [string, string][] {
  return Object.entries({ ...query, page: 1, product: '', order: '', ...changes })
    .filter(([name, value]) => value !== DEFAULT_QUERY[name as keyof PageQuery])
    .map(([name, value]) => [name, String(value)]);
}

export const buildLink = (query: PageQuery, changes: Partial<PageQuery>) =>
  `?${new URLSearchParams(getLinkParameters(query, changes))}`;
