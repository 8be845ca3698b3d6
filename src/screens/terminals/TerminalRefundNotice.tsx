import { formatMoney, type StoreDocument } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/atoms/Stack';
import { Notice } from '@/components/molecules/Notice';
import { useSaleRefund } from '@/hooks/terminals/useSaleRefund';

import { RefundButton } from './RefundButton';

type Sale = StoreDocument<'sales'>;

function ChargeRefund({ sale, chargeId }: { sale: Sale; chargeId: string }) {
  const { t } = useTranslation();
  const refund = useSaleRefund(sale, chargeId);
  if (!refund) return null;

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

/** Offers the refund that a void or return of a Point sale owes to the customer's card. */
export function TerminalRefundNotice({ sale }: { sale: Sale }) {
  return sale.payments.map(
    ({ chargeId }) => chargeId && <ChargeRefund key={chargeId} sale={sale} chargeId={chargeId} />,
  );
}
