import { calculateOrderTotal, formatMoney, type OrderLine } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { usePermission } from '@/hooks/useAccess';

interface OrderTotalButtonProps {
  label: string;
  lines: OrderLine[];
  isLoading: boolean;
  onPress(): void;
}

/** The main action of an order or a receipt, with the total for a member who may see costs. */
export function OrderTotalButton({ lines, ...buttonProps }: OrderTotalButtonProps) {
  const canViewCost = usePermission('viewCost');
  return (
    <Button
      {...buttonProps}
      detail={canViewCost ? formatMoney(calculateOrderTotal(lines)) : undefined}
      disabled={lines.length === 0}
    />
  );
}
