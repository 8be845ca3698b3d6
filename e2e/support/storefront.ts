import { randomUUID } from 'node:crypto';

import { ports } from './app';
import type { MemoryStore } from '../../dev/memory/MemoryStore';
import { getFunctionsUrl } from '../../dev/ports';
import { publishStore } from '../../dev/seed/publishStore';
import { publishStorefront } from '../../dev/seed/publishStorefront';

export const getStorefrontUrl = (slug: string) =>
  `${getFunctionsUrl('127.0.0.1', ports)}/storefront/${slug}`;

/** Writes `store` to the emulators with its storefront published, and returns the page's address. */
export async function openStorefront(store: MemoryStore) {
  const slug = await publishStorefront(store, ports, `tienda-${randomUUID()}`);
  await publishStore(store, ports);
  return getStorefrontUrl(slug);
}
