import { MAX_UPLOAD_BYTE_COUNT } from '@marchante/domain';

import { buildUploadBatch } from './uploadBatch';

const createItems = (itemCount, fields = {}) =>
  Array.from({ length: itemCount }, (_, index) => ({
    id: `${fields.authorId ?? 'ana'}-${index}`,
    authorId: 'ana',
    lastError: null,
    isRejected: false,
    ...fields,
  }));

const getItemIds = (items, skippedAuthorIds = []) =>
  buildUploadBatch(items, new Set(skippedAuthorIds)).itemIds;

test('an upload holds at most 100 items', () => {
  expect(getItemIds(createItems(150))).toHaveLength(100);
});

test('the size limit counts bytes, not characters', () => {
  const { upload } = buildUploadBatch(createItems(100, { payload: 'ñ'.repeat(5000) }), new Set());

  expect(Buffer.byteLength(upload.itemsJson)).toBeLessThanOrEqual(MAX_UPLOAD_BYTE_COUNT);
});

test('items that timed out go in smaller uploads', () => {
  expect(getItemIds(createItems(150, { lastError: 'timeout' }))).toHaveLength(10);
});

test('an upload ends where the author changes', () => {
  expect(getItemIds([...createItems(2), ...createItems(2, { authorId: 'beto' })])).toEqual([
    'ana-0',
    'ana-1',
  ]);
});

test("a skipped author's items are left out", () => {
  expect(getItemIds([...createItems(2), ...createItems(1, { authorId: 'beto' })], ['ana'])).toEqual(
    ['beto-0'],
  );
});
