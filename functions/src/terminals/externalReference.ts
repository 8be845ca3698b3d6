export interface ChargeLocation {
  storeId: string;
  id: string;
}

const toUuid = (hex: string) => hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** An order's reference holds at most 64 characters, which is two UUIDs without their hyphens. */
export const formatExternalReference = ({ storeId, id }: ChargeLocation) =>
  `${storeId}${id}`.replaceAll('-', '');

export function parseExternalReference(reference: string): ChargeLocation | undefined {
  return /^[\da-f]{64}$/i.test(reference)
    ? { storeId: toUuid(reference.slice(0, 32)), id: toUuid(reference.slice(32)) }
    : undefined;
}
