import type { InvoiceStatus } from '@marchante/domain';

import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

export const STATUS_APPEARANCES: Record<InvoiceStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'warning', icon: 'file-clock-outline' },
  stamped: { tone: 'success', icon: 'file-check-outline' },
  failed: { tone: 'danger', icon: 'file-alert-outline' },
  cancelling: { tone: 'warning', icon: 'file-clock-outline' },
  cancelled: { tone: 'neutral', icon: 'file-cancel-outline' },
  discarded: { tone: 'neutral', icon: 'file-remove-outline' },
};
