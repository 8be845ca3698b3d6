import type { OutboxItem } from '@marchante/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PairedPrinter } from '@/store/preferencesStore';
import {
  buildRepricedLabel,
  getAutomaticTicket,
  movesDrawerCash,
  type AutomaticTicket,
} from '@/store/printing/automaticPrinting';

import { usePrinterActions } from './usePairedPrinter';
import { useWorkspace } from '../appContext';

/** Follows the actions saved on this phone. It opens the drawer, prints labels, and returns the other due tickets. */
export function useAutomaticTickets(printer: PairedPrinter) {
  const workspace = useWorkspace();
  const { openDrawer, sendTickets } = usePrinterActions();
  const [dueTickets, setDueTickets] = useState<AutomaticTicket[]>([]);

  const handleItem = useEffectEvent(async (item: OutboxItem) => {
    if (printer.opensDrawer && movesDrawerCash(item, workspace)) void openDrawer();
    const ticket = getAutomaticTicket(item, printer);
    if (ticket) setDueTickets((tickets) => [...tickets, ticket]);
    const label = printer.printsLabels && (await buildRepricedLabel(item, workspace));
    if (label) await sendTickets([label]);
  });

  useEffect(
    () =>
      workspace.subscribeToPendingItems(({ queued }) => {
        // The retry of a rejected item is not a new action.
        const newItems = queued.filter(({ originalId }) => !originalId);
        // The listener runs inside the save, which printing must neither delay nor fail.
        for (const item of newItems) setTimeout(() => handleItem(item));
      }),
    [workspace],
  );

  return {
    dueTickets,
    removeTicket: (ticket: AutomaticTicket) =>
      setDueTickets((tickets) => tickets.filter((dueTicket) => dueTicket !== ticket)),
  };
}
