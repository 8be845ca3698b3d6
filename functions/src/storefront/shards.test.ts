import { gzipSync } from 'node:zlib';

import { decodeShards } from './shards';

test('reads the units of a shard in format 1', () => {
  const presentations = [
    { label: 'Kilo', priceCents: 3000, isWeighed: true },
    { label: 'Caja', priceCents: 9000, isWeighed: false },
  ];
  const shard = gzipSync(JSON.stringify([{ id: 'tomato', presentations }]));

  expect(decodeShards([shard]).get('tomato').presentations).toEqual([
    { label: 'Kilo', priceCents: 3000, saleUnit: 'kg' },
    { label: 'Caja', priceCents: 9000, saleUnit: 'piece' },
  ]);
});
