import {
  calculateLayawayBalance,
  formatMoneyInput,
  getCollectedAmount,
  getLocalDateTime,
  listCentsByMethod,
  type PaymentMethod,
  type StoreDocument,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { formatCsv } from './csv';
import type { StoreQuery } from '../queries/storeQuery';
import type { Workspace } from '../Workspace';

interface LayawayMovement {
  type: 'downPayment' | 'instalment' | 'refund' | 'kept';
  memberId: string;
  createdAtMs: number;
  method?: PaymentMethod;
  /** Negative for a refund. */
  collectedCents?: number;
  keptCents?: number;
}

export function buildAllLayawaysQuery(workspace: Workspace): StoreQuery<'layaways'> {
  return { collection: 'layaways', oldestMs: workspace.getProfile().createdAtMs };
}

function listMovements(layaway: StoreDocument<'layaways'>): LayawayMovement[] {
  const { instalments, close, cancellation } = layaway;
  const payments = instalments.map((instalment): LayawayMovement => ({
    type: instalment.itemId === instalments[0]?.itemId ? 'downPayment' : 'instalment',
    memberId: instalment.memberId,
    createdAtMs: instalment.paidAtMs,
    method: instalment.method,
    collectedCents: getCollectedAmount(instalment) + (instalment.excessCents ?? 0),
  }));
  if (!close || !cancellation) return payments;

  const author = { memberId: close.memberId, createdAtMs: close.closedAtMs };
  const { refunds, keptCents } = cancellation;
  return [
    ...payments,
    ...listCentsByMethod(refunds).map(({ method, amountCents }) => ({
      ...author,
      type: 'refund' as const,
      method,
      collectedCents: -amountCents,
    })),
    ...(keptCents > 0 ? [{ ...author, type: 'kept' as const, keptCents }] : []),
  ];
}

/** One row per movement of money. A layaway's own amounts stand on its first row only, so that columns can be summed. */
export async function exportLayaways(workspace: Workspace, t: TFunction): Promise<string> {
  const { documents } = workspace;
  const { timezone } = workspace.getProfile();
  const layaways = await workspace.readDocuments(buildAllLayawaysQuery(workspace));
  layaways.sort((first, second) => first.createdAtMs - second.createdAtMs);
  const records = layaways.flatMap((layaway) =>
    listMovements(layaway).map((movement, index) => ({
      ...movement,
      layaway,
      isFirstRow: index === 0,
    })),
  );
  const formatAmount = (cents: number | undefined) =>
    cents === undefined ? null : formatMoneyInput(cents);
  const formatTime = (timestampMs: number) =>
    getLocalDateTime({ timestampMs, timezone }).slice(0, 16).replace('T', ' ');

  const headers = t('layaways.export.columns', { returnObjects: true });
  return formatCsv(records, [
    [headers.receiptNumber, ({ layaway }) => layaway.receiptNumber],
    [
      headers.customer,
      ({ layaway }) => documents.getDocument('customers', layaway.customerId)?.name,
    ],
    [headers.status, ({ layaway }) => t(`layaways.status.${layaway.status}`)],
    [t('layaways.dueDate'), ({ layaway }) => layaway.dueDate],
    [headers.date, ({ createdAtMs }) => formatTime(createdAtMs)],
    [headers.movement, ({ type }) => t(`layaways.export.movements.${type}`)],
    [headers.method, ({ method }) => method && t(`common.paymentMethods.${method}`)],
    [headers.member, ({ memberId }) => documents.getDocument('members', memberId)?.displayName],
    [headers.collected, ({ collectedCents }) => formatAmount(collectedCents)],
    [t('layaways.cancellation.kept'), ({ keptCents }) => formatAmount(keptCents)],
    [
      t('common.total'),
      ({ layaway, isFirstRow }) => (isFirstRow ? formatMoneyInput(layaway.totalCents) : null),
    ],
    [
      t('layaways.balance'),
      ({ layaway, isFirstRow }) =>
        isFirstRow ? formatMoneyInput(calculateLayawayBalance(layaway)) : null,
    ],
    [
      headers.goods,
      ({ layaway, isFirstRow }) =>
        isFirstRow ? layaway.lines.map(({ name }) => name).join(' + ') : null,
    ],
  ]);
}
