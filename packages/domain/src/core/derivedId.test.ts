import { idSchema } from '..';
import { deriveId } from './derivedId';

test('a key keeps the id that earlier releases derive', () => {
  expect(deriveId('piece/barcode:7501000000012')).toBe('095a3d84-6cfe-8ce2-86bc-b70d2a6d93a0');
});

test('consecutive barcodes get distinct, valid ids', () => {
  const ids = Array.from({ length: 20_000 }, (_, index) =>
    deriveId(`${7_501_000_000_000 + index}`),
  );
  expect(new Set(ids.map((id) => idSchema.parse(id))).size).toBe(ids.length);
});
