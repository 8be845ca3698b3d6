import { PROFILE_ID } from '@marchante/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { CLIENT_ID, TERMINAL_IDS } from './settings';
import { getFunctionsUrl, type Ports } from '../../ports';
import { connectAdmin } from '../../seed/publishStore';

export const getMercadoPagoUrl = (ports: Ports) =>
  `http://127.0.0.1:${ports.providers}/mercado-pago`;

/** Accepts the authorization page and follows its redirect to the functions, but not the one to the app. */
export async function authorizeAccount(authorizationUrl: string): Promise<void> {
  const { headers } = await fetch(authorizationUrl, { method: 'POST', redirect: 'manual' });
  await fetch(headers.get('location') ?? '', { redirect: 'manual' });
}

/** Gives a published store a connected account and a selected terminal, without signing anyone in. */
export async function connectTestTerminal(storeId: string, ports: Ports): Promise<void> {
  const store = connectAdmin(ports).firestore.collection('stores').doc(storeId);
  const [terminalId] = TERMINAL_IDS;
  const state = `${storeId}_test`;
  await store
    .collection('credentials')
    .doc('mercadoPagoAuthorization')
    .set({ state, expiresAtMs: Number.MAX_SAFE_INTEGER });
  const query = new URLSearchParams({
    state,
    response_type: 'code',
    platform_id: 'mp',
    client_id: CLIENT_ID,
    redirect_uri: `${getFunctionsUrl('127.0.0.1', ports)}/mercadoPagoReturn`,
  });
  await authorizeAccount(`${getMercadoPagoUrl(ports)}/authorization?${query}`);
  await store
    .collection('profile')
    .doc(PROFILE_ID)
    .update({
      terminal: { terminalId },
      version: FieldValue.increment(1),
      updatedAt: FieldValue.serverTimestamp(),
    });
}
