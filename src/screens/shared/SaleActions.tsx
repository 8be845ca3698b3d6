import type { StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { useSaleTicket } from '@/hooks/payment/useSaleTicket';
import { useTicketSharing } from '@/hooks/useTicketSharing';
import { useTranslation } from '@/i18n/useTranslation';

import { ShareTicketSheet } from './ShareTicketSheet';
import { InvoiceButton } from '../invoices/InvoiceButton';

/** Shares, prints or invoices a sale. */
export function SaleActions({ sale }: { sale: StoreDocument<'sales'> }) {
  const { t } = useTranslation();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const ticket = useSaleTicket(sale);
  const { printTicket, isPrinting } = useTicketSharing(ticket, sale.receiptNumber);

  return (
    <Row align="stretch">
      <Button
        fill
        variant="secondary"
        size="compact"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => setIsChoosingFormat(true)}
      />
      <Button
        fill
        variant="secondary"
        size="compact"
        icon="printer-outline"
        label={t('common.print')}
        isLoading={isPrinting}
        onPress={printTicket}
      />
      <InvoiceButton fill sale={sale} />
      {isChoosingFormat && (
        <ShareTicketSheet
          ticket={ticket}
          fileName={sale.receiptNumber}
          onClose={() => setIsChoosingFormat(false)}
        />
      )}
    </Row>
  );
}
