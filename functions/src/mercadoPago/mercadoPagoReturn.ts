import { APP_RETURN_URL } from '@marchante/domain';
import { onRequest } from 'firebase-functions/https';

import { finishConnection } from '../terminals/accountConnection';
import { terminalSecrets } from '../terminals/sellerAccount';

/**
 * Where Mercado Pago sends the browser after a checkout or an account authorization. It needs an https
 * address, so this forwards to the app, which then reads the result from the server.
 */
export const mercadoPagoReturn = onRequest(
  { secrets: terminalSecrets },
  async ({ query: { code, state } }, response) => {
    if (typeof code === 'string' && typeof state === 'string')
      await finishConnection({ code, state }).catch((error: unknown) =>
        console.warn('The account authorization failed', error),
      );
    response.redirect(APP_RETURN_URL);
  },
);
