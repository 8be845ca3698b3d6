import type { InvoiceStatus } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import type { Tone } from '@/theme/tokens';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'warning',
  stamped: 'success',
  failed: 'danger',
  cancelling: 'warning',
  cancelled: 'neutral',
  discarded: 'neutral',
};

export function InvoiceStatusBadge({ status }: { status: InvoiceStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`invoices.statuses.${status}`)} />;
}
