import { foldText } from '../core/text';

const MAX_BASE_LENGTH = 40;

/** `Abarrotes "La Güera"` gives `abarrotes-la-guera`. */
export function buildSlug(storeName: string): string {
  const slug = foldText(storeName)
    .replace(/['’]/g, '')
    .replace(/[^a-z\d]+/g, '-')
    .slice(0, MAX_BASE_LENGTH)
    .replace(/^-|-$/g, '');
  return slug || 'tienda';
}

/** Admits a built slug with its numeric suffix. */
export const isSlug = (text: string) => /^[a-z\d][a-z\d-]{0,59}$/.test(text);
