import { sortByName, type StoreDocument } from '@marchante/domain';

import { createProductLookup } from '../catalog/productIndex';
import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

/** Its value lists the unarchived products that pass `isListed`, by name. */
function createProductListIndex(
  workspace: Workspace,
  isListed: (product: StoreDocument<'products'>) => boolean,
) {
  const findProducts = createProductLookup(workspace, (product) =>
    isListed(product) ? [true] : [],
  );
  return createDerivedIndex(workspace, {
    collections: ['products'],
    computeValue: () => sortByName(findProducts(true)),
  });
}

export const createReturnableIndex = (workspace: Workspace) =>
  createProductListIndex(workspace, ({ depositCents }) => Boolean(depositCents));

export const createBillPaymentIndex = (workspace: Workspace) =>
  createProductListIndex(workspace, ({ isBillPayment }) => Boolean(isBillPayment));
