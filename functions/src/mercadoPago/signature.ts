import { createHmac, timingSafeEqual } from 'node:crypto';

export interface SignedNotification {
  /** The `x-signature` header: `ts=<digits>,v1=<hex>`. */
  signature: string | undefined;
  /** The `x-request-id` header. */
  requestId: string | undefined;
  /** `data.id` from the query string. */
  resourceId: string;
}

/** The signature covers neither the body nor its own age, so it proves only that the resource is worth reading. */
export function isSignatureValid(
  { signature = '', requestId, resourceId }: SignedNotification,
  secret: string,
): boolean {
  const fields = new URLSearchParams(signature.replace(/\s/g, '').replaceAll(',', '&'));
  const timestamp = fields.get('ts');
  const digest = Buffer.from(fields.get('v1') ?? '');
  if (!timestamp) return false;

  // Mercado Pago's own SDKs disagree on the case of the signed id.
  return [resourceId, resourceId.toLowerCase()].some((id) => {
    const manifest = `id:${id};${requestId ? `request-id:${requestId};` : ''}ts:${timestamp};`;
    const expected = Buffer.from(createHmac('sha256', secret).update(manifest).digest('hex'));
    return expected.length === digest.length && timingSafeEqual(expected, digest);
  });
}
