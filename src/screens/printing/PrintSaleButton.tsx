import type { StoreDocument } from '@marchante/domain';

import { IconButton } from '@/components/atoms/IconButton';
import { useSaleTicket } from '@/hooks/payment/useSaleTicket';
import { useTicketPrinting } from '@/hooks/printing/useTicketPrinting';
import { useTranslation } from '@/i18n/useTranslation';

export function PrintSaleButton({ sale }: { sale: StoreDocument<'sales'> }) {
  const { t } = useTranslation();
  const ticket = useSaleTicket(sale);
  const { printTickets, isPrinting } = useTicketPrinting();
  return (
    <IconButton
      icon="printer-outline"
      label={t('common.print')}
      disabled={isPrinting}
      onPress={() => printTickets([ticket])}
    />
  );
}
