import { buildTicketPage, type Ticket } from '@marchante/domain';

import { useServices } from '../appContext';
import { useAction } from '../useAction';
import { useStoreProfile } from '../useDocuments';

/** Prints tickets at the store's paper width, each on its own piece of paper. A failure shows as a toast. */
export function useTicketPrinting() {
  const { sharing } = useServices();
  const { paperWidthMm } = useStoreProfile();
  const { run, isRunning } = useAction((tickets: readonly Ticket[]) =>
    sharing.print(buildTicketPage(tickets, paperWidthMm)),
  );
  return { printTickets: run, isPrinting: isRunning };
}
