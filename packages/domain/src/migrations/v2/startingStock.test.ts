import { startingStockMigration } from './startingStock';

const { items } = startingStockMigration;

test.each([
  [0, null],
  [5000, 5000],
])('a queued starting stock of %s becomes %s', (startingStockMilli, expected) => {
  expect(items['product.create']({ startingStockMilli })).toEqual({ startingStockMilli: expected });
});

test("only a batch's creations have a starting stock", () => {
  const changes = [{ op: 'create', startingStockMilli: 0 }, { op: 'update' }];

  expect(items['productBatch.create']({ changes }).changes).toEqual([
    { op: 'create', startingStockMilli: null },
    { op: 'update' },
  ]);
});
