import { formatMoney, isOrderOpen } from '@marchante/domain';

import { Notice } from '@/components/molecules/Notice';
import { useUnresolvedCharges } from '@/hooks/terminals/useSaleCharges';
import { useTranslation } from '@/i18n/useTranslation';

/** Warns while a cart's cancelled or dismissed charge can still take the card. */
export function OpenOrderNotice({ saleId }: { saleId: string }) {
  const { t } = useTranslation();
  const charge = useUnresolvedCharges().find(
    (candidate) => candidate.cartSaleId === saleId && isOrderOpen(candidate),
  );
  if (!charge) return null;
  return (
    <Notice
      tone="warning"
      message={t('payment.charge.stillOpen', { amount: formatMoney(charge.amountCents) })}
    />
  );
}
