import { AppError } from '@marchante/domain';

import { defineCallable } from '../shared/defineCallable';
import { patchDocument, readDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

export const updateReviewFlag = defineCallable(
  'updateReviewFlag',
  ({ flagId, isResolved }, { storeId }) =>
    firestore.runTransaction(async (transaction) => {
      const location = { storeId, collection: 'reviewFlags', id: flagId } as const;
      if (!(await readDocument(location, transaction))) throw new AppError('not_found');
      patchDocument(transaction, location, { isResolved });
      return {};
    }),
);
