import { AppError } from '@marchante/domain';

import { defineCallable } from '../shared/defineCallable';
import { patchDocument, readDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

export const updateReviewFlag = defineCallable(
  'updateReviewFlag',
  ({ flagId, isResolved }, { storeId }) =>
    firestore.runTransaction(async (transaction) => {
      const locations = [flagId]
        .flat()
        .map((id) => ({ storeId, collection: 'reviewFlags', id }) as const);
      const flags = await Promise.all(
        locations.map((location) => readDocument(location, transaction)),
      );
      if (flags.includes(undefined)) throw new AppError('not_found');
      for (const location of locations) patchDocument(transaction, location, { isResolved });
      return {};
    }),
);
