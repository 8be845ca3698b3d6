import {
  buildLedger,
  buildWhatsAppUrl,
  formatSignedMoney,
  formatMoney,
  formatTicketText,
  getBalance,
  getCarriedBalance,
  type LedgerEntry,
  type StoreDocument,
  type Ticket,
} from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';
import { filterDocuments } from '@/store/queries/storeQuery';

import { getMovementLabel } from './movementLabel';
import { buildLedgerQuery, type Ledger } from './useLedger';
import { useWorkspace } from '../appContext';
import { useAction } from '../useAction';
import { useStoreProfile } from '../useDocuments';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';

/** Keeps the message readable and its link short. Earlier movements become the carried balance. */
const MAX_STATEMENT_ENTRY_COUNT = 20;

/** Returns the action that opens WhatsApp with the customer's statement. */
export function useStatementSharing(customer: StoreDocument<'customers'>, ledger: Ledger) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { askConfirmation } = useFeedback();
  const profile = useStoreProfile();
  const { formatDate, getDate, getToday } = useFormat();

  /** The latest entries. When the server cannot be read, they stop at the phone's history. */
  async function readEntries(): Promise<LedgerEntry[]> {
    if (ledger.isComplete || ledger.entries.length >= MAX_STATEMENT_ENTRY_COUNT)
      return ledger.entries;
    const { documents, queries } = workspace;
    const query = buildLedgerQuery(customer);
    try {
      await queries.download(query, { limit: MAX_STATEMENT_ENTRY_COUNT });
    } catch {
      return ledger.entries;
    }
    const movements = filterDocuments(documents.getDocuments('creditMovements'), query.filters);
    return buildLedger(movements, getBalance(customer.id, documents));
  }

  function buildStatement(entries: LedgerEntry[]): Ticket {
    const balanceCents = entries[0]?.balanceCents ?? ledger.balanceCents;
    const carriedCents = getCarriedBalance(entries, balanceCents);
    const carriedRow = {
      label: t('customers.statement.carried'),
      value: formatMoney(carriedCents),
    };
    const movementRows = [...entries].reverse().map(({ movement }) => ({
      label: `${formatDate(getDate(movement.createdAtMs), t('common.dayPattern'))} · ${getMovementLabel(t, movement)}`,
      value: formatSignedMoney(movement.deltaCents),
    }));
    const totalRow = {
      label: t(balanceCents < 0 ? 'customers.statement.inFavor' : 'customers.statement.owes'),
      value: formatMoney(Math.abs(balanceCents)),
    };
    return {
      title: profile.name,
      subtitle: t('customers.statement.subtitle', {
        name: customer.name,
        date: formatDate(getToday()),
      }),
      sections: [carriedCents === 0 ? movementRows : [carriedRow, ...movementRows], [totalRow]],
      footer: t('customers.statement.footer'),
    };
  }

  return useAction(async () => {
    const entries = (await readEntries()).slice(0, MAX_STATEMENT_ENTRY_COUNT);
    const isConfirmed =
      entries.length > 0 ||
      (await askConfirmation({
        title: t('customers.statement.incompleteTitle'),
        message: t('customers.statement.incompleteMessage'),
        confirmLabel: t('customers.statement.sendBalance'),
      }));
    if (!isConfirmed) return;
    const text = formatTicketText(buildStatement(entries));
    await workspace.services.sharing.openUrl(buildWhatsAppUrl(customer.phoneNumber, text));
  });
}
