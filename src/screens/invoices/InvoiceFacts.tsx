import {
  formatCfdiUse,
  formatPaymentForm,
  formatTaxRegime,
  type StoreDocument,
} from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useFormat } from '@/hooks/useFormat';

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
  const contentFacts: Fact[] =
    content.kind === 'named'
      ? [
          [t('invoices.fields.taxRegime'), formatTaxRegime(content.receiver.taxRegime)],
          [t('invoices.fields.zip'), content.receiver.zip],
          [t('invoices.fields.cfdiUse'), formatCfdiUse(content.receiver.cfdiUse)],
          [t('invoices.fields.paymentForm'), formatPaymentForm(content.paymentForm)],
        ]
      : [
          [t('invoices.global.period'), formatPeriod(content.period)],
          [
            t('invoices.global.periodicity'),
            t(`invoices.global.periodicities.${content.period.periodicity}`),
          ],
        ];

  return (
    <Card>
      {[...stampFacts, ...cancellationFacts, ...contentFacts].map(([label, value]) => (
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
