import { Badge } from '@/components/atoms/Badge';
import { useReviewCounts } from '@/hooks/team/useReviewFlags';

/** Renders nothing while every flag is resolved. */
export function OpenFlagCountBadge() {
  const { openFlagCount } = useReviewCounts();
  return openFlagCount > 0 ? <Badge tone="warning" label={String(openFlagCount)} /> : null;
}

/** Renders nothing while every rejected item is settled. */
export function RejectedItemCountBadge() {
  const { rejectedItemCount } = useReviewCounts();
  return rejectedItemCount > 0 ? <Badge tone="danger" label={String(rejectedItemCount)} /> : null;
}
