import {
  buildWhatsAppUrl,
  formatSignedMoney,
  formatMoney,
  formatTicketText,
  getCarriedBalance,
  type StoreDocument,
  type Ticket,
} from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { getMovementLabel } from './movementLabel';
import type { Ledger } from './useLedger';
import { useServices } from '../appContext';
import { useAction } from '../useAction';
import { useStoreProfile } from '../useDocuments';
import { useFormat } from '../useFormat';

/** Keeps the message readable and its link short. Earlier movements become the carried balance. */
const MAX_STATEMENT_ENTRY_COUNT = 20;

/** Returns the action that opens WhatsApp with the customer's statement. */
export function useStatementSharing(customer: StoreDocument<'customers'>, ledger: Ledger) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const profile = useStoreProfile();
  const { formatDate, getDate, getToday } = useFormat();

  function buildStatement(): Ticket {
    const { balanceCents } = ledger;
    const entries = ledger.entries.slice(0, MAX_STATEMENT_ENTRY_COUNT);
    const carriedCents = getCarriedBalance(entries, balanceCents);
    const carriedRow = {
      label: t('customers.statement.carried'),
      value: formatMoney(carriedCents),
    };
    const movementRows = entries.reverse().map(({ movement }) => ({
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

  return useAction(() =>
    sharing.openUrl(buildWhatsAppUrl(customer.phoneNumber, formatTicketText(buildStatement()))),
  ).run;
}
