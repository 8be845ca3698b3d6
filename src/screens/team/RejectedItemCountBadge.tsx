import { Badge } from '@/components/atoms/Badge';
import { useRejectedItems } from '@/hooks/team/useRejectedItems';

/** Renders nothing while every rejected item is settled. */
export function RejectedItemCountBadge() {
  const itemCount = useRejectedItems(false).length;
  return itemCount > 0 ? <Badge tone="danger" label={String(itemCount)} /> : null;
}
