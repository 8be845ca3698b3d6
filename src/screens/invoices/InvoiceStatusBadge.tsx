import { getInvoiceIssue, type Invoice, type InvoiceStatus } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { useTranslation } from '@/i18n/useTranslation';
import type { Tone } from '@/theme/tokens';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'warning',
  stamped: 'success',
  failed: 'danger',
  cancelling: 'warning',
  cancelled: 'neutral',
  discarded: 'neutral',
};

export function InvoiceStatusBadge({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { status } = invoice;
  if (getInvoiceIssue(invoice)) return <Badge tone="warning" label={t('invoices.issues.badge')} />;
  return <Badge tone={STATUS_TONES[status]} label={t(`invoices.statuses.${status}`)} />;
}
