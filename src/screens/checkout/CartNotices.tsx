import { formatMoney, priceCart, sumDiscounts, sumPayments } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';

import { ExchangeNotice } from '../sales/ExchangeNotice';
import { ImpossibleDateNotice } from '../sync/ImpossibleDateNotice';
import { OwedRefundNotice } from '../terminals/OwedRefundNotice';
import { UnattachedChargeNotice } from '../terminals/UnattachedChargeNotice';

export function CartNotices() {
  const { t } = useTranslation();
  const { openSheet } = useCheckoutActions();
  const hasSaveFailed = useCart((state) => state.hasSaveFailed);
  const paidCents = useCart(({ cart }) => sumPayments(cart.payments));
  const discountCents = useCart(({ cart }) => sumDiscounts(priceCart(cart).lines, 'sale'));
  return (
    <>
      <ImpossibleDateNotice />
      <UnattachedChargeNotice />
      <OwedRefundNotice />
      <ExchangeNotice />
      {hasSaveFailed && <Notice tone="danger" message={t('checkout.draftNotSaved')} />}
      {paidCents > 0 && (
        <Notice
          icon="cash-check"
          message={t('checkout.paymentsTaken', { amount: formatMoney(paidCents) })}
        />
      )}
      {discountCents > 0 && (
        <Notice
          tone="success"
          icon="sale-outline"
          message={`${t('checkout.discount.sale')}: ${formatMoney(discountCents)}`}
          action={{ label: t('common.edit'), onPress: () => openSheet({ type: 'discount' }) }}
        />
      )}
    </>
  );
}
