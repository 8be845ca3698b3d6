import { formatQuantity, type BaseUnit } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';

export function VarianceBadge({ varianceMilli, unit }: { varianceMilli: number; unit: BaseUnit }) {
  const { t } = useTranslation();
  const quantity = formatQuantity(varianceMilli, unit);
  if (varianceMilli === 0) return <Badge tone="success" label={t('inventory.count.equal')} />;
  if (varianceMilli < 0) return <Badge tone="danger" label={quantity} />;
  return <Badge tone="warning" label={`+${quantity}`} />;
}
