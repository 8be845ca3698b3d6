import {
  formatCfdiUse,
  formatPaymentForm,
  formatTaxRegime,
  type StoreDocument,
} from '@marchante/domain';

import { Card } from '@/components/atoms/Card';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

type Fact = [label: string, value: string];

/** The fiscal data of an invoice. Each value can be selected and copied. */
export function InvoiceFacts({ invoice }: { invoice: StoreDocument<'invoices'> }) {
  const { t } = useTranslation();
  const { formatDateAndTime } = useFormat();
  const { formatPeriod } = useInvoiceText();
  const { content, stamp, cancellation } = invoice;

  const stampFacts: Fact[] = stamp
    ? [
        [t('invoices.detail.uuid'), stamp.uuid],
        [t('invoices.detail.stampedAt'), formatDateAndTime(stamp.stampedAtMs)],
      ]
    : [[t('invoices.detail.requestedAt'), formatDateAndTime(invoice.createdAtMs)]];
  const cancellationFacts: Fact[] = cancellation
    ? [
        [
          t('invoices.detail.cancellationReason'),
          `${cancellation.reason} · ${t(`invoices.cancellation.reasons.${cancellation.reason}`)}`,
        ],
      ]
    : [];

  function getContentFacts(): Fact[] {
    if (content.kind === 'global') {
      return [
        [t('invoices.global.period'), formatPeriod(content.period)],
        [
          t('invoices.global.periodicity'),
          t(`invoices.global.periodicities.${content.period.periodicity}`),
        ],
      ];
    }
    const { receiver, paymentForm } = content;
    const paidAtFacts: Fact[] =
      content.kind === 'complement'
        ? [[t('invoices.complement.paidAt'), formatDateAndTime(content.paidAtMs)]]
        : [];
    return [
      [t('invoices.fields.taxRegime'), formatTaxRegime(receiver.taxRegime)],
      [t('invoices.fields.zip'), receiver.zip],
      [t('invoices.fields.cfdiUse'), formatCfdiUse(receiver.cfdiUse)],
      invoice.deferral
        ? [t('invoices.deferral.method'), t('invoices.deferral.methodName')]
        : [t('invoices.fields.paymentForm'), formatPaymentForm(paymentForm)],
      ...paidAtFacts,
    ];
  }

  return (
    <Card>
      {[...stampFacts, ...cancellationFacts, ...getContentFacts()].map(([label, value]) => (
        <Column key={label} gap="none">
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="captionStrong" selectable>
            {value}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
