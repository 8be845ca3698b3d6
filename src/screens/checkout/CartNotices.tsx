import { formatMoney, getPricedCart, sumDiscounts, sumPayments } from '@marchante/domain';
import { memo } from 'react';

import { Notice } from '@/components/molecules/Notice';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

import { ExchangeNotice } from '../sales/ExchangeNotice';
import { ImpossibleDateNotice } from '../sync/ImpossibleDateNotice';
import { OwedRefundNotice } from '../terminals/OwedRefundNotice';
import { UnattachedChargeNotice } from '../terminals/UnattachedChargeNotice';

export const CartNotices = memo(function CartNotices() {
  const { t } = useTranslation();
  const hasSaveFailed = useCart((state) => state.hasSaveFailed);
  const paidCents = useCart(({ cart, isCommitting }) =>
    isCommitting ? 0 : sumPayments(cart.payments),
  );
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
      <SaleDiscountNotice />
    </>
  );
});

/** Without the permission, which can be revoked during a sale, the discount can only be removed. */
function SaleDiscountNotice() {
  const { t } = useTranslation();
  const { openSheet } = useCheckoutActions();
  const canDiscount = usePermission('applyDiscounts');
  const updateCart = useCart((state) => state.updateCart);
  const discountCents = useCart(({ cart }) => sumDiscounts(getPricedCart(cart).lines, 'sale'));
  if (discountCents === 0) return null;

  const removeDiscount = () => updateCart((cart) => ({ ...cart, discount: null }));
  return (
    <Notice
      tone="success"
      icon="sale-outline"
      message={`${t('checkout.discount.sale')}: ${formatMoney(discountCents)}`}
      action={
        canDiscount
          ? { label: t('common.edit'), onPress: () => openSheet({ type: 'discount' }) }
          : { label: t('common.remove'), onPress: removeDiscount }
      }
    />
  );
}
