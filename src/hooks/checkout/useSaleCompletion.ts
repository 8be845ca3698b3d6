import { getCashToGive, type DocumentReader, type Sale } from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useScreenExit } from '../useScreenExit';

function exchangesInvoicedGoods({ exchangeReturnId }: Sale, documents: DocumentReader): boolean {
  const saleReturn = exchangeReturnId && documents.getDocument('saleReturns', exchangeReturnId);
  return Boolean(saleReturn && documents.getDocument('sales', saleReturn.saleId)?.invoiceId);
}

/**
 * Returns the function that navigates from Payment after a sale: for the receipt when there is change to give or a
 * credit note to offer, otherwise for Checkout.
 */
export function useSaleCompletion(): (saleId: string) => void {
  const { closeScreen, replaceScreen } = useScreenExit();
  const { documents } = useWorkspace();
  return (saleId) => {
    const sale = documents.getDocument('sales', saleId);
    if (sale && getCashToGive(sale, documents) === 0 && !exchangesInvoicedGoods(sale, documents))
      closeScreen();
    else replaceScreen('Receipt', { saleId });
  };
}
