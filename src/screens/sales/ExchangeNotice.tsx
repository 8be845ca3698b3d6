import { calculateCartTotal, formatMoney, type CartExchange } from '@marchante/domain';

import { Notice } from '@/components/molecules/Notice';
import { useCart } from '@/hooks/checkout/useCart';
import { useExchangeRemoval } from '@/hooks/checkout/useExchangeRemoval';
import { useTranslation } from '@/i18n/useTranslation';

/** The difference between the cart and the goods that it replaces. Renders nothing for any other cart. */
export function ExchangeNotice() {
  const exchange = useCart(({ cart }) => cart.exchange);
  return exchange ? <ExchangeDifference exchange={exchange} /> : null;
}

function ExchangeDifference({ exchange }: { exchange: CartExchange }) {
  const { t } = useTranslation();
  const totalCents = useCart(({ cart }) => calculateCartTotal(cart));
  const removeExchange = useExchangeRemoval();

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
      title={t('sales.exchange.title', { amount: formatMoney(exchange.totalCents) })}
      message={describeNextStep(totalCents - exchange.totalCents)}
      action={{ label: t('common.remove'), onPress: () => removeExchange(exchange) }}
    />
  );
}
