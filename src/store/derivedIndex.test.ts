import { editProduct, openOfflinePhone, sellPieces } from '@test/syncFixture';

import { createDerivedIndex } from './derivedIndex';

let phone, index, computeValue;

beforeEach(async () => {
  phone = await openOfflinePhone();
  const { workspace } = phone;
  computeValue = jest.fn(() =>
    workspace.documents.getDocuments('products').map(({ name }) => name),
  );
  index = createDerivedIndex(workspace, { collections: ['products'], computeValue });
});

const renameProduct = (name) => editProduct(phone, { details: { name } });

test('a listener reads the value after the change', async () => {
  const values = [index.getValue()];
  index.subscribe(() => values.push(index.getValue()));

  await renameProduct('Jugo');

  expect(values).toEqual([['Agua'], ['Jugo']]);
});

test('a change of another collection keeps the value', async () => {
  const value = index.getValue();

  await sellPieces(phone);

  expect(index.getValue()).toBe(value);
});

test('a change that nobody reads computes nothing', async () => {
  await renameProduct('Jugo');

  expect(computeValue).not.toHaveBeenCalled();
});
