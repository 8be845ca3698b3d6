import { formatMoney, type StoreDocument } from '@marchante/domain';

import { Column } from '@/components/atoms/Stack';
import { Notice } from '@/components/molecules/Notice';
import { useSaleRefunds } from '@/hooks/terminals/useSaleRefunds';
import { useTranslation } from '@/i18n/useTranslation';

import { RefundButton, type RefundButtonProps } from './RefundButton';

function ChargeRefund(refund: RefundButtonProps) {
  const { t } = useTranslation();
  const { refundedCents } = refund.charge;
  const owedCents = refund.refundTotalCents - refundedCents;
  if (owedCents > 0)
    return (
      <Column gap="sm">
        <Notice
          tone="warning"
          title={t('terminals.refund.owedTitle')}
          message={t('terminals.refund.owedMessage', { amount: formatMoney(owedCents) })}
        />
        <RefundButton {...refund} />
      </Column>
    );
  if (refundedCents === 0) return null;
  return (
    <Notice
      tone="success"
      message={t('terminals.refund.refunded', { amount: formatMoney(refundedCents) })}
    />
  );
}

/** Offers the refund that a void or return owes to a card that was charged on a Point. */
export function TerminalRefundNotice({ sale }: { sale: StoreDocument<'sales'> }) {
  return useSaleRefunds(sale).map((refund) => <ChargeRefund key={refund.charge.id} {...refund} />);
}
