import {
  calculateRefundTotal,
  countRefundablePayments,
  type StoreDocument,
} from '@marchante/domain';

import { useDocumentQuery } from '../useDocumentQuery';
import { useDocuments } from '../useDocuments';

/**
 * The charges that paid `sale`, each with the total that belongs to the customer. It downloads those that the
 * phone no longer keeps. They are found by `saleId`, because a manual card payment does not name its charge.
 */
export function useSaleRefunds(sale: StoreDocument<'sales'>) {
  const heldCount = useDocuments('payments').filter(({ saleId }) => saleId === sale.id).length;
  const { documents: charges } = useDocumentQuery(
    { collection: 'payments', filters: [['saleId', '==', sale.id]] },
    { enabled: heldCount < countRefundablePayments(sale) },
  );
  return charges.map((charge) => ({
    charge,
    refundTotalCents: calculateRefundTotal(charge, sale),
  }));
}
