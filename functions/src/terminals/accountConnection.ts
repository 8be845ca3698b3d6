import { randomUUID } from 'node:crypto';

import {
  AppError,
  idSchema,
  MINUTE_MS,
  OPEN_ORDER_STATES,
  PROFILE_ID,
  type StoreProfile,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { encryptAccount, getAccountReference, requestToken } from './sellerAccount';
import { readSetting } from '../mercadoPago/settings';
import { defineCallable } from '../shared/defineCallable';
import { getCollectionReference, getStoreReference, patchDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

const AUTHORIZATION_LIFETIME_MS = 30 * MINUTE_MS;

const getAuthorizationReference = (storeId: string) =>
  getStoreReference(storeId).collection('credentials').doc('mercadoPagoAuthorization');

export function writeProfileTerminal(
  transaction: Transaction,
  storeId: string,
  terminal: StoreProfile['terminal'],
): void {
  patchDocument(transaction, { storeId, collection: 'profile', id: PROFILE_ID }, { terminal });
}

export const startTerminalConnection = defineCallable(
  'startTerminalConnection',
  async (_input, { storeId }) => {
    const state = `${storeId}_${randomUUID()}`;
    await getAuthorizationReference(storeId).set({
      state,
      expiresAtMs: Date.now() + AUTHORIZATION_LIFETIME_MS,
    });
    const query = new URLSearchParams({
      state,
      response_type: 'code',
      platform_id: 'mp',
      client_id: readSetting('MERCADO_PAGO_CLIENT_ID'),
      redirect_uri: readSetting('MERCADO_PAGO_RETURN_URL'),
    });
    return { authorizationUrl: `${readSetting('MERCADO_PAGO_AUTHORIZATION_URL')}?${query}` };
  },
);

/** Exchanges an OAuth code for the shop's tokens. `state` works once, for the store that asked for it. */
export async function finishConnection({ code, state }: { code: string; state: string }) {
  const storeId = idSchema.parse(state.split('_')[0]);
  await firestore.runTransaction(async (transaction) => {
    const authorization = await transaction.get(getAuthorizationReference(storeId));
    if (authorization.get('state') !== state || authorization.get('expiresAtMs') < Date.now())
      throw new Error(`state is unknown or expired for store ${storeId}`);
    transaction.delete(authorization.ref);
  });

  const account = await requestToken({
    grant_type: 'authorization_code',
    code,
    redirect_uri: readSetting('MERCADO_PAGO_RETURN_URL'),
  });
  await firestore.runTransaction(async (transaction) => {
    transaction.set(getAccountReference(storeId), encryptAccount(storeId, account));
    writeProfileTerminal(transaction, storeId, { terminalId: null });
  });
}

export const disconnectTerminalAccount = defineCallable(
  'disconnectTerminalAccount',
  async (_input, { storeId }) => {
    await firestore.runTransaction(async (transaction) => {
      // Without the token, a late approval of an open order could not be read.
      const openCharges = await transaction.get(
        getCollectionReference(storeId, 'payments').where('orderState', 'in', OPEN_ORDER_STATES),
      );
      if (!openCharges.empty) throw new AppError('charge_in_progress');
      transaction.delete(getAccountReference(storeId));
      writeProfileTerminal(transaction, storeId, null);
    });
    return {};
  },
);
