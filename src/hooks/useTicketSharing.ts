import { buildTicketPage, formatTicketText, type Ticket } from '@marchante/domain';

import { useServices } from './appContext';
import { useTicketPrinting } from './printing/useTicketPrinting';
import { useAction } from './useAction';
import { useStoreProfile } from './useDocuments';

/** Shares or prints a ticket. A PDF has the store's paper width, and `fileName` has no extension. */
export function useTicketSharing(ticket: Ticket, fileName: string) {
  const { sharing } = useServices();
  const { paperWidthMm } = useStoreProfile();
  const { printTickets, isPrinting } = useTicketPrinting();
  return {
    shareText: useAction(() => sharing.shareText(formatTicketText(ticket))).run,
    sharePdf: useAction(() =>
      sharing.sharePdf({ ...buildTicketPage(ticket, paperWidthMm), fileName: `${fileName}.pdf` }),
    ).run,
    printTicket: () => printTickets([ticket]),
    isPrinting,
  };
}
