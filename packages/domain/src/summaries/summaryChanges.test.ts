import { randomUUID } from 'node:crypto';

import { buildSalePayload } from '@dev/memory/payloads';
import { getTimeOptions, ResultShop } from '@test/resultShop';

import { getItemWrites } from '..';

test('a missing cost and a corrected count add no document to the nine of a three-line sale', () => {
  const shop = new ResultShop();
  const lines = [shop.milk, shop.addProduct(), shop.addProduct()].map((product) => ({ product }));
  const payload = buildSalePayload({ shiftId: shop.shiftId, lines });
  const options = { ...getTimeOptions('10:00'), phoneId: shop.store.addPhone() };
  shop.countStock(19_000);

  const item = shop.store.buildItem('sale.create', randomUUID(), payload, options);

  expect(getItemWrites(item, shop.store).writes.length).toBeLessThanOrEqual(9);
});
