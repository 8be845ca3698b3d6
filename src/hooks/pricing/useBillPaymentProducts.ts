import { buildBillPaymentProduct, type Cents } from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';
import { createBillPaymentIndex } from '@/store/pricing/productIndexes';

import { useWorkspace } from '../appContext';
import { useIndex } from '../useIndex';

export function useBillPaymentProducts() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { createId } = workspace.services.device;
  return {
    products: useIndex(createBillPaymentIndex),
    createProduct: (values: { name: string; commissionCents: Cents }) =>
      workspace.submit(
        'product.create',
        createId(),
        buildBillPaymentProduct({
          ...values,
          category: t('pricing.nonIncome.principal'),
          presentationId: createId(),
          presentationLabel: t('pricing.billPayment.commission'),
        }),
      ),
  };
}
