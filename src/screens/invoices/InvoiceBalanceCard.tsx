import {
  formatMoney,
  getComplementAmount,
  type ComplementContent,
  type Invoice,
  type InvoiceDeferral,
} from '@marchante/domain';

import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { ValueRow } from '@/components/molecules/ValueRow';
import { useTranslation } from '@/i18n/useTranslation';

function DeferralBalance({ paidCents, balanceCents }: InvoiceDeferral) {
  const { t } = useTranslation();
  return (
    <Card>
      <ValueRow label={t('invoices.deferral.paid')} value={formatMoney(paidCents)} />
      <ValueRow label={t('invoices.deferral.balance')} value={formatMoney(balanceCents)} />
      {balanceCents > 0 && (
        <Text variant="caption" color="secondary">
          {t('invoices.deferral.hint')}
        </Text>
      )}
    </Card>
  );
}

function ComplementBalance({ content }: { content: ComplementContent }) {
  const { t } = useTranslation();
  const { previousBalanceCents } = content;
  return (
    <Card>
      <ValueRow
        label={t('invoices.complement.previousBalance')}
        value={formatMoney(previousBalanceCents)}
      />
      <ValueRow
        label={t('invoices.complement.remainingBalance')}
        value={formatMoney(previousBalanceCents - getComplementAmount(content))}
      />
    </Card>
  );
}

/** What a valid deferred invoice has been paid, or what a complement's payment left of it. */
export function InvoiceBalanceCard({
  invoice: { content, deferral, status },
}: {
  invoice: Invoice;
}) {
  if (content.kind === 'complement') return <ComplementBalance content={content} />;
  return deferral && status === 'stamped' ? <DeferralBalance {...deferral} /> : null;
}
