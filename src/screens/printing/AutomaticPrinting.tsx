import type { StoreDocument, Ticket } from '@marchante/domain';
import { useEffect, useEffectEvent } from 'react';

import { useLayawayTicket } from '@/hooks/layaways/useLayawayTicket';
import { useSaleTicket } from '@/hooks/payment/useSaleTicket';
import { useAutomaticTickets } from '@/hooks/printing/useAutomaticTickets';
import {
  usePairedPrinter,
  usePrinterActions,
  type PairedPrinter,
} from '@/hooks/printing/usePairedPrinter';
import { useShiftActivity } from '@/hooks/shifts/useShiftActivity';
import { useShiftTicket } from '@/hooks/shifts/useShiftTickets';
import { useDocument } from '@/hooks/useDocuments';

interface JobProps {
  onSent(): void;
}

/**
 * Prints receipts and closes as they are saved, whatever screen is open. It shows nothing: a job is a component so
 * that it builds its ticket with the same hook as the screens.
 */
export function AutomaticPrinting() {
  const printer = usePairedPrinter();
  return printer && <DueJobs printer={printer} />;
}

const JOBS = { sales: SaleJob, layaways: LayawayJob, shifts: ShiftJob };

function DueJobs({ printer }: { printer: PairedPrinter }) {
  const { dueTickets, removeTicket } = useAutomaticTickets(printer);
  return dueTickets.map((ticket) => {
    const Job = JOBS[ticket.collection];
    return <Job key={ticket.id} id={ticket.id} onSent={() => removeTicket(ticket)} />;
  });
}

function SaleJob({ id, onSent }: JobProps & { id: string }) {
  const sale = useDocument('sales', id);
  return sale && <ReceiptJob sale={sale} onSent={onSent} />;
}

function LayawayJob({ id, onSent }: JobProps & { id: string }) {
  const layaway = useDocument('layaways', id);
  return layaway && <LayawayReceiptJob layaway={layaway} onSent={onSent} />;
}

function ShiftJob({ id, onSent }: JobProps & { id: string }) {
  const shift = useDocument('shifts', id);
  return shift && <CloseJob shift={shift} onSent={onSent} />;
}

function ReceiptJob({ sale, onSent }: JobProps & { sale: StoreDocument<'sales'> }) {
  return <TicketJob ticket={useSaleTicket(sale)} onSent={onSent} />;
}

function LayawayReceiptJob({ layaway, onSent }: JobProps & { layaway: StoreDocument<'layaways'> }) {
  return <TicketJob ticket={useLayawayTicket(layaway)} onSent={onSent} />;
}

function CloseJob({ shift, onSent }: JobProps & { shift: StoreDocument<'shifts'> }) {
  const ticket = useShiftTicket(shift);
  const { isLoading } = useShiftActivity(shift);
  return !isLoading && <TicketJob ticket={ticket} onSent={onSent} />;
}

function TicketJob({ ticket, onSent }: JobProps & { ticket: Ticket }) {
  const { sendTickets } = usePrinterActions();
  const sendTicket = useEffectEvent(() => {
    void sendTickets([ticket]);
    onSent();
  });
  useEffect(() => sendTicket(), []);
  return null;
}
