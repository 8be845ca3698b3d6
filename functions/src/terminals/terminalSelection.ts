import { AppError } from '@marchante/domain';
import { z } from 'zod';

import { writeProfileTerminal } from './accountConnection';
import { readSellerAccount, terminalSecrets, type SellerAccount } from './sellerAccount';
import { isRefusal, readAllPages, requestMercadoPago } from '../mercadoPago/client';
import { defineCallable } from '../shared/defineCallable';
import { firestore } from '../shared/firebase';

const OPTIONS = { secrets: terminalSecrets };

/** The operating mode in which a terminal accepts orders. */
const ORDER_MODE = 'PDV';

const terminalPageSchema = z
  .object({
    data: z.object({
      terminals: z.array(z.object({ id: z.string(), operating_mode: z.string() })),
    }),
    paging: z.object({ total: z.int() }).optional(),
  })
  .transform(({ data, paging }) => ({ rows: data.terminals, total: paging?.total ?? 0 }));

function readTerminals({ accessToken }: SellerAccount) {
  return readAllPages((offset) =>
    requestMercadoPago({
      method: 'GET',
      path: '/terminals/v1/list',
      accessToken,
      query: { limit: '50', offset: String(offset) },
      responseSchema: terminalPageSchema,
    }),
  ).catch((cause: unknown) => {
    throw isRefusal(cause, 401) ? new AppError('terminal_account_missing', { cause }) : cause;
  });
}

export const listTerminals = defineCallable(
  'listTerminals',
  async (_input, { storeId }) => {
    const terminals = await readTerminals(await readSellerAccount(storeId));
    return { terminalIds: terminals.map(({ id }) => id) };
  },
  OPTIONS,
);

export const selectTerminal = defineCallable(
  'selectTerminal',
  async ({ terminalId }, { storeId }) => {
    const account = await readSellerAccount(storeId);
    const terminal = (await readTerminals(account)).find(({ id }) => id === terminalId);
    if (!terminal) throw new AppError('not_found');

    const needsRestart = terminal.operating_mode !== ORDER_MODE;
    if (needsRestart)
      await requestMercadoPago({
        method: 'PATCH',
        path: '/terminals/v1/setup',
        accessToken: account.accessToken,
        body: { terminals: [{ id: terminalId, operating_mode: ORDER_MODE }] },
        responseSchema: z.unknown(),
      }).catch((cause: unknown) => {
        throw isRefusal(cause) ? new AppError('terminal_setup_refused', { cause }) : cause;
      });
    await firestore.runTransaction(async (transaction) =>
      writeProfileTerminal(transaction, storeId, { terminalId }),
    );
    return { needsRestart };
  },
  OPTIONS,
);
