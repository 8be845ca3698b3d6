import { addSupplier } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';

import { buildMailUrl } from '..';

describe('a supplier', () => {
  test.each(['+52 1 (55) 1234-5678', '044 55 1234 5678', '55.1234.5678'])(
    'stores the phone number %s as 10 digits',
    (phoneNumber) => {
      const store = new MemoryStore();
      const supplierId = addSupplier(store, { phoneNumber });

      expect(store.getDocument('suppliers', supplierId).phoneNumber).toBe('5512345678');
    },
  );

  test('keeps its other fields when it is archived', () => {
    const store = new MemoryStore();
    const supplierId = addSupplier(store, { email: 'ventas@valle.mx' });
    store.applyItem('supplier.update', supplierId, { isArchived: true });

    expect(store.getDocument('suppliers', supplierId)).toMatchObject({
      email: 'ventas@valle.mx',
      isArchived: true,
    });
  });
});

test('a mail link keeps reserved characters as text', () => {
  expect(buildMailUrl('a+b@valle.mx', 'M&M?', '1\n2')).toBe(
    'mailto:a%2Bb@valle.mx?subject=M%26M%3F&body=1%0D%0A2',
  );
});
