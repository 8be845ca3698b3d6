import { toInvoicedSale } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { useLayawayMessages, useLayawayTicket } from '@/hooks/layaways/useLayawayTicket';
import { useTicketPrinting } from '@/hooks/printing/useTicketPrinting';
import { useTranslation } from '@/i18n/useTranslation';

import type { LayawayProps } from './LayawayLoader';
import { InvoiceButton } from '../invoices/InvoiceButton';

/** Sends or prints a layaway's receipt, or invoices it. A delivered one is invoiced from its sale. */
export function LayawayTicketActions({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const ticket = useLayawayTicket(layaway);
  const { sendReceipt } = useLayawayMessages(layaway);
  const { printTickets, isPrinting } = useTicketPrinting();
  return (
    <Row align="stretch">
      <Button
        fill
        variant="secondary"
        size="compact"
        icon="whatsapp"
        label={t('layaways.receipt.send')}
        onPress={sendReceipt}
      />
      <Button
        fill
        variant="secondary"
        size="compact"
        icon="printer-outline"
        label={t('common.print')}
        isLoading={isPrinting}
        onPress={() => printTickets([ticket])}
      />
      {layaway.status !== 'delivered' && <InvoiceButton fill sale={toInvoicedSale(layaway)} />}
    </Row>
  );
}
