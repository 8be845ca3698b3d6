import { AppError, DAY_MS } from '@marchante/domain';
import { z } from 'zod';

import { requestMercadoPago } from '../mercadoPago/client';
import { clientSecret, readSetting } from '../mercadoPago/settings';
import { getStoreReference } from '../shared/documents';
import { credentialsKey, decryptCredential, encryptCredential } from '../shared/encryption';

/** The `secrets` option of a function that acts as the shop's Mercado Pago account. */
export const terminalSecrets = [credentialsKey, clientSecret];

/** Tokens last 180 days, and are renewed on their first use in the second half. */
const RENEWAL_MARGIN_MS = 90 * DAY_MS;

export interface SellerAccount {
  sellerId: string;
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

const tokenSchema = z
  .object({
    user_id: z.coerce.string(),
    access_token: z.string(),
    refresh_token: z.string(),
    expires_in: z.number(),
  })
  .transform((token): SellerAccount => ({
    sellerId: token.user_id,
    accessToken: token.access_token,
    refreshToken: token.refresh_token,
    expiresAtMs: Date.now() + token.expires_in * 1000,
  }));

/** No rule lets a client read `credentials`. */
export const getAccountReference = (storeId: string) =>
  getStoreReference(storeId).collection('credentials').doc('mercadoPago');

export const encryptAccount = (storeId: string, account: SellerAccount) => ({
  ciphertext: encryptCredential(storeId, JSON.stringify(account)),
});

export function requestToken(grant: Record<string, string>): Promise<SellerAccount> {
  return requestMercadoPago({
    method: 'POST',
    path: '/oauth/token',
    body: {
      ...grant,
      client_id: readSetting('MERCADO_PAGO_CLIENT_ID'),
      client_secret: clientSecret.value(),
    },
    responseSchema: tokenSchema,
  });
}

async function renewAccount(storeId: string, { refreshToken }: SellerAccount) {
  const account = await requestToken({ grant_type: 'refresh_token', refresh_token: refreshToken });
  await getAccountReference(storeId).update(encryptAccount(storeId, account));
  return account;
}

export async function findSellerAccount(storeId: string): Promise<SellerAccount | undefined> {
  const ciphertext: string | undefined = (await getAccountReference(storeId).get()).get(
    'ciphertext',
  );
  if (!ciphertext) return undefined;
  const account = JSON.parse(decryptCredential(storeId, ciphertext)) as SellerAccount;
  if (account.expiresAtMs - Date.now() > RENEWAL_MARGIN_MS) return account;

  // A refresh token works once, so a concurrent renewal fails while the current token is still valid.
  return renewAccount(storeId, account).catch((error: unknown) => {
    console.warn(`The token of store ${storeId} was not renewed`, error);
    return account;
  });
}

export async function readSellerAccount(storeId: string): Promise<SellerAccount> {
  const account = await findSellerAccount(storeId);
  if (!account) throw new AppError('terminal_account_missing');
  return account;
}
