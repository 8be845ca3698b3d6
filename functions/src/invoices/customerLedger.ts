import {
  getEarliestTimeMs,
  ZERO_CENTS,
  type CustomerLedger,
  type StoreDocument,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollectionReference, readDocument, readQuery } from '../shared/documents';

interface AccountLocation {
  storeId: string;
  customerId: string;
}

/** Reads the customer's balance, and their movements since `oldestMs`. */
async function readAccount(
  transaction: Transaction,
  { storeId, customerId }: AccountLocation,
  oldestMs: number,
) {
  const movements = await readQuery<'creditMovements'>(
    getCollectionReference(storeId, 'creditMovements')
      .where('customerId', '==', customerId)
      .where('createdAtMs', '>=', oldestMs)
      .orderBy('createdAtMs', 'desc'),
    transaction,
  );
  const balance = await readDocument(
    { storeId, collection: 'balances', id: customerId },
    transaction,
  );
  return { movements, balance };
}

export async function readLedger(
  transaction: Transaction,
  location: AccountLocation,
): Promise<CustomerLedger> {
  const { movements, balance } = await readAccount(transaction, location, 0);
  return { movements, balanceCents: balance?.balanceCents ?? ZERO_CENTS };
}

/** Reads the documents that tell whether and how `creditSales` were paid. */
export async function readDebtorAccounts(
  transaction: Transaction,
  storeId: string,
  creditSales: readonly StoreDocument<'sales'>[],
) {
  const customerIds = new Set(creditSales.flatMap((sale) => sale.customerId ?? []));
  const oldestMs = getEarliestTimeMs(creditSales);
  const accounts = await Promise.all(
    [...customerIds].map((customerId) =>
      readAccount(transaction, { storeId, customerId }, oldestMs),
    ),
  );
  return {
    balances: accounts.flatMap(({ balance }) => balance ?? []),
    creditMovements: accounts.flatMap(({ movements }) => movements),
  };
}
