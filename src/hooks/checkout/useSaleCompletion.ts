import { getCashToGive } from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useWorkspace } from '../appContext';

/** Returns what leaves Payment after a sale: for the receipt when there is change to give, otherwise for Checkout. */
export function useSaleCompletion(): (saleId: string) => void {
  const navigation = useNavigation();
  const { documents } = useWorkspace();
  return (saleId) => {
    const sale = documents.getDocument('sales', saleId);
    if (sale && getCashToGive(sale, documents) === 0) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Receipt', { saleId }));
  };
}
