import { formatMoney, isCartEmpty, type Cart } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/organisms/Sheet';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useCartProgress } from '@/hooks/payment/useCartProgress';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

export function HeldCartsSheet() {
  const { t } = useTranslation();
  const { closeSheet, holdSale } = useCheckoutActions();
  const heldCarts = useCart((state) => state.heldCarts);
  const hasCurrentSale = useCart(({ cart }) => !isCartEmpty(cart));
  return (
    <Sheet
      title={t('checkout.held.title')}
      subtitle={t(hasCurrentSale ? 'checkout.held.swapHint' : 'checkout.held.resumeHint')}
      onClose={closeSheet}
    >
      <RowGroup>
        {heldCarts.map((heldCart) => (
          <HeldCartRow key={heldCart.cart.saleId} {...heldCart} />
        ))}
      </RowGroup>
      {hasCurrentSale && <Button icon="pause" label={t('checkout.held.hold')} onPress={holdSale} />}
    </Sheet>
  );
}

function HeldCartRow({ cart, heldAtMs }: { cart: Cart; heldAtMs: number }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { closeSheet } = useCheckoutActions();
  const resumeCart = useCart((state) => state.resumeCart);
  const customer = useDocument('customers', cart.customerId);
  const { totalCents, remainingCents, payments } = useCartProgress(cart);
  const exchangeName =
    cart.exchange && t('sales.exchange.name', { receiptNumber: cart.exchange.receiptNumber });
  const names = [exchangeName, ...cart.lines.map((line) => line.name)].filter(Boolean);
  const paid =
    payments.length > 0 &&
    t('payment.held.paid', {
      amount: formatMoney(totalCents - remainingCents),
      total: formatMoney(totalCents),
    });

  function resumeSale(): void {
    resumeCart(cart);
    closeSheet();
  }

  return (
    <ListRow
      hasChevron
      title={names.join(', ') || t('payment.held.noLines')}
      subtitle={[[customer?.name, formatDayAndTime(heldAtMs)].filter(Boolean).join(' · '), paid]
        .filter(Boolean)
        .join('\n')}
      value={formatMoney(Math.abs(remainingCents))}
      detail={
        paid ? t(remainingCents < 0 ? 'payment.held.overpaid' : 'payment.held.owed') : undefined
      }
      onPress={resumeSale}
    />
  );
}
