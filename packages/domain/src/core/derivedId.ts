/** Odd constants with well-mixed bits, one for each 32 bits of a UUID. */
const HASH_MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

function hashToHex(text: string, multiplier: number): string {
  let hash = multiplier;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns the version 8 UUID of `key`, which is the same on every phone. Imports converge only between
 * releases that give the same result. The hash is not cryptographic.
 */
export function deriveId(key: string): string {
  const hex = HASH_MULTIPLIERS.map((multiplier) => hashToHex(key, multiplier)).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}

/** Like `deriveId`, but derives again from its own result while `isUsed` returns true. */
export function deriveUnusedId(key: string, isUsed: (id: string) => boolean): string {
  let id = deriveId(key);
  while (isUsed(id)) id = deriveId(id);
  return id;
}
