import { formatMoney } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { useCart } from '@/hooks/checkout/useCart';
import { useExchangedReturn } from '@/hooks/sales/useSaleReturns';

interface ExchangeNoticeProps {
  /** The cart's. */
  saleId: string;
  totalCents: number;
}

/** The cash that changes hands when the cart replaces returned goods. Renders nothing for any other cart. */
export function ExchangeNotice({ saleId, totalCents }: ExchangeNoticeProps) {
  const { t } = useTranslation();
  const saleReturn = useExchangedReturn(saleId);
  const clearCart = useCart((state) => state.clearCart);
  const refundCents = saleReturn?.refunds.cash;
  if (!saleReturn || !refundCents) return null;

  function describeNextStep(differenceCents: number): string {
    if (totalCents === 0) return t('sales.exchange.empty');
    if (differenceCents === 0) return t('sales.exchange.even');
    const amount = formatMoney(Math.abs(differenceCents));
    return t(differenceCents > 0 ? 'sales.exchange.collect' : 'sales.exchange.refund', { amount });
  }

  return (
    <Notice
      tone="accent"
      icon="swap-horizontal"
      title={t('sales.exchange.title', {
        receiptNumber: saleReturn.receiptNumber,
        amount: formatMoney(refundCents),
      })}
      message={describeNextStep(totalCents - refundCents)}
      action={
        totalCents === 0 ? { label: t('sales.exchange.dismiss'), onPress: clearCart } : undefined
      }
    />
  );
}
