import { picturesMigration } from './pictures';

const { items, documents } = picturesMigration;
const expectedDetails = { name: 'Pan', pictogram: null, photoId: null };

test('a stored product gets no chosen picture', () => {
  expect(documents.products({ name: 'Pan' })).toEqual(expectedDetails);
});

test('a queued creation gets no chosen picture', () => {
  expect(items['product.create']({ details: { name: 'Pan' } }).details).toEqual(expectedDetails);
});

test("a queued batch's edits leave a picture that was chosen since", () => {
  const changes = ['create', 'update'].map((op) => ({ op, details: { name: 'Pan' } }));

  expect(items['productBatch.create']({ changes }).changes).toEqual([
    { op: 'create', details: expectedDetails },
    { op: 'update', details: { name: 'Pan' } },
  ]);
});
