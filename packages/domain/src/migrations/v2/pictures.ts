import type { Migration } from '../migration';

interface ProductChangeV1 {
  op?: 'create' | 'update';
  details: object;
}

const addPictureFields = (details: object) => ({ pictogram: null, photoId: null, ...details });

const upgradeCreation = (creation: ProductChangeV1) => ({
  ...creation,
  details: addPictureFields(creation.details),
});

export const picturesMigration: Migration = {
  items: {
    'product.create': upgradeCreation,
    'productBatch.create': (batch: { changes: ProductChangeV1[] }) => ({
      ...batch,
      changes: batch.changes.map((change) =>
        change.op === 'create' ? upgradeCreation(change) : change,
      ),
    }),
  },
  documents: { products: addPictureFields },
};
