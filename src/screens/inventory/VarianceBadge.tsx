import { formatQuantity, type BaseUnit } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { useTranslation } from '@/i18n/useTranslation';

export function VarianceBadge({ varianceMilli, unit }: { varianceMilli: number; unit: BaseUnit }) {
  const { t } = useTranslation();
  const quantity = formatQuantity(varianceMilli, unit);
  if (varianceMilli === 0) return <Badge tone="success" label={t('inventory.count.equal')} />;
  if (varianceMilli < 0) return <Badge tone="danger" label={quantity} />;
  return <Badge tone="warning" label={`+${quantity}`} />;
}
