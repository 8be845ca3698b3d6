import type { Ticket } from '@marchante/domain';

import type { PrinterLink } from './PrinterLink';
import type { PairedPrinter } from '../preferencesStore';

/** After this delay, the drawer could open unattended. */
const MAX_DRAWER_DELAY_MS = 10_000;

/** The encoder is large, so only a phone that prints loads it. */
const loadEscPos = () => import('./escPos');

export interface PrintFailure {
  error: unknown;
  /** The ticket that failed and those after it. */
  unprintedTickets: readonly Ticket[];
}

/** Sends one ticket at a time, so that a receipt does not wait for a long run of labels. Never rejects. */
export async function printOnPrinter(
  link: PrinterLink,
  { deviceId, paperWidthMm }: PairedPrinter,
  tickets: readonly Ticket[],
): Promise<PrintFailure | undefined> {
  for (const [index, ticket] of tickets.entries()) {
    try {
      const { encodeTicket } = await loadEscPos();
      await link.send(deviceId, encodeTicket(ticket, paperWidthMm));
    } catch (error) {
      return { error, unprintedTickets: tickets.slice(index) };
    }
  }
  return undefined;
}

export async function openCashDrawer(link: PrinterLink, { deviceId }: PairedPrinter) {
  const { encodeDrawerPulse } = await loadEscPos();
  await link.send(deviceId, encodeDrawerPulse(), MAX_DRAWER_DELAY_MS);
}
