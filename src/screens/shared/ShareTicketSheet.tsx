import type { Ticket } from '@marchante/domain';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/organisms/Sheet';
import { useTicketSharing } from '@/hooks/useTicketSharing';
import { useTranslation } from '@/i18n/useTranslation';

interface ShareTicketSheetProps {
  ticket: Ticket;
  /** Without an extension. */
  fileName: string;
  onClose(): void;
}

/** Shares a ticket as text or as a PDF. */
export function ShareTicketSheet({ ticket, fileName, onClose }: ShareTicketSheetProps) {
  const { t } = useTranslation();
  const { shareText, sharePdf } = useTicketSharing(ticket, fileName);

  function shareTicket(share: () => Promise<void>): void {
    onClose();
    void share();
  }

  return (
    <Sheet title={t('common.share')} onClose={onClose}>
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
  );
}
