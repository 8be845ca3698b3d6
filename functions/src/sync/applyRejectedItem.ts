import { approveRejectedItem } from './approveRejectedItem';
import { createFirestoreItemDatabase } from './firestoreItemDatabase';
import { defineCallable } from '../shared/defineCallable';

export const applyRejectedItem = defineCallable(
  'applyRejectedItem',
  async ({ originalId }, { storeId }) => {
    await approveRejectedItem(createFirestoreItemDatabase(storeId), originalId, Date.now());
    return {};
  },
);
