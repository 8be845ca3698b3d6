import { buildTicketPage, type Ticket } from '@marchante/domain';

import { usePairedPrinter, usePrinterActions } from './usePairedPrinter';
import { useServices } from '../appContext';
import { useAction } from '../useAction';
import { useStoreProfile } from '../useDocuments';

/**
 * Prints tickets, each on its own piece of paper: on the phone's paired printer, or else through the system's print
 * service. A failure shows as a toast.
 */
export function useTicketPrinting() {
  const { sharing } = useServices();
  const { paperWidthMm } = useStoreProfile();
  const printer = usePairedPrinter();
  const { sendTickets } = usePrinterActions();
  const { run, isRunning } = useAction((tickets: readonly Ticket[]) =>
    printer ? sendTickets(tickets) : sharing.print(buildTicketPage(tickets, paperWidthMm)),
  );
  return { printTickets: run, isPrinting: isRunning };
}
