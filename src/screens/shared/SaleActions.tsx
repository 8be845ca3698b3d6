import type { StoreDocument } from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Row } from '@/components/atoms/Stack';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/organisms/Sheet';
import { useSaleTicket } from '@/hooks/payment/useSaleTicket';
import { useTicketSharing } from '@/hooks/useTicketSharing';

import { InvoiceButton } from '../invoices/InvoiceButton';

/** Shares, prints or invoices a sale. */
export function SaleActions({ sale }: { sale: StoreDocument<'sales'> }) {
  const { t } = useTranslation();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const { shareText, sharePdf, printTicket } = useTicketSharing(
    useSaleTicket(sale),
    sale.receiptNumber,
  );

  function shareTicket(share: () => Promise<void>): void {
    setIsChoosingFormat(false);
    void share();
  }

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
        onPress={printTicket}
      />
      <InvoiceButton fill sale={sale} />
      {isChoosingFormat && (
        <Sheet title={t('payment.receipt.shareTitle')} onClose={() => setIsChoosingFormat(false)}>
          <RowGroup>
            <ListRow
              leading={<IconTile icon="message-text-outline" tone="success" />}
              title={t('payment.receipt.shareText')}
              onPress={() => shareTicket(shareText)}
            />
            <ListRow
              leading={<IconTile icon="file-document-outline" tone="danger" />}
              title={t('payment.receipt.sharePdf')}
              onPress={() => shareTicket(sharePdf)}
            />
          </RowGroup>
        </Sheet>
      )}
    </Row>
  );
}
