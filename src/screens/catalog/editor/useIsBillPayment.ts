import { canBeBillPayment } from '@marchante/domain';
import { useWatch } from 'react-hook-form';

import type { ProductEditor } from '@/hooks/catalog/useProductForm';

/** Whether saving the editor makes a top-up or bill payment. */
export function useIsBillPayment({ form: { control } }: ProductEditor): boolean {
  const [isBillPayment, baseUnit, hasVariants] = useWatch({
    control,
    name: ['isBillPayment', 'baseUnit', 'hasVariants'],
  });
  return isBillPayment && canBeBillPayment({ baseUnit, hasVariants });
}
